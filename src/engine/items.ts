import type { BreakdownItem, ItemOf, ItemTotals } from './breakdown';
import type { ItemId, ItemKind } from './itemIds';
import type { LegalReferenceId } from './legalReferences';
import {
  parseMoney,
  subtractMoney,
  sumMoney,
  toDecimalString,
  ZERO_AMOUNT,
  ZERO_MONEY,
  type Money,
} from './money';
import type { ItemOperands, Sum } from './operands';

/** These items explain why they are zero. Every other zero item is omitted. */
const ITEMS_KEPT_AT_ZERO: readonly ItemId[] = [
  'thirteenthSalary',
  'proportionalVacation',
  'incomeTax',
  'unemploymentEligibility',
];

/** `undefined` stands for an item that does not apply. */
export type OptionalItem = BreakdownItem | undefined;

export function createItem<Id extends ItemId>(
  id: Id,
  kind: ItemKind,
  amount: Money,
  operands: ItemOperands[Id],
  legalRefs: LegalReferenceId[],
): ItemOf<Id> {
  return { id, kind, amount: toDecimalString(amount), operands, legalRefs };
}

export function findItem<Id extends ItemId>(
  items: readonly BreakdownItem[],
  id: Id,
): ItemOf<Id> | undefined {
  return items.find((item): item is BreakdownItem & ItemOf<Id> => item.id === id);
}

/** Zero for an absent item. */
export function getItemAmount(item: Pick<BreakdownItem, 'amount'> | undefined): Money {
  return item ? parseMoney(item.amount) : ZERO_MONEY;
}

export function sumItems(items: readonly OptionalItem[]): Money {
  return sumMoney(items.map(getItemAmount));
}

export function createSum(amounts: readonly Money[]): Sum {
  return {
    terms: amounts.map(toDecimalString).filter((term) => term !== ZERO_AMOUNT),
    total: toDecimalString(sumMoney(amounts)),
  };
}

export function createItemSum(items: readonly OptionalItem[]): Sum {
  return {
    terms: items.map((item) => item?.amount ?? ZERO_AMOUNT).filter((term) => term !== ZERO_AMOUNT),
    total: toDecimalString(sumItems(items)),
  };
}

function isItemShown(item: OptionalItem): item is BreakdownItem {
  return (
    item !== undefined && (item.amount !== ZERO_AMOUNT || ITEMS_KEPT_AT_ZERO.includes(item.id))
  );
}

export function calculateTotals(candidates: readonly OptionalItem[]): ItemTotals {
  const items = candidates.filter(isItemShown);
  const gross = sumItems(items.filter(({ kind }) => kind === 'earning'));
  const deductions = sumItems(items.filter(({ kind }) => kind === 'deduction'));
  return {
    items,
    gross: toDecimalString(gross),
    deductions: toDecimalString(deductions),
    net: toDecimalString(subtractMoney(gross, deductions)),
  };
}
