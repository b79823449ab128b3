/** The item with the lowest cost, or `undefined` for an empty list. */
export function findMinimum<Item>(
  items: Item[],
  getCost: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  let lowestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < lowestCost) {
      best = item;
      lowestCost = cost;
    }
  }
  return best;
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The value at `fraction` (0 to 1) of the sorted `values`, or 0 for an empty list. */
export function getQuantile(values: number[], fraction: number): number {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.floor(fraction * (sorted.length - 1))] ?? 0;
}
