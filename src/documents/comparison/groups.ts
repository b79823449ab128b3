import { findItem, sumMoney, type Money, type TerminationBreakdown } from '../../engine';
import type { DocumentItemId, DocumentSection } from '../documentItems';
import { INCLUDED_THIRD, NEGATIVE_BALANCE } from '../parsing/labelRules';
import {
  getStatus,
  hasLabel,
  isAbsenceDeduction,
  ITEMIZED_DEDUCTION_IDS,
  toNetAmount,
  type Row,
} from './rows';

export type GroupId =
  | 'thirteenth'
  | 'thirteenthNet'
  | 'proportionalVacation'
  | 'vacation'
  | 'vacationWithThird'
  | 'finalMonth'
  | 'balanceLessAbsences'
  | 'inss'
  | 'incomeTax'
  | 'enteredDeductions'
  | 'cappedDeductions';

/** A row that may stand for several, when the employer grouped their items differently. */
export interface GroupedRow extends Row {
  group?: { id: GroupId; rows: Row[] };
}

interface Group {
  id: GroupId;
  section: DocumentSection;
  hasRow: (row: Row) => boolean;
  /** All its items are proportional to the pay, so a higher sum can still include an absent part. */
  isProportionalToPay?: boolean;
  /** Whether the document's labels say that it prints the items together, whatever their sum. */
  isPrintedTogether?: (rows: Row[]) => boolean;
}

const THIRTEENTH: DocumentItemId[] = ['thirteenthSalary', 'thirteenthOnNotice'];
const PROPORTIONAL_VACATION: DocumentItemId[] = ['proportionalVacation', 'vacationOnNotice'];
const VACATION: DocumentItemId[] = [...PROPORTIONAL_VACATION, 'accruedVacation', 'overdueVacation'];
const FINAL_MONTH: DocumentItemId[] = ['salaryBalance', 'extraPayBalance', 'finalMonthExtras'];

export const GROUP_ITEM_IDS = {
  thirteenth: THIRTEENTH,
  vacation: VACATION,
  finalMonth: FINAL_MONTH,
};

function hasItem(...itemIds: DocumentItemId[]): Group['hasRow'] {
  return ({ itemId }) => itemId !== null && itemIds.includes(itemId);
}

function isThirdIncluded(rows: Row[]): boolean {
  return rows.some(({ lines }) => lines.some((line) => hasLabel(line, INCLUDED_THIRD)));
}

/** Smaller groups come first, so that an error outside them stays on its own row. */
function listGroups({ items }: TerminationBreakdown): Group[] {
  return [
    {
      id: 'thirteenth',
      section: 'earning',
      hasRow: hasItem(...THIRTEENTH),
      isProportionalToPay: true,
    },
    { id: 'inss', section: 'deduction', hasRow: hasItem('inss', 'inssOnThirteenth') },
    {
      id: 'incomeTax',
      section: 'deduction',
      hasRow: hasItem('incomeTax', 'incomeTaxOnThirteenth'),
    },
    {
      id: 'thirteenthNet',
      section: 'earning',
      hasRow: hasItem(
        ...THIRTEENTH,
        'thirteenthAdvance',
        'inssOnThirteenth',
        'incomeTaxOnThirteenth',
      ),
    },
    {
      id: 'proportionalVacation',
      section: 'earning',
      hasRow: hasItem(...PROPORTIONAL_VACATION),
      isProportionalToPay: true,
    },
    { id: 'vacation', section: 'earning', hasRow: hasItem(...VACATION) },
    {
      id: 'vacationWithThird',
      section: 'earning',
      hasRow: hasItem(...VACATION, 'vacationThird'),
      isPrintedTogether: isThirdIncluded,
    },
    { id: 'finalMonth', section: 'earning', hasRow: hasItem(...FINAL_MONTH) },
    {
      id: 'balanceLessAbsences',
      section: 'earning',
      hasRow: (row) => row.itemId === 'salaryBalance' || row.lines.some(isAbsenceDeduction),
    },
    {
      id: 'enteredDeductions',
      section: 'deduction',
      hasRow: ({ itemId, section }) =>
        itemId === null ? section === 'deduction' : ITEMIZED_DEDUCTION_IDS.includes(itemId),
    },
    {
      // The form deducts in full, and offsets what the earnings cannot cover in field 99.
      id: 'cappedDeductions',
      section: 'deduction',
      hasRow: (row) =>
        row.itemId === null
          ? row.lines.some((line) => hasLabel(line, NEGATIVE_BALANCE))
          : findItem(items, row.itemId)?.cap !== undefined,
    },
  ];
}

function listParts(row: GroupedRow): Row[] {
  return row.group?.rows ?? [row];
}

function mergeRows({ id, section }: Group, rows: Row[]): GroupedRow {
  const sumAmounts = (getAmount: (row: Row) => Money): Money =>
    toNetAmount(sumMoney(rows.map((row) => toNetAmount(getAmount(row), row.section))), section);
  return {
    id: `group:${id}`,
    itemId: null,
    section,
    appAmount: sumAmounts((row) => row.appAmount),
    documentAmount: sumAmounts((row) => row.documentAmount),
    lines: rows.flatMap((row) => row.lines),
    group: { id, rows },
  };
}

function applyGroup(rows: GroupedRow[], group: Group): GroupedRow[] {
  const members = rows.filter((row) => listParts(row).every(group.hasRow));
  const openStatuses = members.map(getStatus).filter((status) => status !== 'match');
  const isPrintedTogether = group.isPrintedTogether?.(members) ?? false;
  if (openStatuses.length < (isPrintedTogether ? 1 : 2)) return rows;
  const mergedRow = mergeRows(group, members.flatMap(listParts));
  const mergedStatus = getStatus(mergedRow);
  const mayIncludeAbsentPart =
    group.isProportionalToPay && mergedStatus === 'higher' && openStatuses.includes('missing');
  const isMerged = mergedStatus === 'match' || mayIncludeAbsentPart || isPrintedTogether;
  if (!isMerged) return rows;
  return rows.flatMap((row) => {
    if (row === members[0]) return mergedRow;
    return members.includes(row) ? [] : row;
  });
}

/** Replaces the rows of each group whose parts differ, but whose sum matches, with one row. */
export function groupRows(rows: Row[], breakdown: TerminationBreakdown): GroupedRow[] {
  return listGroups(breakdown).reduce(applyGroup, rows);
}
