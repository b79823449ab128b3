import {
  isZeroMoney,
  toDecimalString,
  ZERO_MONEY,
  type DecimalString,
  type Money,
} from '../../engine';
import { getItemLabel } from '../../explanation';
import type { DocLine, LineSeverity } from '../documentCheck';
import { getLineLabel } from '../parsing/pairs';
import { maskUnknownWords } from '../parsing/personalData';
import type { ComparisonContext } from './context';
import type { GroupedRow } from './groups';
import { describeRow } from './notes/describeRow';
import type { Note } from './notes/note';
import { isTaxItem } from './notes/taxNotes';
import { getDifference, getStatus, toNetAmount, type Row } from './rows';
import { isAbove } from './tolerance';

/** Whether "Reconheço este desconto" applies: a deduction, not a tax, above the calculation's. */
export function canAcknowledge({
  section,
  status,
  mappedItemId,
}: Pick<DocLine, 'section' | 'status' | 'mappedItemId'>): boolean {
  const isAboveCalculation = status === 'extra' || status === 'higher';
  return section === 'deduction' && isAboveCalculation && !isTaxItem(mappedItemId);
}

function getLabel(
  { id, itemId, lines, group }: GroupedRow,
  { t, language }: ComparisonContext,
): string {
  if (group) return t(`groups.${group.id}`);
  const itemLabel = itemId === null ? t('unnamedLine') : getItemLabel(itemId, language);
  const lineLabel = maskUnknownWords(getLineLabel(lines[0]?.rawText ?? ''));
  return id !== itemId && /[a-z]{2}/i.test(lineLabel) ? lineLabel : itemLabel;
}

function getOpenSeverity(row: Row, { isExplained }: Note): LineSeverity {
  const isShortfall = isAbove(ZERO_MONEY, toNetAmount(getDifference(row), row.section));
  // Most documents have advances and benefits that the user did not enter.
  const mayBeUnentered = getStatus(row) === 'extra' && !isTaxItem(row.itemId);
  return isShortfall && !isExplained && !mayBeUnentered ? 'loss' : 'review';
}

function toOptionalAmount(amount: Money): DecimalString | null {
  return isZeroMoney(amount) ? null : toDecimalString(amount);
}

export function createDocLine(row: GroupedRow, context: ComparisonContext): DocLine {
  const { t, acknowledgedIds } = context;
  const { id, section, itemId: mappedItemId } = row;
  const status = getStatus(row);
  const note = describeRow(row, context);
  const isAcknowledged =
    acknowledgedIds.includes(id) && canAcknowledge({ section, status, mappedItemId });
  return {
    id,
    label: getLabel(row, context),
    rawText: row.lines
      .map(({ rawText }) => maskUnknownWords(rawText))
      .filter(Boolean)
      .join('\n'),
    mappedItemId,
    section,
    appValue: toOptionalAmount(row.appAmount),
    value: toOptionalAmount(row.documentAmount),
    difference: toDecimalString(getDifference(row)),
    status,
    statusText: t(isAcknowledged ? 'acknowledged' : `statuses.${status}`),
    severity: status === 'match' || isAcknowledged ? 'settled' : getOpenSeverity(row, note),
    note: isAcknowledged ? t('notes.acknowledged') : note.text,
  };
}
