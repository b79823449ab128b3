import {
  EARLY_END,
  NET_SALARY,
  OVERTIME,
  TERMINATION,
  THIRTEENTH,
  UNEMPLOYMENT,
  VACATION,
} from '../../test/support/calcInputs';
import { calculateBreakdown, type CalcInput, type ItemId } from '../engine';
import type { Language } from '../locales/languages';
import type { NextStep } from './calcResult';
import { explainBreakdown } from './explainBreakdown';

function explain(input: CalcInput, language: Language = 'pt-BR') {
  return explainBreakdown(calculateBreakdown(input), {
    input,
    language,
    computedAt: '2026-06-15T12:00:00Z',
  });
}

function explainItem(input: CalcInput, id: ItemId, language?: Language) {
  return explain(input, language).items.find((item) => item.id === id);
}

function getNextStep(input: CalcInput, id: NextStep['id']) {
  return explain(input).nextSteps.find((step) => step.id === id);
}

function listFormulaLines(input: CalcInput, id: ItemId) {
  return explainItem(input, id)?.formulaText.split('\n');
}

/** The initials of the strip, with the months not counted in lower case. */
function drawMonthStrip(input: CalcInput, id: ItemId): string | undefined {
  const chart = explainItem(input, id)?.chart;
  if (chart?.type !== 'monthStrip') return undefined;
  return chart.months
    .map(({ initial, isCounted }) => (isCounted ? initial : initial.toLowerCase()))
    .join('');
}

describe('items', () => {
  test('zero vacation months are explained when the period starts after the last day', () => {
    expect(
      explainItem({ ...TERMINATION, hireDate: '2025-06-16' }, 'proportionalVacation')?.rationale,
    ).toContain('contariam a partir de 16/06/2026');
  });

  test('an advance deducted under just cause is not called a double payment', () => {
    const input: CalcInput = { ...TERMINATION, reason: 'justCause', thirteenthAdvance: '500.00' };

    expect(explainItem(input, 'thirteenthAdvance')?.rationale).not.toContain('duas vezes');
  });

  test('a birthday withdrawal under an agreement explains its 80%', () => {
    const input: CalcInput = { ...TERMINATION, reason: 'agreement', hasBirthdayWithdrawal: true };

    expect(explainItem(input, 'fgtsWithdrawal')?.rationale).toContain('80% da multa');
  });

  test('the notice shows its days, its arithmetic and its law', () => {
    expect(explainItem(TERMINATION, 'noticePay')).toMatchObject({
      label: 'Aviso prévio indenizado',
      caption: '36 dias',
      formulaText:
        '30 dias + 3 × 2 anos completos = 36 dias\nR$ 3.000,00 ÷ 30 × 36 dias = R$ 3.600,00',
      legalRef: 'CLT, art. 487; Lei 12.506/2011, art. 1º',
    });
  });

  test('English keeps Brazilian amounts', () => {
    expect(explainItem(TERMINATION, 'salaryBalance', 'en')).toMatchObject({
      caption: '15 days of June',
      formulaText: 'R$ 3.000,00 ÷ 30 × 15 days = R$ 1.500,00',
    });
  });

  test('INSS shows each bracket with the decimals it has', () => {
    expect(listFormulaLines(TERMINATION, 'inssOnThirteenth')).toEqual([
      'Base: R$ 1.500,00 + R$ 250,00 = R$ 1.750,00',
      '1ª faixa: R$ 1.621,00 × 7,5% = R$ 121,575',
      '2ª faixa: R$ 129,00 × 9% = R$ 11,61',
      'Total arredondado: R$ 121,575 + R$ 11,61 = R$ 133,19',
    ]);
  });

  test('income tax shows both methods, the table and the reduction', () => {
    expect(
      listFormulaLines({ ...NET_SALARY, grossSalary: '6200.00', dependents: 1 }, 'incomeTax'),
    ).toEqual([
      'Deduções legais: 1 dependente × R$ 189,59 + R$ 669,51 de INSS = R$ 859,10',
      'Desconto simplificado = R$ 607,20',
      'Base, com o maior dos dois: R$ 6.200,00 − R$ 859,10 = R$ 5.340,90',
      'Imposto pela tabela: R$ 5.340,90 × 27,5% − R$ 908,73 = R$ 560,02',
      'Redução para quem ganha até R$ 7.350,00: R$ 978,62 − (R$ 6.200,00 × 0,133145) = R$ 153,12',
      'Imposto: R$ 560,02 − R$ 153,12 = R$ 406,90',
    ]);
  });

  test('a zero income tax is exempt, with its method and table', () => {
    expect(explainItem(TERMINATION, 'incomeTax')).toMatchObject({
      amountText: 'Isento',
      caption: 'Desconto simplificado',
      tableText: 'Tabelas 2026, v1',
    });
  });

  test('a zero proportional item says why', () => {
    expect(
      explainItem({ ...TERMINATION, hireDate: '2026-06-10' }, 'thirteenthSalary'),
    ).toMatchObject({
      caption: '0/12',
      rationale: expect.stringContaining('por isso o valor é zero'),
    });
  });

  test('a capped deduction shows its full amount and its limit', () => {
    const input: CalcInput = {
      ...TERMINATION,
      reason: 'resignation',
      hireDate: '2026-01-12',
      endDate: '2026-02-05',
    };

    expect(listFormulaLines(input, 'noticeDeduction')).toEqual([
      'R$ 3.000,00 ÷ 30 × 30 dias = R$ 3.000,00',
      'Limitado ao que sobra: R$ 1.083,33 a receber − R$ 56,25 de descontos anteriores = R$ 1.027,08',
    ]);
  });

  test('absences scale only the projected months of the current period', () => {
    const input = { ...TERMINATION, hireDate: '2015-07-10', unjustifiedAbsences: 10 };

    expect(listFormulaLines(input, 'vacationOnNotice')).toEqual([
      '(1 mês × 24 dias ÷ 30 + 1 mês) × R$ 3.000,00 ÷ 12 = R$ 450,00',
    ]);
  });

  test('a period that completes on the last day is added in days', () => {
    const input = {
      ...TERMINATION,
      hireDate: '2024-06-16',
      accruedVacationPeriods: 1,
      usedVacationDays: 10,
    };

    expect(listFormulaLines(input, 'accruedVacation')).toEqual([
      '30 dias × 1 período − 10 dias já tirados + 30 dias do período que fecha no último dia = 50 dias',
      'R$ 3.000,00 ÷ 30 × 50 dias = R$ 5.000,00',
    ]);
  });

  test('a tax too small to withhold says so', () => {
    expect(listFormulaLines({ ...NET_SALARY, grossSalary: '5020.00' }, 'incomeTax')?.at(-1)).toBe(
      'Imposto de até R$ 10,00 não é descontado = R$ 0,00',
    );
  });

  test('tax already withheld from a paid 13th is subtracted', () => {
    const input = { ...TERMINATION, endDate: '2026-12-28', isThirteenthPaid: true };

    expect(listFormulaLines(input, 'inssOnThirteenth')?.at(-1)).toBe(
      'Menos o que já foi descontado: R$ 278,60 − R$ 248,60 = R$ 30,00',
    );
  });

  test('an agreement is not eligible for unemployment insurance', () => {
    expect(
      explainItem({ ...TERMINATION, reason: 'agreement' }, 'unemploymentEligibility', 'en')
        ?.amountText,
    ).toBe('Not eligible');
  });

  test('references name their paragraph, subsection or precedent', () => {
    const references = explain(TERMINATION).items.flatMap(({ legalLinks }) =>
      legalLinks.map(({ label }) => label),
    );

    expect(references).toEqual(
      expect.arrayContaining([
        'Lei 8.036/1990, art. 18, § 1º',
        'Constituição, art. 7º, XVII',
        'Súmula 261 do TST',
      ]),
    );
  });
});

