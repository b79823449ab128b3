import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { FONT_FAMILY } from '../constants/typography';
import { useStores } from '../contexts/AppContext';
import { useEntitlementRefresh } from './useEntitlementRefresh';
import { useHistoryPreload } from './useHistoryPreload';
import { useLanguageSelection } from './useLanguageSelection';

const FONT_ASSETS = {
  [FONT_FAMILY.regular]: Nunito_400Regular,
  [FONT_FAMILY.semiBold]: Nunito_600SemiBold,
  [FONT_FAMILY.bold]: Nunito_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Loads fonts and stored state behind the splash screen. Returns true once the app can render. */
export function useStartup(): boolean {
  const { preferences } = useStores();
  const arePreferencesLoaded = useStore(preferences, (state) => state.isLoaded);
  const isEntitlementLoaded = useEntitlementRefresh();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady =
    arePreferencesLoaded && isEntitlementLoaded && (areFontsLoaded || fontError !== null);

  useLanguageSelection();
  useHistoryPreload();

  useEffect(() => {
    void preferences.getState().load();
  }, [preferences]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady;
}
