import { EARLY_END, getAmounts, TERMINATION } from '../../../test/support/calcInputs';
import {
  addDays,
  calculateBreakdown,
  findItem,
  type TerminationInput,
  type TerminationReason,
} from '..';
import { LATEST_TABLES } from '../tables/tableLookup';

type Overrides = Partial<TerminationInput>;

function calculate(overrides: Overrides) {
  return calculateBreakdown({ ...TERMINATION, ...overrides });
}

/** `undefined` in `expected` asserts that the item is absent. */
function expectAmounts(overrides: Overrides, expected: Record<string, string | undefined>): void {
  const amounts = getAmounts(calculate(overrides));

  expect(Object.fromEntries(Object.keys(expected).map((id) => [id, amounts[id]]))).toEqual(
    expected,
  );
}

function listWarningCodes(overrides: Overrides): string[] {
  return calculate(overrides).warnings.map(({ code }) => code);
}

describe('reasons', () => {
  test.each<[TerminationReason, string[], string]>([
    [
      'withoutCause',
      ['noticePay', 'thirteenthSalary', 'fgtsFine', 'fgtsWithdrawal'],
      'eligibleReason',
    ],
    [
      'indirectDismissal',
      ['noticePay', 'thirteenthSalary', 'fgtsFine', 'fgtsWithdrawal'],
      'eligibleReason',
    ],
    [
      'agreement',
      ['noticePay', 'thirteenthSalary', 'fgtsFine', 'fgtsWithdrawal'],
      'ineligibleReason',
    ],
    ['resignation', ['thirteenthSalary'], 'ineligibleReason'],
    ['justCause', [], 'ineligibleReason'],
    ['probationEnd', ['thirteenthSalary', 'fgtsWithdrawal'], 'ineligibleReason'],
    ['fixedTermEnd', ['thirteenthSalary', 'fgtsWithdrawal'], 'ineligibleReason'],
    [
      'fixedTermEarlyByEmployer',
      ['thirteenthSalary', 'fgtsFine', 'fgtsWithdrawal'],
      'eligibleReason',
    ],
    ['fixedTermEarlyByEmployee', ['thirteenthSalary'], 'ineligibleReason'],
  ])('%s grants %j', (reason, expectedIds, status) => {
    const { items } = calculate({ ...EARLY_END, reason });
    const comparedIds = ['noticePay', 'thirteenthSalary', 'fgtsFine', 'fgtsWithdrawal'];

    expect(items.map(({ id }) => id).filter((id) => comparedIds.includes(id))).toEqual(expectedIds);
    expect(findItem(items, 'unemploymentEligibility')?.operands.status).toBe(status);
  });

  test('an employer that ends a term early pays half of the rest', () => {
    expectAmounts(EARLY_END, { earlyTerminationIndemnity: '1500.00', fgtsFine: '160.00' });
  });

  test('the liability of a worker who ends a term early is shown and not deducted', () => {
    const { items } = calculate({ ...EARLY_END, reason: 'fixedTermEarlyByEmployee' });

    expect(findItem(items, 'earlyTerminationLiabilityCap')).toMatchObject({
      kind: 'info',
      amount: '1500.00',
    });
  });

  test.each([
    ['fixedTermEarlyByEmployer', 'withoutCause'],
    ['fixedTermEarlyByEmployee', 'resignation'],
  ] as const)('an early termination clause turns %s into %s', (reason, ordinaryReason) => {
    expect(calculate({ ...EARLY_END, reason, hasEarlyTerminationClause: true })).toEqual(
      calculate({ ...EARLY_END, reason: ordinaryReason }),
    );
  });
});

