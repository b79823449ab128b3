import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import { i18n } from '../locales/i18n';
import { DEFAULT_LANGUAGE } from '../locales/languages';

/** Keeps the app in Portuguese, unless the user or the device chooses English. */
export function useLanguageSelection(): void {
  const preference = useStore(useStores().preferences, (state) => state.preferences.language);
  const [deviceLocale] = useLocales();
  const deviceLanguage = deviceLocale.languageCode === 'en' ? 'en' : DEFAULT_LANGUAGE;
  const language = preference === 'system' ? deviceLanguage : preference;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
