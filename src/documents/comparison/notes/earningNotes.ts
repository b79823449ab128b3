import {
  addMoney,
  countDaysInMonth,
  DAYS_PER_MONTH,
  findItem,
  getDayOfMonth,
  getMonth,
  getYear,
  parseMoney,
  prorateMoney,
  toDecimalString,
  ZERO_AMOUNT,
  type BreakdownItem,
  type ItemOf,
} from '../../../engine';
import { formatDate, formatMoney } from '../../../explanation';
import type { ComparisonContext } from '../context';
import { GROUP_ITEM_IDS } from '../groups';
import { getStatus, sumDocumentItems, type Row } from '../rows';
import { isMatch, isWithinRounding } from '../tolerance';
import { estimateImpliedPay, findImpliedCount } from './impliedValues';
import { joinSentences, type Note } from './note';

type TwelfthsItem = Extract<BreakdownItem, { operands: { twelfths: unknown } }>;
type BalanceItem = ItemOf<'salaryBalance'> | ItemOf<'extraPayBalance'>;

/** Employers add an average of extras to the pay, and a different one for each item. */
export function describeImpliedPay(row: Row, { t, breakdown }: ComparisonContext): string {
  const pay = breakdown.facts.remuneration.total;
  return t(getStatus(row) === 'higher' ? 'notes.higherPay' : 'notes.lowerPay', {
    impliedPay: formatMoney(estimateImpliedPay(row, pay)),
    pay: formatMoney(pay),
  });
}

function describeBalance(row: Row, item: BalanceItem, { t, input }: ComparisonContext): Note {
  const { contractDays, unpaidDays, paidDays } = item.operands.days;
  if (getStatus(row) === 'missing') {
    const key = item.id === 'salaryBalance' ? 'balanceMissing' : 'extraPayMissing';
    return { text: t(`notes.${key}`, { count: paidDays }) };
  }
  const monthlyAmount =
    item.id === 'salaryBalance' ? item.operands.salary : item.operands.extraPay.amount;
  const monthDays = countDaysInMonth(getYear(input.endDate), getMonth(input.endDate));
  const isWholeMonth =
    contractDays === DAYS_PER_MONTH && getDayOfMonth(input.endDate) === monthDays;
  const realDays = isWholeMonth ? monthDays - unpaidDays : paidDays;
  const amountByRealDays = prorateMoney(parseMoney(monthlyAmount), realDays, monthDays);
  if (isWithinRounding(amountByRealDays, row.documentAmount)) {
    return { text: t('notes.balanceByRealDays', { monthDays }), isExplained: true };
  }
  const impliedDays = findImpliedCount(row, paidDays);
  return {
    text:
      impliedDays === undefined
        ? t('notes.balanceOther', { count: paidDays })
        : t('notes.balanceDays', { count: impliedDays, paidDays }),
  };
}

function describeNotice(
  row: Row,
  { operands }: ItemOf<'noticePay'>,
  context: ComparisonContext,
): string {
  const { t } = context;
  const { completedYears, noticeDays, workedDays, paidDays, isHalved } = operands;
  const entitlement = [
    t('notes.noticeEntitlement', { count: completedYears, noticeDays }),
    workedDays > 0 && t('notes.noticeNotWorked', { count: paidDays }),
    isHalved && t('notes.noticeHalved'),
  ];
  if (getStatus(row) === 'missing') return joinSentences(t('notes.noticeMissing'), ...entitlement);
  const impliedDays = findImpliedCount(row, paidDays);
  if (impliedDays === undefined) return describeImpliedPay(row, context);
  return joinSentences(
    t('notes.noticeDays', { count: impliedDays }),
    ...entitlement,
    impliedDays > paidDays && describeImpliedPay(row, context),
  );
}

function describeTwelfths(
  row: Row,
  { operands }: TwelfthsItem,
  context: ComparisonContext,
): string {
  const { t } = context;
  const { count } = operands.twelfths;
  if (getStatus(row) === 'missing') {
    return 'projectedEnd' in operands
      ? t('notes.projectionMissing', { count, date: formatDate(operands.projectedEnd) })
      : t('notes.twelfthsMissing', { count });
  }
  const impliedCount = findImpliedCount(row, count);
  if (impliedCount === undefined) return describeImpliedPay(row, context);
  return joinSentences(
    t('notes.twelfths', { impliedCount, count }),
    impliedCount < count && t('notes.twelfthsShort', { count: count - impliedCount }),
    impliedCount > count && describeImpliedPay(row, context),
  );
}

function describeDays(row: Row, days: number, context: ComparisonContext): string {
  const impliedDays = findImpliedCount(row, days);
  return impliedDays === undefined
    ? describeImpliedPay(row, context)
    : context.t('notes.days', { count: impliedDays, days });
}

function describeThird(row: Row, { t, document }: ComparisonContext): Note {
  if (getStatus(row) === 'missing') return { text: t('notes.thirdMissing') };
  const vacation = sumDocumentItems(document.lines, GROUP_ITEM_IDS.vacation);
  const third = prorateMoney(vacation, 1, 3);
  if (isMatch(third, row.documentAmount)) {
    return { text: t('notes.thirdFollows'), isExplained: true };
  }
  return {
    text: t('notes.thirdOther', {
      vacation: formatMoney(toDecimalString(vacation)),
      third: formatMoney(toDecimalString(third)),
    }),
  };
}

function describeFgtsFine(row: Row, item: ItemOf<'fgtsFine'>, context: ComparisonContext): Note {
  const { t, breakdown } = context;
  const fineOnDeposit = findItem(breakdown.items, 'fgtsFineOnDeposit')?.amount ?? ZERO_AMOUNT;
  if (isMatch(addMoney(row.appAmount, parseMoney(fineOnDeposit)), row.documentAmount)) {
    return { text: t('notes.fineWithDeposit'), isExplained: true };
  }
  return item.operands.isBalanceEstimated
    ? { text: t('notes.fineEstimated'), isExplained: true }
    : { text: t('notes.fineOther', { percent: item.operands.percent }) };
}

/** The note on an earning that the calculation has and that the document pays differently. */
export function describeEarning(row: Row, item: BreakdownItem, context: ComparisonContext): Note {
  const { t } = context;
  const isMissing = getStatus(row) === 'missing';
  switch (item.id) {
    case 'salaryBalance':
    case 'extraPayBalance':
      return describeBalance(row, item, context);
    case 'noticePay':
      return { text: describeNotice(row, item, context) };
    case 'thirteenthSalary':
    case 'thirteenthOnNotice':
    case 'proportionalVacation':
    case 'vacationOnNotice':
      return { text: describeTwelfths(row, item, context) };
    case 'accruedVacation':
    case 'overdueVacation':
    case 'earlyTerminationIndemnity': {
      const days = 'days' in item.operands ? item.operands.days : item.operands.remainingDays;
      return {
        text: isMissing
          ? t(`notes.missing.${item.id}`, { days })
          : describeDays(row, days, context),
      };
    }
    case 'vacationThird':
      return describeThird(row, context);
    case 'fgtsFine':
      return describeFgtsFine(row, item, context);
    case 'latePaymentFine':
      return { text: describeImpliedPay(row, context) };
    case 'familyAllowance':
      return { text: t('notes.familyAllowance') };
    default:
      return { text: t('notes.enteredEarning') };
  }
}
