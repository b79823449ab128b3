import * as fc from 'fast-check';

import { PROPERTY_OPTIONS, terminationArbitrary } from '../../../test/support/calcInputArbitraries';
import { EARLY_END, TERMINATION } from '../../../test/support/calcInputs';
import type { TerminationInput } from '../input';
import { getApplicableTerminationFields } from '../termination/applicableFields';
import { validateInput } from '../validation/validateInput';
import { compareWaysToLeave } from './compareWaysToLeave';

function compare(overrides: Partial<TerminationInput> = {}) {
  return compareWaysToLeave({ ...TERMINATION, ...overrides }, TERMINATION.endDate);
}

/** Compares only the fields that a form shows for the entered reason. */
function compareShownFields(overrides: Partial<TerminationInput>) {
  const input = { ...TERMINATION, ...overrides };
  const shownFields: ReadonlySet<string> = getApplicableTerminationFields(input);
  return compare(
    Object.fromEntries(Object.entries(overrides).filter(([field]) => shownFields.has(field))),
  );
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

test.each(['resignation', 'justCause'] as const)(
  'entered as %s, a dismissal releases only the fines of a birthday withdrawal',
  (reason) => {
    const [dismissal] = compareShownFields({ reason, hasBirthdayWithdrawal: true });

    // 40% of the 6000 balance and of the 548 deposit.
    expect(dismissal?.fgtsWithdrawal).toBe('2619.20');
  },
);

test("entered as just cause, absences reduce a resignation's vacation", () => {
  const [, , resignation] = compareShownFields({ reason: 'justCause', unjustifiedAbsences: 10 });

  // 24 of 30 days take a fifth of the 750 of vacation and of its 250 third from 3775.
  expect(resignation?.employerPayment).toBe('3575.00');
});

test('a malformed value that validation accepts does not stop the comparison', () => {
  const property = fc.property(terminationArbitrary, (validInput) => {
    const acceptedInputs = Object.keys(validInput)
      .map((field) => ({ ...validInput, [field]: 'malformed' }))
      .filter((input) => validateInput(input).length === 0);

    for (const input of acceptedInputs) {
      expect(compareWaysToLeave(input, input.endDate)).toHaveLength(3);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('every valid termination can be compared', () => {
  const property = fc.property(terminationArbitrary, (input) => {
    expect(compareWaysToLeave(input, input.endDate)).toHaveLength(3);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
