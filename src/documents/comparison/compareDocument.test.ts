import { calculateBreakdown, type TerminationInput } from '../../engine';
import type { Language } from '../../locales/languages';
import { parseDocumentLines } from '../parsing/parseDocumentLines';
import { compareDocument } from './compareDocument';
import { findAdoptableAmounts } from './recalculation';

/** A document as label and amount. An undefined amount removes the line from a spread document. */
type Amounts = Record<string, string | undefined>;

const BALANCE = '50 Saldo de Salário';
const THIRTEENTH = '63 13º Salário Proporcional';
const VACATION = '65 Férias Proporcionais';
const THIRD = '68 Terço Constitucional de Férias';
const NOTICE = '69 Aviso Prévio Indenizado';
const THIRTEENTH_ON_NOTICE = '70 13º Salário (Aviso Prévio Indenizado)';
const VACATION_ON_NOTICE = '71 Férias (Aviso Prévio Indenizado)';
const NOTICE_DEDUCTION = '103 Aviso Prévio Indenizado';
const INSS = '112.1 Previdência Social';
const INSS_ON_THIRTEENTH = '112.2 Prev. Social - 13º Salário';
const UNIFORM = '115.1 Desc. uniforme';

const DISMISSAL_INPUT: TerminationInput = {
  type: 'termination',
  tableYear: 2026,
  reason: 'withoutCause',
  hireDate: '2024-03-15',
  endDate: '2026-06-15',
  monthlySalary: '3000.00',
  noticeMode: 'indemnified',
  accruedVacationPeriods: 0,
  dependents: 0,
  fgtsBalance: '6000.00',
};
const SHORT_TERM = { hireDate: '2026-03-18' };
const EARLY_END = { ...SHORT_TERM, fixedTermPlannedEnd: '2026-07-15' };

// A day is R$ 100.00 and a twelfth R$ 250.00. INSS is 7.5% up to R$ 1,621.00, then 9%.
const FINAL_MONTH: Amounts = { [BALANCE]: '1.500,00', [INSS]: '112,50' };
const WITHOUT_NOTICE: Amounts = {
  ...FINAL_MONTH,
  [THIRTEENTH]: '1.500,00',
  [VACATION]: '750,00',
  [THIRD]: '250,00',
  [INSS_ON_THIRTEENTH]: '112,50',
};
const AGREEMENT: Amounts = {
  ...WITHOUT_NOTICE,
  [NOTICE]: '1.800,00',
  [VACATION_ON_NOTICE]: '250,00',
  [THIRD]: '333,33',
};
const DISMISSAL: Amounts = {
  ...AGREEMENT,
  [NOTICE]: '3.600,00',
  [THIRTEENTH_ON_NOTICE]: '250,00',
  [INSS_ON_THIRTEENTH]: '133,19',
};
const END_OF_TERM: Amounts = {
  ...WITHOUT_NOTICE,
  [THIRTEENTH]: '750,00',
  [INSS_ON_THIRTEENTH]: '56,25',
};

function compare(
  amounts: Amounts,
  inputChanges: Partial<TerminationInput> = {},
  { acknowledgedIds = [] as string[], language = 'pt-BR' as Language } = {},
) {
  const input = { ...DISMISSAL_INPUT, ...inputChanges };
  const breakdown = calculateBreakdown(input);
  if (breakdown.type !== 'termination') throw new Error('Expected a termination breakdown.');
  const textLines = Object.entries(amounts).flatMap(([label, amount]) =>
    amount === undefined ? [] : `${label} ${amount}`,
  );
  const document = parseDocumentLines(textLines);
  return compareDocument({ input, breakdown, document, acknowledgedIds, language });
}

function listProblems(...parameters: Parameters<typeof compare>) {
  return compare(...parameters).lines.filter(({ status }) => status !== 'match');
}

const containing = (text: string) => expect.stringContaining(text);

