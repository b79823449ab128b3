import acceptance from '../../test/fixtures/cases/acceptance.json';
import knownFaults from '../../test/fixtures/cases/known-faults.json';
import { calculateBreakdown, type Breakdown, type CalcInput } from '.';

function getNonZeroAmounts({ items, gross, net }: Breakdown): Record<string, string> {
  const nonZeroItems = items.filter(({ amount }) => amount !== '0.00');
  return { ...Object.fromEntries(nonZeroItems.map(({ id, amount }) => [id, amount])), gross, net };
}

describe('acceptance cases', () => {
  test.each(acceptance.cases)('$description', ({ input, expected }) => {
    expect(getNonZeroAmounts(calculateBreakdown(input as CalcInput))).toEqual(expected);
  });
});

describe('faults known from other calculators', () => {
  test.each(knownFaults.cases)('$description', ({ input, expected }) => {
    const amounts = getNonZeroAmounts(calculateBreakdown(input as CalcInput));
    const listedAmounts = Object.keys(expected).map((id) => [id, amounts[id] ?? '0.00']);

    expect(Object.fromEntries(listedAmounts)).toEqual(expected);
  });
});
