import { useTranslation } from 'react-i18next';

import type { Language } from '../locales/languages';

/** The language of the texts on screen. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
