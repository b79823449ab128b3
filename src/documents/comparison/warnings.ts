import { findItem } from '../../engine';
import { formatDate, formatMoney } from '../../explanation';
import type { ComparisonContext } from './context';
import { listContractDifferences } from './contractDifferences';

export function listWarnings(context: ComparisonContext): string[] {
  const { t, breakdown, document, isReadingDoubtful } = context;
  const lateFine = findItem(breakdown.items, 'latePaymentFine');
  const hasLateFineLine = document.lines.some((line) => line.mappedItemId === 'latePaymentFine');
  const warnings = listContractDifferences(context).map(({ text }) => text);
  if (isReadingDoubtful) warnings.unshift(t('warnings.readingDoubtful'));
  if (breakdown.warnings.some(({ code }) => code === 'tablesOutdated')) {
    warnings.push(t('warnings.tablesOutdated'));
  }
  if (lateFine && !hasLateFineLine) {
    warnings.push(
      t('warnings.latePayment', {
        deadline: formatDate(lateFine.operands.deadline),
        amount: formatMoney(lateFine.amount),
      }),
    );
  }
  return warnings;
}
