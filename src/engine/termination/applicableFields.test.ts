import { TERMINATION } from '../../../test/support/calcInputs';
import type { TerminationInput } from '../input';
import { getApplicableTerminationFields, type TerminationField } from './applicableFields';

test.each<[TerminationField, boolean, Partial<TerminationInput>]>([
  ['noticeMode', true, { reason: 'resignation' }],
  ['noticeMode', false, { reason: 'justCause' }],
  ['noticeMode', false, { reason: 'fixedTermEarlyByEmployer' }],
  ['noticeMode', true, { reason: 'fixedTermEarlyByEmployer', hasEarlyTerminationClause: true }],
  ['fixedTermPlannedEnd', true, { reason: 'fixedTermEarlyByEmployee' }],
  [
    'fixedTermPlannedEnd',
    false,
    { reason: 'fixedTermEarlyByEmployee', hasEarlyTerminationClause: true },
  ],
  ['hasEarlyTerminationClause', false, {}],
  ['hasNewJob', true, { noticeMode: 'waived' }],
  ['hasNewJob', false, { noticeMode: 'waived', reason: 'resignation' }],
  ['workedNoticeDays', false, { noticeMode: 'worked' }],
  ['isNoticeDeducted', true, { reason: 'resignation' }],
  ['isNoticeDeducted', false, { reason: 'resignation', noticeMode: 'worked' }],
  ['accruedVacationPeriods', true, {}],
  ['accruedVacationPeriods', false, { hireDate: '2025-06-16' }],
  ['accruedVacationPeriods', false, { hireDate: '15/03' }],
  ['usedVacationDays', false, {}],
  ['usedVacationDays', true, { accruedVacationPeriods: 1 }],
  ['unjustifiedAbsences', true, { reason: 'justCause' }],
  ['isThirteenthPaid', false, {}],
  ['isThirteenthPaid', true, { endDate: '2026-12-01' }],
  ['thirteenthAdvance', false, { endDate: '2026-12-01', isThirteenthPaid: true }],
  ['hasBirthdayWithdrawal', true, { reason: 'resignation' }],
])('%s applies: %s, with %j', (field, expected, overrides) => {
  expect(getApplicableTerminationFields({ ...TERMINATION, ...overrides }).has(field)).toBe(
    expected,
  );
});

test('an empty input has the fields that every contract needs', () => {
  expect([...getApplicableTerminationFields({})]).toEqual(
    expect.arrayContaining(['reason', 'hireDate', 'endDate', 'monthlySalary']),
  );
});
