import { useLocales } from 'expo-localization';
import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import { DEFAULT_LANGUAGE, type Language } from '../locales/languages';

/** Portuguese, unless the user or the device chooses English. */
export function useLanguage(): Language {
  const preference = useStore(useStores().preferences, (state) => state.preferences.language);
  const [deviceLocale] = useLocales();
  if (preference !== 'system') {
    return preference;
  }
  return deviceLocale.languageCode === 'en' ? 'en' : DEFAULT_LANGUAGE;
}
