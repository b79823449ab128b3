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

/**
 * A result has over a hundred texts, and i18next takes most of its time. Texts without values and
 * the counts of `units` repeat between results and hold no amount, so they are cached.
 */
function createTranslate<Name extends Namespace>(
  language: Language,
  namespace: Name,
): TFunction<Name> {
  const translate = i18n.t as (key: string, options: object) => string;
  const cache = new Map<string, string>();
  const translateWithCache = (key: string, values?: { count?: number }): string => {
    const options = { lng: language, ns: namespace, ...values };
    if (values && namespace !== 'units') return translate(key, options);
    const cacheKey = values ? `${key}:${values.count}` : key;
    const text = cache.get(cacheKey) ?? translate(key, options);
    cache.set(cacheKey, text);
    return text;
  };
  return translateWithCache as TFunction<Name>;
}

function createTranslator(language: Language): Translator {
  return {
    language,
    benefitTexts: createTranslate(language, 'benefitTexts'),
    deductionTexts: createTranslate(language, 'deductionTexts'),
    earningTexts: createTranslate(language, 'earningTexts'),
    inputSummary: createTranslate(language, 'inputSummary'),
    itemLabels: createTranslate(language, 'itemLabels'),
    legalSources: createTranslate(language, 'legalSources'),
    nextSteps: createTranslate(language, 'nextSteps'),
    resultNotices: createTranslate(language, 'resultNotices'),
    units: createTranslate(language, 'units'),
    validationErrors: createTranslate(language, 'validationErrors'),
  };
}

const TRANSLATORS: Readonly<Record<Language, Translator>> = {
  'pt-BR': createTranslator('pt-BR'),
  en: createTranslator('en'),
};

export function getTranslator(language: Language): Translator {
  return TRANSLATORS[language];
}
