import { createInstance } from 'i18next';

import * as english from './en';
import { DEFAULT_LANGUAGE } from './languages';
import * as portuguese from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof portuguese;
  }
}

export const i18n = createInstance({
  resources: { 'pt-BR': { ...portuguese }, en: { ...english } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React escapes what it renders, and the report escapes its own HTML.
  interpolation: { escapeValue: false },
});

void i18n.init();
