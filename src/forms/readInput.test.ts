import acceptance from '../../test/fixtures/cases/acceptance.json';
import knownFaults from '../../test/fixtures/cases/known-faults.json';
import { calculateBreakdown, validateInput, type CalcInput } from '../engine';
import { createDefaultValues } from './formValues';
import { createPrefilledValues } from './prefillValues';
import { readInput } from './readInput';

const CURRENT_DATE = '2027-01-10';

describe('a case written into a form and read back', () => {
  it.each([...acceptance.cases, ...knownFaults.cases])('$description', ({ input, expected }) => {
    const values = createPrefilledValues(input as CalcInput, CURRENT_DATE);

    const { items, gross, net } = calculateBreakdown(readInput(values) as CalcInput);

    const amounts: Record<string, string> = {
      ...Object.fromEntries(items.map(({ id, amount }) => [id, amount])),
      gross,
      net,
    };
    const expectedIds = Object.keys(expected);
    expect(Object.fromEntries(expectedIds.map((id) => [id, amounts[id] ?? '0.00']))).toEqual(
      expected,
    );
  });
});

describe('readInput', () => {
  it('leaves out a field that the dates have hidden', () => {
    const input = readInput({
      ...createDefaultValues('termination', CURRENT_DATE),
      hireDate: '01/03/2026',
      endDate: '15/06/2026',
      monthlySalary: 'R$ 3.000,00',
      accruedVacationPeriods: 2,
      isThirteenthPaid: true,
    });

    expect(validateInput(input, CURRENT_DATE)).toEqual([]);
  });

  it('reports unreadable optional text instead of reading it as zero', () => {
    const input = readInput({
      ...createDefaultValues('net', CURRENT_DATE),
      grossSalary: 'R$ 3.000,00',
      alimony: '30%',
    });

    expect(validateInput(input, CURRENT_DATE)).toMatchObject([
      { field: 'alimony', code: 'invalidAmount' },
    ]);
  });

  it('reports a blank salary that comes before a filled one', () => {
    const input = readInput({
      ...createDefaultValues('unemployment', CURRENT_DATE),
      last3Salaries: ['R$ 3.000,00', '', 'R$ 2.000,00'],
      monthsWorkedLast36: '24',
    });

    expect(validateInput(input, CURRENT_DATE)).toMatchObject([
      { field: 'last3Salaries.1', code: 'required' },
    ]);
  });
});