describe('charts', () => {
  test('the 13th strip runs from January', () => {
    expect(drawMonthStrip({ ...TERMINATION, hireDate: '2026-02-20' }, 'thirteenthSalary')).toBe(
      'jfMAMJjasond',
    );
  });

  test('the vacation strip runs from the hire month', () => {
    expect(drawMonthStrip(TERMINATION, 'proportionalVacation')).toBe('MAMjjasondjf');
  });

  test('the strip on notice continues the vacation strip of a leap day hire', () => {
    const input = { ...TERMINATION, hireDate: '2024-02-29' };

    expect([
      drawMonthStrip(input, 'proportionalVacation'),
      drawMonthStrip(input, 'vacationOnNotice'),
    ]).toEqual(['MAMJjasondjf', 'mamjJasondjf']);
  });

  test('a strip shifts to show a projection into January', () => {
    expect(drawMonthStrip({ ...TERMINATION, endDate: '2026-12-18' }, 'thirteenthOnNotice')).toBe(
      'fmamjjasondJ',
    );
  });

  test('a termination splits into the employer and the FGTS account', () => {
    expect(explain(TERMINATION).distribution?.segments).toEqual([
      { label: 'A empresa paga até 25/06', amount: '7937.64' },
      { label: 'Multa, na conta do FGTS', amount: '2400.00' },
    ]);
  });

  test('a salary splits into the net and its non-zero deductions', () => {
    expect(explain(NET_SALARY).distribution?.textEquivalent).toBe(
      'Fica com você: R$ 2.751,40. INSS: R$ 248,60.',
    );
  });
});

