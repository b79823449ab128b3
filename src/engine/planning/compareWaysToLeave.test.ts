import * as fc from 'fast-check';

import { PROPERTY_OPTIONS, terminationArbitrary } from '../../../test/support/calcInputArbitraries';
import { EARLY_END, TERMINATION } from '../../../test/support/calcInputs';
import type { TerminationInput } from '../input';
import { compareWaysToLeave } from './compareWaysToLeave';

function compare(overrides: Partial<TerminationInput> = {}) {
  return compareWaysToLeave({ ...TERMINATION, ...overrides }, TERMINATION.endDate);
}

function listNoticeModes(overrides: Partial<TerminationInput>): string[] {
  return compare(overrides).map(({ input }) => input.noticeMode);
}

test('each total counts the fine once, in the FGTS withdrawal', () => {
  expect(compare()).toMatchObject([
    // Five installments of 1777.74 + (3000 − 2222.17) × 50%.
    {
      reason: 'withoutCause',
      employerPayment: '7937.64',
      fgtsWithdrawal: '9167.20',
      unemploymentBenefit: '10833.30',
      unemploymentInstallmentCount: 5,
      total: '27938.14',
    },
    {
      reason: 'agreement',
      employerPayment: '5908.33',
      fgtsWithdrawal: '6128.64',
      unemploymentBenefit: '0.00',
      total: '12036.97',
    },
    // 1500 + 1500 + 750 + 250, less 112.50 of INSS twice.
    {
      reason: 'resignation',
      employerPayment: '3775.00',
      fgtsWithdrawal: '0.00',
      unemploymentBenefit: '0.00',
      total: '3775.00',
    },
  ]);
});

test('only the entered way is marked', () => {
  expect(compare({ reason: 'agreement' }).map(({ isEntered }) => isEntered)).toEqual([
    false,
    true,
    false,
  ]);
});

test('dismissal and agreement share an entered worked notice', () => {
  expect(listNoticeModes({ noticeMode: 'worked' })).toEqual(['worked', 'worked', 'worked']);
});

test('an entered resignation keeps its notice, and the other ways pay theirs in lieu', () => {
  expect(listNoticeModes({ reason: 'resignation', noticeMode: 'waived' })).toEqual([
    'indemnified',
    'indemnified',
    'waived',
  ]);
});

test('a short contract has no unemployment insurance', () => {
  expect(compare({ ...EARLY_END, reason: 'withoutCause' })[0]?.unemploymentBenefit).toBe('0.00');
});

test('paid notice counts toward the months of unemployment insurance', () => {
  expect(compare({ hireDate: '2025-07-15' })[0]?.unemploymentInstallmentCount).toBe(4);
});

test('a worker with a new job has no unemployment insurance', () => {
  expect(compare({ noticeMode: 'waived', hasNewJob: true })[0]?.unemploymentBenefit).toBe('0.00');
});

test('every valid termination can be compared', () => {
  const property = fc.property(terminationArbitrary, (input) => {
    expect(compareWaysToLeave(input, input.endDate)).toHaveLength(3);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
