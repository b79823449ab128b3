import { findItem, type ItemOf } from '../../../engine';
import { formatMoney } from '../../../explanation';
import type { ComparisonContext } from '../context';
import { getStatus, isAbsenceDeduction, type Row } from '../rows';
import { findImpliedCount } from './impliedValues';
import { joinSentences } from './note';

function describeNoticeDeduction(
  row: Row,
  { operands: { unservedDays } }: ItemOf<'noticeDeduction'>,
  { t }: ComparisonContext,
): string {
  if (getStatus(row) === 'missing') return t('notes.noticeNotDeducted');
  const impliedDays = findImpliedCount(row, unservedDays);
  return joinSentences(
    impliedDays !== undefined && t('notes.noticeDays', { count: impliedDays }),
    t('notes.noticeDeduction', { count: unservedDays }),
  );
}

function describeExtraDeduction({ itemId, lines }: Row, context: ComparisonContext): string {
  const { t, breakdown } = context;
  const liabilityCap = findItem(breakdown.items, 'earlyTerminationLiabilityCap');
  if (liabilityCap && lines.some(({ rawText }) => /\b480\b(?![.,]\d)|indeniz/i.test(rawText))) {
    return t('notes.earlyEndLiability', { cap: formatMoney(liabilityCap.amount) });
  }
  if (lines.some(isAbsenceDeduction)) return t('notes.extraDeduction.absence');
  switch (itemId) {
    case 'alimony':
    case 'thirteenthAdvance':
    case 'salaryAdvance':
    case 'payrollLoan':
    case 'noticeDeduction':
      return t(`notes.extraDeduction.${itemId}`);
    default:
      return t('notes.extraDeduction.other');
  }
}

/** The note on a deduction that is not a tax. */
export function describeDeduction(row: Row, context: ComparisonContext): string {
  const status = getStatus(row);
  if (status === 'extra') return describeExtraDeduction(row, context);
  const noticeDeduction = findItem(context.breakdown.items, 'noticeDeduction');
  if (row.itemId === 'noticeDeduction' && noticeDeduction) {
    return describeNoticeDeduction(row, noticeDeduction, context);
  }
  return context.t(status === 'missing' ? 'notes.deductionAbsent' : 'notes.deductionDiffers');
}
