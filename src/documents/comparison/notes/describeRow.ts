import { sumValues } from '../../lineValues';
import type { ComparisonContext } from '../context';
import { listContractDifferences } from '../contractDifferences';
import type { GroupedRow } from '../groups';
import { getStatus, type Row } from '../rows';
import { isMatch, isWithinRounding } from '../tolerance';
import { describeDeduction } from './deductionNotes';
import { describeEarning, describeImpliedPay } from './earningNotes';
import { joinSentences, type Note } from './note';
import { describeTax, isTaxItem } from './taxNotes';

function describeExtraEarning({ itemId }: Row, { t }: ComparisonContext): string {
  switch (itemId) {
    case null:
      return t('notes.extraEarning.unmapped');
    case 'finalMonthExtras':
    case 'extraPayBalance':
    case 'familyAllowance':
    case 'accruedVacation':
      return t(`notes.extraEarning.${itemId}`);
    default:
      return t('notes.extraEarning.other');
  }
}

function describeAmounts(row: GroupedRow, context: ComparisonContext): Note {
  const { itemId, section, group } = row;
  if (group?.id === 'vacationWithThird') return { text: context.t('notes.groupWithThird') };
  if (group) {
    return {
      text: joinSentences(describeImpliedPay(row, context), context.t('notes.groupHigher')),
    };
  }
  if (isTaxItem(itemId)) return describeTax(row, itemId, context);
  if (section === 'deduction') return { text: describeDeduction(row, context) };
  const item = context.breakdown.items.find(({ id }) => id === itemId);
  return item && getStatus(row) !== 'extra'
    ? describeEarning(row, item, context)
    : { text: describeExtraEarning(row, context) };
}

/** Why an item may be in the document after all. */
function describeReadingDoubt(row: Row, context: ComparisonContext): string | undefined {
  const { t, document, isReadingDoubtful } = context;
  const equalLine = document.lines.find(
    (line) =>
      line.mappedItemId === null &&
      line.section === row.section &&
      isMatch(sumValues([line]), row.appAmount),
  );
  if (equalLine) return t('notes.equalUnmappedLine');
  return isReadingDoubtful ? t('notes.possiblyUnread') : undefined;
}

export function describeRow(row: GroupedRow, context: ComparisonContext): Note {
  const status = getStatus(row);
  if (status === 'match') return { text: row.group ? context.t('notes.groupMatch') : '' };
  const hasBothAmounts = status === 'lower' || status === 'higher';
  if (hasBothAmounts && isWithinRounding(row.documentAmount, row.appAmount)) {
    return { text: context.t('notes.rounding'), isExplained: true };
  }
  const { text, isExplained } = describeAmounts(row, context);
  const readingDoubt = status === 'missing' ? describeReadingDoubt(row, context) : undefined;
  const contractTexts = listContractDifferences(context)
    .filter(({ itemIds }) => row.itemId !== null && itemIds.includes(row.itemId))
    .map((difference) => difference.text);
  return {
    text: joinSentences(readingDoubt, text, ...contractTexts),
    isExplained: isExplained || readingDoubt !== undefined,
  };
}
