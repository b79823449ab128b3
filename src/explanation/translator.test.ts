import * as english from '../locales/en';
import * as portuguese from '../locales/pt-BR';
import { getTranslator } from './translator';

const NAMESPACES = Object.keys(getTranslator('en')).filter((key) => key !== 'language');

/** Each key path of the explanation's namespaces, with the names of its placeholders. */
function listPlaceholders(value: unknown, path: string[] = []): [string, string[]][] {
  if (typeof value === 'string')
    return [[path.join('.'), (value.match(/\{\{\w+\}\}/g) ?? []).sort()]];
  return Object.entries(value as object)
    .filter(([key]) => path.length > 0 || NAMESPACES.includes(key))
    .flatMap(([key, child]) => listPlaceholders(child, [...path, key]));
}

test('both languages have the same keys and placeholders', () => {
  expect(Object.fromEntries(listPlaceholders(english))).toEqual(
    Object.fromEntries(listPlaceholders(portuguese)),
  );
});

test('plurals are right without Intl.PluralRules, as on Hermes', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const t = getTranslator('pt-BR');

  const texts = [0, 1, 2].map((count) => t.units('months', { count }));

  expect(pluralRules).toHaveBeenCalled();
  expect(texts).toEqual(['0 meses', '1 mês', '2 meses']);
  pluralRules.mockRestore();
});

test('each call fills a text with its own values', () => {
  const t = getTranslator('en');

  const texts = ['01/02/2026', '$& {{date}}'].map((date) => t.nextSteps('until', { date }));

  expect(texts).toEqual(['By 01/02/2026', 'By $& {{date}}']);
});