describe('a correct document raises no alarm', () => {
  test.each<[TerminationInput['reason'], Partial<TerminationInput>, Amounts]>([
    ['withoutCause', {}, DISMISSAL],
    ['indirectDismissal', {}, DISMISSAL],
    ['agreement', {}, AGREEMENT],
    ['resignation', {}, { ...WITHOUT_NOTICE, [NOTICE_DEDUCTION]: '3.000,00' }],
    ['justCause', {}, FINAL_MONTH],
    ['probationEnd', SHORT_TERM, END_OF_TERM],
    ['fixedTermEnd', SHORT_TERM, END_OF_TERM],
    ['fixedTermEarlyByEmployer', EARLY_END, { ...END_OF_TERM, '61 Multa Art. 479': '1.500,00' }],
    ['fixedTermEarlyByEmployee', EARLY_END, END_OF_TERM],
  ])('for the reason %s', (reason, inputChanges, amounts) => {
    expect(compare(amounts, { reason, ...inputChanges })).toMatchObject({
      headline: { amountText: 'Tudo confere' },
      warnings: [],
    });
  });

  test.each<[string, Amounts]>([
    ['INSS is truncated as in eSocial', { [INSS_ON_THIRTEENTH]: '133,17' }],
    ['a value is R$ 0.05 off', { [NOTICE]: '3.599,95' }],
    ['the extra notice days are apart', { [NOTICE]: '3.000,00', '95 Lei 12.506': '600,00' }],
    ['the 13th is on one line', { [THIRTEENTH]: '1.750,00', [THIRTEENTH_ON_NOTICE]: undefined }],
    ['INSS is on one line', { [INSS]: '245,69', [INSS_ON_THIRTEENTH]: undefined }],
    [
      'vacation includes its third',
      { [VACATION]: '1.000,00', [VACATION_ON_NOTICE]: '333,33', [THIRD]: undefined },
    ],
    [
      'the third is on two lines',
      { [THIRD]: '250,00', '95.1 1/3 Férias s/ aviso prévio': '83,33' },
    ],
  ])('when %s', (_, changes) => {
    expect(listProblems({ ...DISMISSAL, ...changes })).toEqual([]);
  });

  test('when the 13th is printed net of its advance', () => {
    const amounts = { ...DISMISSAL, [THIRTEENTH]: '500,00' };
    expect(listProblems(amounts, { thirteenthAdvance: '1000.00' })).toEqual([]);
  });

  test('when absences are a deduction instead of a shorter balance', () => {
    const amounts = { ...DISMISSAL, '115.1 Faltas': '200,00', [INSS]: '97,50' };
    expect(listProblems(amounts, { finalMonthUnpaidDays: 2 })).toEqual([]);
  });

  test('when an entered deduction has another name', () => {
    const amounts = { ...DISMISSAL, '101 Adiantamento Salarial': '300,00' };
    expect(listProblems(amounts, { otherDeductions: '300.00' })).toEqual([]);
  });

  test('when field 99 offsets a notice deduction above the earnings', () => {
    const amounts = {
      ...END_OF_TERM,
      [NOTICE_DEDUCTION]: '3.000,00',
      '101 Adiantamento': '500,00',
    };
    const inputChanges = { reason: 'resignation', salaryAdvance: '500.00', ...SHORT_TERM } as const;
    const adjustment = { '99 Ajuste do Saldo Devedor': '418,75' };
    expect(listProblems({ ...amounts, ...adjustment }, inputChanges)).toEqual([]);
  });

  test('when the form calls the end of probation the end of a fixed term', () => {
    const amounts = { '27 Cód. Afastamento': 'PD0', ...END_OF_TERM };
    expect(compare(amounts, { reason: 'probationEnd', ...SHORT_TERM }).warnings).toEqual([]);
  });
});

