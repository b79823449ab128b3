import * as fc from 'fast-check';

import { calcInputArbitrary, PROPERTY_OPTIONS } from '../../test/support/calcInputArbitraries';
import { isEquationTrue } from '../../test/support/evaluateFormula';
import { calculateBreakdown, ITEM_IDS } from '../engine';
import { LANGUAGES, type Language } from '../locales/languages';
import { explainBreakdown, formatMoney, listOfficialSources, type CalcResult } from '.';

/** The only lines without arithmetic: each states a value that the user or a table gave. */
const STATEMENTS = [
  /^Valor informado$/,
  /^Uma remuneração$/,
  /^Deduções legais \(só o INSS\)$/,
  /^Desconto simplificado$/,
  /^Base \(o desconto cobre todo o rendimento\)$/,
  /^Redução para quem ganha até R\$ [\d.,]+$/,
  /^Redução, limitada ao imposto$/,
  /^Imposto de até R\$ 10,00 não é descontado$/,
  /^Piso de um salário mínimo$/,
  /^Teto da tabela$/,
];

const inputs = fc.sample(calcInputArbitrary, { ...PROPERTY_OPTIONS, numRuns: 700 });

function explainAll(language: Language): CalcResult[] {
  return inputs.map((input) =>
    explainBreakdown(calculateBreakdown(input), {
      input,
      language,
      computedAt: '2026-06-15T12:00:00Z',
    }),
  );
}

function isLineTrue(line: string): boolean {
  const [left = '', result = ''] = line.split(' = ');
  if (STATEMENTS.some((statement) => statement.test(left))) return true;
  return isEquationTrue(left.replace(/^.*: /, ''), result);
}

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value ? Object.values(value).flatMap(listStrings) : [];
}

/** The texts that a user reads, without ids, URLs and decimal strings. */
function listTexts({
  items,
  inputSummary,
  warnings,
  notes,
  nextSteps,
  distribution,
}: CalcResult): string[] {
  return listStrings([
    items.map((item) => [
      item.label,
      item.caption,
      item.amountText,
      item.formulaText,
      item.rationale,
      item.tableText,
      item.legalRef,
      item.chart?.textEquivalent,
    ]),
    nextSteps.map(({ title, description }) => [title, description]),
    [inputSummary, warnings, notes, distribution?.textEquivalent],
  ]);
}

const results = { 'pt-BR': explainAll('pt-BR'), en: explainAll('en') };
const items = results['pt-BR'].flatMap((result) => result.items);
const moneyItems = items.filter(({ id }) => id !== 'unemploymentEligibility');

test('the sample covers every item', () => {
  expect(new Set(items.map(({ id }) => id))).toEqual(new Set(ITEM_IDS));
});

test('the line check refuses a rounded day rate', () => {
  expect(isLineTrue('R$ 83,33 × 36 dias = R$ 3.000,00')).toBe(false);
});

test('every line of a Portuguese formula evaluates to its result', () => {
  const lines = moneyItems.flatMap(({ formulaText }) => formulaText.split('\n'));

  expect(lines.filter((line) => !isLineTrue(line))).toEqual([]);
});

test('the last line of a formula gives the displayed amount', () => {
  expect(
    moneyItems.filter(
      ({ formulaText, amount }) => !formulaText.endsWith(` = ${formatMoney(amount)}`),
    ),
  ).toEqual([]);
});

test('every item links to at least one law', () => {
  expect(items.filter(({ legalLinks }) => legalLinks.length === 0)).toEqual([]);
});

test('every link opens a listed official source', () => {
  const officialUrls = listOfficialSources('pt-BR').flatMap(({ sources }) =>
    sources.map(({ url }) => url),
  );
  const links = results['pt-BR'].flatMap((result) =>
    [...result.items, ...result.nextSteps].flatMap(({ legalLinks }) => legalLinks),
  );

  expect(links.filter(({ url }) => !officialUrls.includes(url))).toEqual([]);
});

test('a month strip marks as many months as its caption counts', () => {
  const mismatches = items.filter(
    ({ chart, caption }) =>
      chart?.type === 'monthStrip' &&
      `${chart.months.filter(({ isCounted }) => isCounted).length}/12` !== caption,
  );

  expect(mismatches).toEqual([]);
});

test.each(LANGUAGES)('%s has no empty text, missing key or unfilled placeholder', (language) => {
  // i18next returns a missing key as it is: a dotted path, or one word in camel case.
  const faultPattern = /^$|\{\{|undefined|NaN|[a-z]\.[a-z]|^[a-z]+([A-Z]\w*)*$/;

  expect(results[language].flatMap(listTexts).filter((text) => faultPattern.test(text))).toEqual(
    [],
  );
});
