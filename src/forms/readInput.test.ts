import * as fc from 'fast-check';

import { calcInputArbitrary, PROPERTY_OPTIONS } from '../../test/support/calcInputArbitraries';
import { getAmounts } from '../../test/support/calcInputs';
import { calculateBreakdown, validateInput, type CalcInput } from '../engine';
import { createDefaultValues } from './formValues';
import { createPrefilledValues } from './prefillValues';
import { readInput } from './readInput';

const CURRENT_DATE = '2027-01-10';

it('calculates the same amounts from any input written into a form and read back', () => {
  fc.assert(
    fc.property(calcInputArbitrary, (input) => {
      const values = createPrefilledValues(input, CURRENT_DATE);

      const breakdown = calculateBreakdown(readInput(values) as CalcInput);

      expect(getAmounts(breakdown)).toEqual(getAmounts(calculateBreakdown(input)));
    }),
    PROPERTY_OPTIONS,
  );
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