describe('an error is caught', () => {
  test('a value R$ 0.06 off', () => {
    expect(listProblems({ ...DISMISSAL, [NOTICE]: '3.599,94' })).toMatchObject([
      { status: 'lower' },
    ]);
  });

  test('a notice of 30 days', () => {
    expect(listProblems({ ...DISMISSAL, [NOTICE]: '3.000,00' })).toMatchObject([
      {
        mappedItemId: 'noticePay',
        status: 'lower',
        severity: 'loss',
        difference: '-600.00',
        note: 'O valor equivale a 30 dias. Com 2 anos completos, são 36 dias.',
      },
    ]);
  });

  test('a notice of 30 days, in English', () => {
    expect(
      listProblems({ ...DISMISSAL, [NOTICE]: '3.000,00' }, {}, { language: 'en' }),
    ).toMatchObject([{ note: 'The amount equals 30 days. With 2 full years, you have 36 days.' }]);
  });

  test('the unpaid days above a worked notice', () => {
    expect(listProblems(WITHOUT_NOTICE, { noticeMode: 'worked' })).toMatchObject([
      { status: 'missing', difference: '-600.00', note: containing('6 não foram trabalhados') },
    ]);
  });

  test('a lost twelfth of the 13th, with the tax that follows from it', () => {
    const amounts = { ...DISMISSAL, [THIRTEENTH]: '1.250,00', [INSS_ON_THIRTEENTH]: '112,50' };
    expect(listProblems(amounts)).toMatchObject([
      { mappedItemId: 'thirteenthSalary', status: 'lower', note: containing('Falta 1/12') },
      { severity: 'review', note: 'Este imposto só acompanha a diferença no 13º.' },
    ]);
  });

  test('the lost twelfth of the notice period, with the third that follows from it', () => {
    const amounts = { ...DISMISSAL, [VACATION_ON_NOTICE]: undefined, [THIRD]: '250,00' };
    expect(listProblems(amounts)).toMatchObject([
      { status: 'missing', note: 'O aviso estende o contrato até 21/07/2026 e dá mais 1/12.' },
      { mappedItemId: 'vacationThird', note: containing('só acompanha') },
    ]);
  });

  test('a missing third, though vacation is grouped differently', () => {
    const changes = { [VACATION]: '1.000,00', [VACATION_ON_NOTICE]: undefined, [THIRD]: undefined };
    expect(listProblems({ ...DISMISSAL, ...changes })).toMatchObject([
      { status: 'missing', difference: '-333.33', note: containing('Falta o 1/3') },
    ]);
  });

  test('a lost twelfth of vacation printed with its third, without calling the third missing', () => {
    const changes = { [VACATION]: undefined, [VACATION_ON_NOTICE]: undefined, [THIRD]: undefined };
    expect(
      listProblems({ ...DISMISSAL, ...changes, '65 Férias proporcionais + 1/3': '1.000,00' }),
    ).toMatchObject([{ status: 'lower', severity: 'loss', difference: '-333.33' }]);
  });

  test('each unexplained deduction, on its own row', () => {
    expect(
      listProblems({ ...DISMISSAL, [UNIFORM]: '80,00', '115.2 Crachá': '15,00' }),
    ).toMatchObject([
      { label: UNIFORM, status: 'extra', difference: '80.00', note: containing('autorização') },
      { label: '115.2 Crachá', status: 'extra', difference: '15.00' },
    ]);
  });

  test('income tax on exempt earnings', () => {
    expect(listProblems({ ...DISMISSAL, '114.1 IRRF': '150,00' })).toMatchObject([
      { status: 'extra', severity: 'loss' },
    ]);
  });

  test('INSS charged on the notice', () => {
    expect(listProblems({ ...DISMISSAL, [INSS]: '515,51' })).toMatchObject([
      { status: 'higher', severity: 'loss', note: containing('o cálculo dá R$ 112,50') },
    ]);
  });
});

