import type { TFunction } from 'i18next';

import { i18n } from '../locales/i18n';
import type { Language } from '../locales/languages';

type Namespace =
  | 'benefitTexts'
  | 'deductionTexts'
  | 'earningTexts'
  | 'inputSummary'
  | 'itemLabels'
  | 'legalSources'
  | 'nextSteps'
  | 'resultNotices'
  | 'units'
  | 'validationErrors';

/** One translate function per namespace, all in `language`. */
export type Translator = { language: Language } & { [Name in Namespace]: TFunction<Name> };

export function createTranslator(language: Language): Translator {
  return {
    language,
    benefitTexts: i18n.getFixedT(language, 'benefitTexts'),
    deductionTexts: i18n.getFixedT(language, 'deductionTexts'),
    earningTexts: i18n.getFixedT(language, 'earningTexts'),
    inputSummary: i18n.getFixedT(language, 'inputSummary'),
    itemLabels: i18n.getFixedT(language, 'itemLabels'),
    legalSources: i18n.getFixedT(language, 'legalSources'),
    nextSteps: i18n.getFixedT(language, 'nextSteps'),
    resultNotices: i18n.getFixedT(language, 'resultNotices'),
    units: i18n.getFixedT(language, 'units'),
    validationErrors: i18n.getFixedT(language, 'validationErrors'),
  };
}
