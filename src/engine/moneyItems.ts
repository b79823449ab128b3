import type { BreakdownItem, ItemOf, ItemTotals } from './breakdown';
import type { ItemId, ItemKind } from './itemIds';
import type { LegalReferenceId } from './legalReferences';
import {
  addMoney,
  isZeroMoney,
  subtractMoney,
  sumMoney,
  toDecimalString,
  ZERO_MONEY,
  type Money,
} from './money';
import type { ItemOperands, Sum } from './operands';

/** An item whose amount later items can calculate with. `calculateTotals` writes it as a string. */
export interface MoneyItemOf<Id extends ItemId> extends Omit<ItemOf<Id>, 'amount'> {
  amount: Money;
}

/** A union that `id` discriminates. */
export type MoneyItem = { [Id in ItemId]: MoneyItemOf<Id> }[ItemId];

/** `undefined` stands for an item that does not apply. */
export type OptionalItem = MoneyItem | undefined;

/** These items explain why they are zero. Every other zero item is omitted. */
const ITEMS_KEPT_AT_ZERO: readonly ItemId[] = [
  'thirteenthSalary',
  'proportionalVacation',
  'incomeTax',
  'unemploymentEligibility',
];

export function createItem<Id extends ItemId>(
  id: Id,
  kind: ItemKind,
  amount: Money,
  operands: ItemOperands[Id],
  legalRefs: LegalReferenceId[],
): MoneyItemOf<Id> {
  return { id, kind, amount, operands, legalRefs };
}

/** Zero for an absent item. */
export function getItemMoney(item: OptionalItem): Money {
  return item ? item.amount : ZERO_MONEY;
}

export function sumItems(items: readonly OptionalItem[]): Money {
  return items.reduce((sum, item) => addMoney(sum, getItemMoney(item)), ZERO_MONEY);
}

export function createSum(amounts: readonly Money[]): Sum {
  return {
    terms: amounts.filter((amount) => !isZeroMoney(amount)).map(toDecimalString),
    total: toDecimalString(sumMoney(amounts)),
  };
}

export function createItemSum(items: readonly OptionalItem[]): Sum {
  return createSum(items.map(getItemMoney));
}

function isItemShown(item: OptionalItem): item is MoneyItem {
  return item !== undefined && (!isZeroMoney(item.amount) || ITEMS_KEPT_AT_ZERO.includes(item.id));
}

/** Names each field, because an object spread here would take a seventh of a calculation. */
function toBreakdownItem<Id extends ItemId>(item: MoneyItemOf<Id>): BreakdownItem<Id> {
  const { id, kind, amount, operands, legalRefs, cap } = item;
  return { id, kind, amount: toDecimalString(amount), operands, legalRefs, cap };
}

export function calculateTotals(moneyItems: readonly OptionalItem[]): ItemTotals {
  const items: BreakdownItem[] = [];
  let gross = ZERO_MONEY;
  let deductions = ZERO_MONEY;
  for (const item of moneyItems) {
    if (!isItemShown(item)) continue;
    items.push(toBreakdownItem(item));
    if (item.kind === 'earning') gross = addMoney(gross, item.amount);
    if (item.kind === 'deduction') deductions = addMoney(deductions, item.amount);
  }
  return {
    items,
    gross: toDecimalString(gross),
    deductions: toDecimalString(deductions),
    net: toDecimalString(subtractMoney(gross, deductions)),
  };
}
