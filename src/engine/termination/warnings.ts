import type { Warning } from '../breakdown';
import { countDaysBetween } from '../calendar/isoDate';
import { listCommonWarnings } from '../commonWarnings';
import { sumItems, type MoneyItem } from '../moneyItems';
import { exceedsMoney, isZeroMoney, toDecimalString, type Money } from '../money';
import type { TerminationContext } from './context';
import { BASE_NOTICE_DAYS } from './notice';

/** CLT art. 445. */
const MAXIMUM_PROBATION_DAYS = 90;

function listContractWarnings({ input, rules }: TerminationContext): Warning[] {
  const contractDays = countDaysBetween(input.hireDate, input.endDate) + 1;
  if (input.reason === 'probationEnd' && contractDays > MAXIMUM_PROBATION_DAYS) {
    return [{ code: 'probationTooLong', contractDays, maximumDays: MAXIMUM_PROBATION_DAYS }];
  }
  if (rules.notice !== 'none' && input.noticeMode === 'worked' && contractDays < BASE_NOTICE_DAYS) {
    return [{ code: 'workedNoticeTooShort', contractDays }];
  }
  return [];
}

/** CLT art. 477 §5: offsets are limited to one remuneration. */
function listOffsetWarnings(
  { facts, monthlyPay }: TerminationContext,
  deductions: MoneyItem[],
): Warning[] {
  const remuneration = facts.remuneration.total;
  const offsets = sumItems(
    deductions.filter(({ id }) => id === 'otherDeductions' || id === 'noticeDeduction'),
  );
  return exceedsMoney(offsets, monthlyPay)
    ? [{ code: 'deductionsAboveRemuneration', remuneration }]
    : [];
}

export function listTerminationWarnings(
  context: TerminationContext,
  uncappedDeductions: MoneyItem[],
  uncoveredAmount: Money,
): Warning[] {
  const { input, tables } = context;
  const warnings = [
    ...listCommonWarnings(input.monthlySalary, tables, input.paymentDate ?? input.endDate),
    ...listContractWarnings(context),
    ...listOffsetWarnings(context, uncappedDeductions),
  ];
  if (!isZeroMoney(uncoveredAmount)) {
    warnings.push({ code: 'deductionsCapped', uncoveredAmount: toDecimalString(uncoveredAmount) });
  }
  return warnings;
}
