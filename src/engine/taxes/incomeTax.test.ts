import official from '../../../test/fixtures/cases/official.json';
import { getTables } from '../tables/tableLookup';
import { calculateIncomeTax, type IncomeTaxInput } from './incomeTax';

function calculateOn(date: string, total: string, input: Partial<IncomeTaxInput> = {}) {
  const income = { terms: [total], total };
  return calculateIncomeTax({ income, inss: '0.00', dependents: 0, ...input }, getTables(date));
}

test.each(official.incomeTax.cases)(
  "Receita Federal's example for $input.taxableIncome",
  ({ input, expected }) => {
    const { method, taxBase, tableTax, reduction, amount } = calculateOn(
      '2026-06-15',
      input.taxableIncome,
      { inss: input.inss },
    );

    expect({
      method,
      taxBase,
      tableTax,
      reduction: reduction?.amount ?? '0.00',
      incomeTax: amount,
    }).toEqual(expected);
  },
);

test.each([
  // (5000 − 564.80) × 22.5% − 662.77
  ['2025-04-30', '335.15'],
  // (5000 − 607.20) × 22.5% − 675.49
  ['2025-12-31', '312.89'],
  ['2026-01-01', '0.00'],
])('on %s the tax on R$ 5,000 is %s', (date, expected) => {
  expect(calculateOn(date, '5000.00').amount).toBe(expected);
});

test('INSS, dependents and alimony add up to the itemized deduction', () => {
  const calculation = calculateOn('2026-06-15', '9000.00', {
    inss: '988.09',
    dependents: 2,
    alimony: '1000.00',
  });

  expect(calculation).toMatchObject({
    method: 'itemized',
    itemizedDeduction: '2367.27',
    taxBase: '6632.73',
  });
});

test('the base is never below zero', () => {
  expect(calculateOn('2026-06-15', '500.00').taxBase).toBe('0.00');
});

test.each([
  // (3169.33 − 607.20) × 7.5% − 182.16 = 10.00
  ['3169.33', '0.00'],
  ['3169.47', '10.01'],
])('of an income of %s in 2025, %s is withheld', (income, expected) => {
  expect(calculateOn('2025-06-15', income).amount).toBe(expected);
});