describe('pay', () => {
  test('hazard pay is a share of the minimum wage, and enters the remuneration', () => {
    expectAmounts({ hazardPercent: 20 }, { extraPayBalance: '162.10', noticePay: '3989.04' });
  });

  test.each([
    ['3000.00', '450.00'],
    ['2000.00', '324.20'],
  ])(
    'on a salary of %s, the larger of danger and hazard pay gives %s',
    (monthlySalary, extraPayBalance) => {
      expectAmounts({ monthlySalary, hazardPercent: 40, hasDangerPay: true }, { extraPayBalance });
    },
  );

  test('average extras raise the notice but not the salary balance', () => {
    expectAmounts({ averageExtras: '600.00' }, { salaryBalance: '1500.00', noticePay: '4320.00' });
  });

  test("the final month's extras are taxed with the salary balance", () => {
    expectAmounts({ finalMonthExtras: '100.00' }, { finalMonthExtras: '100.00', inss: '120.00' });
  });

  test.each([
    [2, '1300.00'],
    [20, undefined],
  ])('%i unpaid days leave a balance of %s', (finalMonthUnpaidDays, salaryBalance) => {
    expectAmounts({ finalMonthUnpaidDays }, { salaryBalance });
  });

  test.each([
    ['359.38', '33.77'],
    ['359.39', undefined],
  ])(
    'with extras of %s on the minimum wage, the family allowance is %s',
    (averageExtras, familyAllowance) => {
      expectAmounts(
        { monthlySalary: '1621.00', averageExtras, familyAllowanceChildCount: 1 },
        { familyAllowance },
      );
    },
  );
});

describe('notice', () => {
  test.each<[Overrides, string | undefined]>([
    [{ workedNoticeDays: 10 }, '2600.00'],
    [{ noticeMode: 'worked', workedNoticeDays: 10 }, '600.00'],
    [{ noticeMode: 'worked', reason: 'agreement' }, '300.00'],
    [{ noticeMode: 'waived' }, '3600.00'],
    [{ noticeMode: 'waived', hasNewJob: true }, undefined],
  ])('%j pays %s', (overrides, noticePay) => {
    expectAmounts(overrides, { noticePay });
  });

  test('an agreement projects half of the days, rounded down', () => {
    expect(calculate({ reason: 'agreement', hireDate: '2025-03-15' }).facts).toMatchObject({
      paidNoticeDays: 33,
      projectedEnd: '2026-07-01',
    });
  });

  test('the projection adds no completed year', () => {
    expect(calculate({ hireDate: '2024-07-01' }).facts.noticeDays).toBe(33);
  });

  test('notice not served deducts the salary without its extras', () => {
    expectAmounts(
      { reason: 'resignation', averageExtras: '600.00' },
      { noticeDeduction: '3000.00' },
    );
  });

  test.each<Overrides>([{ noticeMode: 'worked' }, { isNoticeDeducted: false }])(
    'a resignation with %j has no deduction',
    (overrides) => {
      expectAmounts({ reason: 'resignation', ...overrides }, { noticeDeduction: undefined });
    },
  );
});

describe('13th salary', () => {
  test.each([
    ['2026-03-17', '1000.00'],
    ['2026-03-18', '750.00'],
  ])('a hire on %s earns %s', (hireDate, thirteenthSalary) => {
    expectAmounts({ hireDate }, { thirteenthSalary });
  });

  test('14 days of the final month do not count', () => {
    expectAmounts(
      { endDate: '2026-06-14' },
      { thirteenthSalary: '1250.00', thirteenthOnNotice: '500.00' },
    );
  });

  test('an advance is deducted, and has no second FGTS deposit', () => {
    expectAmounts(
      { thirteenthAdvance: '1500.00' },
      { thirteenthAdvance: '1500.00', fgtsDeposit: '428.00' },
    );
  });

  test('an advance is ignored once the 13th is paid', () => {
    expectAmounts(
      { endDate: '2026-12-28', isThirteenthPaid: true, thirteenthAdvance: '1500.00' },
      { thirteenthAdvance: undefined },
    );
  });
});