describe('next steps', () => {
  test('a dismissal dates the payment, the unemployment request and the claim', () => {
    expect(explain(TERMINATION).nextSteps.map(({ id, date }) => [id, date])).toEqual([
      ['payment', '2026-06-25'],
      ['fgts', undefined],
      ['unemployment', '2026-10-13'],
      ['documents', undefined],
      ['claim', '2028-06-15'],
    ]);
  });

  test('a resignation says why there is no unemployment insurance', () => {
    expect(
      getNextStep({ ...TERMINATION, reason: 'resignation' }, 'unemployment')?.description,
    ).toContain('Quem pede demissão não tem direito');
  });

  test('a worker with a new job is not told to request unemployment insurance', () => {
    expect(
      getNextStep({ ...TERMINATION, noticeMode: 'waived', hasNewJob: true }, 'unemployment')
        ?.description,
    ).toContain('não pode receber o seguro');
  });

  test('an indirect dismissal has no request window before the court decides', () => {
    expect(
      getNextStep({ ...TERMINATION, reason: 'indirectDismissal' }, 'unemployment')?.description,
    ).toContain('Depois que a Justiça reconhece');
  });

  test('a probation under 15 days may still withdraw its FGTS', () => {
    const input: CalcInput = {
      ...TERMINATION,
      reason: 'probationEnd',
      hireDate: '2026-06-06',
      fgtsBalance: undefined,
    };

    expect(getNextStep(input, 'fgts')?.description).toContain('Você pode sacar');
  });

  test('the birthday withdrawal releases nothing where there is no fine', () => {
    const input: CalcInput = {
      ...TERMINATION,
      reason: 'fixedTermEnd',
      hasBirthdayWithdrawal: true,
    };

    expect(getNextStep(input, 'fgts')?.description).toContain('não há saque agora');
  });

  test('the unemployment request names its channels', () => {
    expect(getNextStep(TERMINATION, 'unemployment')?.description).toMatch(
      /Carteira de Trabalho Digital.*Se não conseguir.*Sine/,
    );
  });

  test('the five-year reach of a claim cites its precedent', () => {
    expect(getNextStep(TERMINATION, 'claim')?.legalLinks).toContainEqual(
      expect.objectContaining({ label: expect.stringContaining('Súmula 308') }),
    );
  });

  test('a payment after the deadline is called late', () => {
    expect(
      getNextStep({ ...TERMINATION, paymentDate: '2026-06-26' }, 'payment')?.description,
    ).toContain('passa deste prazo');
  });
});

describe('input summary', () => {
  test('it lists an optional input that was filled', () => {
    expect(explain({ ...TERMINATION, payrollLoan: '120' }).inputSummary).toContainEqual({
      label: 'Empréstimo consignado',
      value: 'R$ 120,00',
    });
  });

  test('it omits an input that the reason ignores', () => {
    expect(
      explain({ ...TERMINATION, reason: 'justCause' }).inputSummary.map(({ label }) => label),
    ).not.toContain('Aviso prévio');
  });
});

test.each<[string, CalcInput]>([
  ['13º do ano passado', { ...TERMINATION, endDate: '2026-01-20' }],
  ['Há tribunais', { ...TERMINATION, reason: 'agreement' }],
  ['art. 481', { ...EARLY_END, hasEarlyTerminationClause: true }],
  ['Súmula 276', { ...TERMINATION, noticeMode: 'waived', hasNewJob: true }],
  ['mais um ano de empresa', { ...TERMINATION, hireDate: '2025-06-16' }],
  ['deve depositar 8%', { ...TERMINATION, hireDate: '2026-06-06', fgtsBalance: undefined }],
  ['não dá férias', { ...TERMINATION, hireDate: '2025-06-16', unjustifiedAbsences: 33 }],
  ['cada um dos 6 meses', { ...UNEMPLOYMENT, priorRequests: 2 }],
  ['FGTS foi estimado', { ...TERMINATION, fgtsBalance: undefined }],
  ['até R$ 1.980,38', { ...NET_SALARY, familyAllowanceChildCount: 1 }],
  ['12 dos 18 meses', UNEMPLOYMENT],
  ['a não ser pensão por morte ou auxílio-acidente', UNEMPLOYMENT],
  ['Na folha de cada mês de férias', VACATION],
  ['limitado a 20 dias', { ...VACATION, sellTenDays: true }],
  ['não sobra valor', { ...THIRTEENTH, firstInstallmentPaid: '3000.00' }],
  ['são brutos', OVERTIME],
])('a note says "%s"', (expectedPart, input) => {
  expect(explain(input).notes).toContainEqual(expect.stringContaining(expectedPart));
});

test('a warning names its limit', () => {
  expect(explain({ ...NET_SALARY, grossSalary: '1000.00' }).warnings).toEqual([
    expect.stringContaining('R$ 1.621,00'),
  ]);
});

test('a capped deduction is not presented as a cancelled debt', () => {
  expect(explain({ ...TERMINATION, payrollLoan: '20000.00' }).warnings).toEqual([
    expect.stringContaining('não perdoa dívidas'),
  ]);
});
