import {
  createCalculation,
  createDocumentCheck,
  getSampleInput,
} from '../../../test/support/sampleCalculations';
import { CALCULATOR_TYPES } from '../../engine';
import { buildReport } from './buildReport';
import type { ReportContent } from './reportContent';

const TERMINATION = createCalculation(getSampleInput('termination'));
const MARKUP = '<img src="x" onerror=\'alert(1)\'> & more';

function buildHtml(overrides: Partial<ReportContent> = {}) {
  return buildReport({
    type: 'termination',
    result: TERMINATION.result,
    computedDate: '2026-06-16',
    issueDate: '2026-06-17',
    ...overrides,
  }).html;
}

/** The text that a browser displays for the report. */
function buildText(overrides: Partial<ReportContent> = {}) {
  return buildHtml(overrides)
    .replace(/<[^>]+>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ');
}

test.each(CALCULATOR_TYPES)('has every item of %s with its arithmetic and law', (type) => {
  const { result } = createCalculation(getSampleInput(type));

  const text = buildText({ type, result });

  for (const { label, formulaText, legalLinks } of result.items) {
    expect(text).toContain(label);
    expect(text).toContain(formulaText.replaceAll('\n', ' '));
    legalLinks.forEach((link) => expect(text).toContain(link.label));
  }
});

test.each([
  ['the inputs', 'Admissão 15/03/2024'],
  ['the totals', 'R$ 10.583,33 Descontos R$ 245,69 Total líquido estimado R$ 10.337,64'],
  ['the dates', 'Calculado em 16/06/2026 · Emitido em 17/06/2026'],
  ['the table version', 'Tabelas 2026, v1'],
  ['the deadlines', 'Até 25/06/2026'],
  ['the address of each source', 'https://www.planalto.gov.br/'],
  ['the disclaimer', 'não substitui o cálculo oficial'],
])('has %s', (_, expectedText) => {
  expect(buildText()).toContain(expectedText);
});

test('has the warnings and the notes', () => {
  const result = { ...TERMINATION.result, warnings: ['Tabela antiga.'], notes: ['Sem impostos.'] };

  expect(buildText({ result })).toMatch(/Atenção: Tabela antiga\..*Observações Sem impostos\./);
});

test('has the document comparison when given', () => {
  const text = buildText({ comparison: createDocumentCheck(TERMINATION) });

  expect(text).toContain('R$ 3.600,00 R$ 3.500,00 −R$ 100,00 Menor O que conferir:');
});

test('omits the sections that have no content', () => {
  const { result } = createCalculation(getSampleInput('overtime'));

  expect(buildText({ type: 'overtime', result })).not.toMatch(/Conferência|Prazos/);
});

test('is written in the language of the result', () => {
  const { result } = createCalculation(getSampleInput('termination'), { language: 'en' });

  expect(buildText({ result })).toContain('Calculation report: Termination');
});

test('escapes the label', () => {
  expect(buildHtml({ label: MARKUP })).not.toContain('<img');
  expect(buildText({ label: MARKUP })).toContain(MARKUP);
});

test('escapes text that was read from the document', () => {
  const check = createDocumentCheck(TERMINATION);
  const lines = check.lines.map((line) => ({ ...line, label: MARKUP, note: MARKUP }));

  expect(buildHtml({ comparison: { ...check, lines } })).not.toContain('<img');
});

test('loads no other resource', () => {
  expect(buildHtml()).not.toMatch(/\bsrc=|<link|<script|@import|url\(/);
});
