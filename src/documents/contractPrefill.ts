import { addDays, BASE_NOTICE_DAYS, type PartialCalcInput } from '../engine';
import type { ContractFields } from './parsing/parsedDocument';

/** The termination fields that a document states, for the user to confirm. */
export function createContractPrefill(contract: ContractFields): PartialCalcInput {
  const { reason, hireDate, noticeDate, endDate, monthlyPay } = contract;
  // Some employers count the day of the notice as its first day.
  const isNoticeWorked =
    noticeDate && endDate && addDays(noticeDate, BASE_NOTICE_DAYS - 1) <= endDate;
  return {
    type: 'termination',
    reason,
    hireDate,
    endDate,
    monthlySalary: monthlyPay,
    noticeMode: isNoticeWorked ? 'worked' : undefined,
  };
}
