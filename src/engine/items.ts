import type { BreakdownItem, ItemOf } from './breakdown';
import type { DecimalString } from './input';
import type { ItemId } from './itemIds';
import { parseMoney, ZERO_MONEY, type Money } from './money';

export function findItem<Id extends ItemId>(
  items: readonly BreakdownItem[],
  id: Id,
): ItemOf<Id> | undefined {
  return items.find((item): item is BreakdownItem & ItemOf<Id> => item.id === id);
}

/** Zero for an absent item. */
export function getItemAmount(item: { amount: DecimalString } | undefined): Money {
  return item ? parseMoney(item.amount) : ZERO_MONEY;
}
