import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { DARK_THEME, LIGHT_THEME, type AppTheme } from '../constants/theme';
import { useServices, useStores } from '../contexts/AppContext';

/** The theme that the user or the device chooses. It also applies it to the native views. */
export function useSelectedTheme(): AppTheme {
  const preference = useStore(useStores().preferences, (state) => state.preferences.theme);
  const { setNativeColorScheme } = useServices();
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    setNativeColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference, setNativeColorScheme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return useMemo(
    () => ({ ...theme, animation: { scale: isMotionReduced ? 0 : 1 } }),
    [theme, isMotionReduced],
  );
}