describe("a tax that is right for the document's own lines is no loss", () => {
  test.each<[string, Amounts]>([
    ['with a taxed bonus', { '52 Gratificação': '100,00', [INSS]: '120,00' }],
    [
      'with extras and absences',
      { '51 Comissões': '300,00', '115.1 Faltas': '200,00', [INSS]: '120,00' },
    ],
    [
      'on one line with the tax on the 13th',
      { '51 Comissões': '100,00', [INSS]: '253,19', [INSS_ON_THIRTEENTH]: undefined },
    ],
  ])('%s', (_, changes) => {
    expect(listProblems({ ...DISMISSAL, ...changes })).toContainEqual(
      expect.objectContaining({
        mappedItemId: 'inss',
        severity: 'review',
        note: containing('certo'),
      }),
    );
  });
});

describe('a note names', () => {
  test('the eSocial method for a balance divided by 31', () => {
    const amounts = { [BALANCE]: '1.451,61', [INSS]: '108,87' };
    expect(listProblems(amounts, { reason: 'justCause', endDate: '2026-07-15' })[0]).toMatchObject({
      status: 'lower',
      severity: 'review',
      note: containing('31 dias do mês'),
    });
  });

  test('no accepted method for a whole month paid as 30/31', () => {
    const amounts = { [BALANCE]: '2.903,23' };
    expect(listProblems(amounts, { reason: 'justCause', endDate: '2026-07-31' })[0]).toMatchObject({
      mappedItemId: 'salaryBalance',
      severity: 'loss',
    });
  });

  test('rounding, for 36 days at a day rate of R$ 83.33', () => {
    expect(listProblems({ [NOTICE]: '2.999,88' }, { monthlySalary: '2500.00' })).toContainEqual(
      expect.objectContaining({ severity: 'review', note: containing('arredondamento') }),
    );
  });

  test('the days of a short notice at a rounded day rate', () => {
    expect(listProblems({ [NOTICE]: '2.499,90' }, { monthlySalary: '2500.00' })).toContainEqual(
      expect.objectContaining({ severity: 'loss', note: containing('equivale a 30 dias') }),
    );
  });

  test('the hazard pay, not the salary, when only the hazard pay is missing', () => {
    expect(listProblems(FINAL_MONTH, { reason: 'justCause', hazardPercent: 20 })[0]).toMatchObject({
      note: containing('insalubridade'),
    });
  });

  test('the higher pay of a notice that also equals a whole number of days', () => {
    expect(listProblems({ ...DISMISSAL, [NOTICE]: '3.900,00' })).toMatchObject([
      { note: containing('3.250,00') },
    ]);
  });

  test('the higher pay that a value implies', () => {
    expect(listProblems({ ...DISMISSAL, [NOTICE]: '3.840,00' })).toMatchObject([
      { status: 'higher', severity: 'review', note: containing('3.200,00') },
    ]);
  });

  test('the higher pay of a 13th on one line, instead of a missing twelfth', () => {
    const amounts = { ...DISMISSAL, [THIRTEENTH]: '1.866,67', [THIRTEENTH_ON_NOTICE]: undefined };
    expect(listProblems({ ...amounts, [INSS_ON_THIRTEENTH]: '143,69' })).toMatchObject([
      { status: 'higher', note: containing('3.200,00') },
      { mappedItemId: 'inssOnThirteenth', severity: 'review' },
    ]);
  });

  test('the time sheet, not an authorization, for deducted absences', () => {
    expect(listProblems({ ...DISMISSAL, '115.1 Faltas': '200,00' })).toMatchObject([
      { note: containing('seu ponto') },
    ]);
  });

  test('a different hire date', () => {
    const amounts = { '24 Data de Admissão': '15/03/2025', ...DISMISSAL, [NOTICE]: '3.300,00' };
    expect(listProblems(amounts)).toMatchObject([{ note: containing('a admissão é 15/03/2025') }]);
  });

  test('the outdated table behind a tax difference', () => {
    const amounts = { ...FINAL_MONTH, [INSS]: '110,00' };
    expect(listProblems(amounts, { reason: 'justCause', endDate: '2027-06-15' })).toMatchObject([
      { note: containing('A tabela pode ter mudado') },
    ]);
  });

  test('the limit of an early end indemnity', () => {
    const amounts = { ...END_OF_TERM, '104 Indenização Art. 480 CLT': '900,00' };
    expect(
      listProblems(amounts, { reason: 'fixedTermEarlyByEmployee', ...EARLY_END }),
    ).toMatchObject([{ status: 'extra', note: containing('1.500,00') }]);
  });

  test('the reading, before calling an item missing, when the totals disagree', () => {
    const amounts = { ...DISMISSAL, [NOTICE]: undefined, 'TOTAL BRUTO': '8.183,33' };
    expect(listProblems(amounts)).toMatchObject([
      { severity: 'review', note: containing('ficou fora da leitura') },
    ]);
  });
});

