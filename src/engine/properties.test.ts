import * as fc from 'fast-check';

import {
  calcInputArbitrary,
  PROPERTY_OPTIONS,
  terminationArbitrary,
} from '../../test/support/calcInputArbitraries';
import {
  addDays,
  calculateBreakdown,
  getApplicableTerminationFields,
  getYear,
  type Breakdown,
  type ItemKind,
  type TerminationInput,
} from '.';

function toCentavos(amount: string): bigint {
  return BigInt(amount.replace('.', ''));
}

function sumCentavos({ items }: Breakdown, kind: ItemKind): bigint {
  return items
    .filter((item) => item.kind === kind)
    .reduce((total, { amount }) => total + toCentavos(amount), 0n);
}

function checkEveryBreakdown(check: (breakdown: Breakdown) => void): void {
  fc.assert(
    fc.property(calcInputArbitrary, (input) => check(calculateBreakdown(input))),
    PROPERTY_OPTIONS,
  );
}

function checkEveryTermination(check: (input: TerminationInput) => void): void {
  fc.assert(fc.property(terminationArbitrary, check), PROPERTY_OPTIONS);
}

test('the totals equal their items', () => {
  checkEveryBreakdown((breakdown) => {
    const gross = sumCentavos(breakdown, 'earning');
    const deductions = sumCentavos(breakdown, 'deduction');

    expect([breakdown.gross, breakdown.deductions, breakdown.net].map(toCentavos)).toEqual([
      gross,
      deductions,
      gross - deductions,
    ]);
  });
});

test('every amount is whole centavos and not negative', () => {
  checkEveryBreakdown(({ items, net }) => {
    for (const amount of [net, ...items.map((item) => item.amount)])
      expect(amount).toMatch(/^\d+\.\d\d$/);
  });
});

test('a breakdown survives a JSON round trip', () => {
  checkEveryBreakdown((breakdown) => {
    expect(JSON.parse(JSON.stringify(breakdown))).toEqual(breakdown);
  });
});

test("the employer's payment is never negative", () => {
  checkEveryTermination((input) => {
    expect(toCentavos(calculateBreakdown(input).employerPayment)).toBeGreaterThanOrEqual(0n);
  });
});

test("the employer's payment and the FGTS payment add up to the net", () => {
  checkEveryTermination((input) => {
    const { employerPayment, fgtsPayment, net } = calculateBreakdown(input);

    expect(toCentavos(employerPayment) + toCentavos(fgtsPayment)).toBe(toCentavos(net));
  });
});

test('fields that do not apply change nothing', () => {
  checkEveryTermination((input) => {
    const applicableEntries = [...getApplicableTerminationFields(input)].map((field) => [
      field,
      input[field],
    ]);
    const defaults = {
      type: 'termination',
      tableYear: 2026,
      noticeMode: 'worked',
      accruedVacationPeriods: 0,
    };

    expect(calculateBreakdown({ ...defaults, ...Object.fromEntries(applicableEntries) })).toEqual(
      calculateBreakdown(input),
    );
  });
});

test('within one year and one vacation period, a later end date never lowers the months', () => {
  const property = fc.property(
    terminationArbitrary,
    fc.integer({ min: 1, max: 60 }),
    (input, dayCount) => {
      const contract = {
        ...input,
        reason: 'withoutCause',
        isThirteenthPaid: false,
        paymentDate: undefined,
      } as const;
      const endDate = addDays(input.endDate, dayCount);
      const earlier = calculateBreakdown(contract).facts;
      const later = calculateBreakdown({ ...contract, endDate }).facts;
      fc.pre(
        getYear(endDate) === getYear(input.endDate) &&
          later.completedYears === earlier.completedYears,
      );

      expect(later.thirteenthMonths).toBeGreaterThanOrEqual(earlier.thirteenthMonths);
      expect(later.vacationMonths).toBeGreaterThanOrEqual(earlier.vacationMonths);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