describe('vacation', () => {
  test.each([
    [5, '750.00'],
    [6, '600.00'],
    [14, '600.00'],
    [15, '450.00'],
    [23, '450.00'],
    [24, '300.00'],
    [32, '300.00'],
    [33, '0.00'],
  ])('%i absences leave %s', (unjustifiedAbsences, proportionalVacation) => {
    expectAmounts({ unjustifiedAbsences }, { proportionalVacation });
  });

  test('absences do not reduce earlier periods', () => {
    expectAmounts(
      { unjustifiedAbsences: 10, accruedVacationPeriods: 1 },
      { accruedVacation: '3000.00' },
    );
  });

  test('absences reduce a period that completes on the end date, and not the next', () => {
    expectAmounts(
      { hireDate: '2025-06-16', unjustifiedAbsences: 10 },
      { accruedVacation: '2400.00', proportionalVacation: '0.00', vacationOnNotice: '250.00' },
    );
  });

  test('absences reduce only the projected months of the current period', () => {
    // 60 days of notice add the twelfth month of one period and the first of the next.
    expectAmounts(
      { hireDate: '2015-07-10', unjustifiedAbsences: 10 },
      { vacationOnNotice: '450.00' },
    );
  });

  test('a period that completes on the end date makes the previous one overdue', () => {
    expectAmounts(
      { hireDate: '2024-06-16', accruedVacationPeriods: 1 },
      { accruedVacation: '6000.00', overdueVacation: '3000.00' },
    );
  });

  test('used days come out of the overdue period', () => {
    expectAmounts(
      { accruedVacationPeriods: 2, usedVacationDays: 10 },
      { accruedVacation: '5000.00', overdueVacation: '2000.00' },
    );
  });
});

describe('FGTS', () => {
  test('a blank balance is estimated, and the deposit then omits the final month', () => {
    expectAmounts(
      { fgtsBalance: undefined },
      { fgtsEstimate: '6480.00', fgtsFine: '2592.00', fgtsDeposit: '428.00' },
    );
  });

  test('a balance of zero is not estimated', () => {
    expectAmounts({ fgtsBalance: '0.00' }, { fgtsEstimate: undefined, fgtsFine: undefined });
  });

  test('the birthday withdrawal releases only the fines', () => {
    expectAmounts({ hasBirthdayWithdrawal: true }, { fgtsWithdrawal: '2619.20' });
  });
});

describe('deductions', () => {
  test('they are limited in order, and never take the fine', () => {
    const breakdown = calculate({
      salaryAdvance: '7000.00',
      payrollLoan: '1000.00',
      otherDeductions: '50.00',
    });

    expect(getAmounts(breakdown)).toMatchObject({
      salaryAdvance: '7000.00',
      payrollLoan: '937.64',
    });
    expect(breakdown).toMatchObject({
      employerPayment: '0.00',
      net: '2400.00',
      warnings: [{ code: 'deductionsCapped', uncoveredAmount: '112.36' }],
    });
  });

  test("alimony lowers the month's income tax base", () => {
    const { items } = calculate({ alimony: '1000.00' });

    expect(findItem(items, 'incomeTax')?.operands.taxBase).toBe('387.50');
  });

  test('the payment date selects the income tax table only', () => {
    const { items } = calculate({ endDate: '2025-12-31', paymentDate: '2026-01-05' });

    expect(findItem(items, 'incomeTax')?.operands.tableVersion).toBe('2026.1');
    expect(findItem(items, 'inss')?.operands.tableVersion).toBe('2025.2');
  });
});

test.each([
  ['2026-06-25', undefined],
  ['2026-06-26', '3000.00'],
])('payment on %s has a late fine of %s', (paymentDate, latePaymentFine) => {
  expectAmounts({ paymentDate }, { latePaymentFine });
});

test.each<[Overrides, string[]]>([
  [{}, []],
  [{ monthlySalary: '1621.00' }, []],
  [{ monthlySalary: '1620.99' }, ['belowMinimumWage']],
  [{ endDate: LATEST_TABLES.validUntil }, []],
  [{ endDate: addDays(LATEST_TABLES.validUntil, 1) }, ['tablesOutdated']],
  [{ paymentDate: addDays(LATEST_TABLES.validUntil, 1) }, ['tablesOutdated']],
  [{ reason: 'probationEnd', hireDate: '2026-03-18' }, []],
  [{ reason: 'probationEnd', hireDate: '2026-03-17' }, ['probationTooLong']],
  [{ noticeMode: 'worked', hireDate: '2026-05-17' }, []],
  [{ noticeMode: 'worked', hireDate: '2026-05-18' }, ['workedNoticeTooShort']],
  [{ reason: 'resignation' }, []],
  [{ reason: 'resignation', otherDeductions: '0.01' }, ['deductionsAboveRemuneration']],
])('%j warns of %j', (overrides, expected) => {
  expect(listWarningCodes(overrides)).toEqual(expected);
});