describe('the headline', () => {
  const amounts = { ...DISMISSAL, [NOTICE]: '3.500,00', [UNIFORM]: '80,00' };

  test('adds a lower earning and an extra deduction as losses', () => {
    expect(compare(amounts)).toMatchObject({
      netDifference: '-180.00',
      headline: { title: '2 itens para conferir', amountText: 'R$ 180,00 a menos' },
    });
  });

  test('leaves out an acknowledged deduction', () => {
    const acknowledgedIds = listProblems(amounts).map(({ id }) => id);
    expect(compare(amounts, {}, { acknowledgedIds }).netDifference).toBe('-100.00');
  });

  test('mentions a shortfall that a gain offsets', () => {
    expect(compare({ ...amounts, '52 Gratificação': '500,00' }).headline).toMatchObject({
      amountText: 'R$ 320,00 a mais',
      caption: containing('100,00 a menos'),
    });
  });

  test('does not say that all match when the totals disagree', () => {
    const { headline } = compare({ ...DISMISSAL, 'TOTAL DEDUÇÕES': '325,69' });
    expect(headline.amountText).toBe('Revise a leitura');
  });
});

test('losses come first and matches last', () => {
  const { lines } = compare({ ...DISMISSAL, [BALANCE]: '1.500,10', [THIRD]: undefined });
  expect(lines.slice(0, 3).map(({ status }) => status)).toEqual(['missing', 'higher', 'match']);
});

describe('a comparison stores no name', () => {
  test.each([
    ['115.1 Plano de saúde dep. JOANA DA SILVA', '115.1 Plano de saúde dep. …'],
    ['95.1 Repasse a joana silva', '95.1 … a …'],
    ['95.1 Joana Silva', '95.1 …'],
  ])('from the row "%s"', (label, storedLabel) => {
    const comparison = compare({ ...DISMISSAL, [label]: '80,00' });
    expect(JSON.stringify(comparison)).not.toMatch(/joana|silva/i);
    expect(comparison.lines[0]?.rawText).toBe(`${storedLabel} 80,00`);
  });
});

describe('the FGTS fine', () => {
  test('is shown apart when no line maps to it', () => {
    expect(compare(DISMISSAL).fgtsFine).toMatchObject({ amount: '2400.00' });
  });

  test('is compared when a line maps to it', () => {
    const { fgtsFine, lines } = compare({ ...DISMISSAL, '95.1 Multa 40% FGTS': '2.000,00' });
    expect([fgtsFine, lines[0]]).toMatchObject([null, { status: 'lower', difference: '-400.00' }]);
  });
});

test("the document's extras and advances can be adopted", () => {
  const { lines } = compare({
    ...DISMISSAL,
    '51 Comissões': '200,00',
    '56.1 Horas Extras': '100,00',
    '101 Adiantamento Salarial': '400,00',
    [UNIFORM]: '80,00',
  });
  expect(findAdoptableAmounts(DISMISSAL_INPUT, lines)).toEqual({
    finalMonthExtras: '300.00',
    salaryAdvance: '400.00',
  });
});
