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

type Values = { count?: number } & Record<string, string | number | undefined>;

/** A text split at its placeholders: literal parts at even indexes, placeholder names at odd ones. */
type Template = string[];

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/;

function fillTemplate(template: Template, values: Values | undefined): string {
  return template.reduce((text, part, index) => text + (index % 2 === 0 ? part : values?.[part]));
}

/**
 * A result has over a hundred texts, and `i18n.t` would take half of its time. i18next therefore
 * chooses each text and plural form once, and only the placeholders are filled on every call.
 */
function createTranslate<Name extends Namespace>(
  language: Language,
  namespace: Name,
): TFunction<Name> {
  const findText = i18n.t as (key: string, options: object) => string;
  const templates = new Map<string, Template>();

  function getTemplate(key: string, count: number | undefined): Template {
    const cacheKey = count === undefined ? key : `${key}:${count}`;
    let template = templates.get(cacheKey);
    if (!template) {
      const options = { lng: language, ns: namespace, count, skipInterpolation: true };
      template = findText(key, options).split(PLACEHOLDER_PATTERN);
      templates.set(cacheKey, template);
    }
    return template;
  }

  function translate(key: string, values?: Values): string {
    return fillTemplate(getTemplate(key, values?.count), values);
  }

  return translate as TFunction<Name>;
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
