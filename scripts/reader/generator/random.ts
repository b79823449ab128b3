export interface Random {
  getNumber(minimum: number, maximum: number): number;
  getBoolean(probability?: number): boolean;
  pickOne<const Item>(items: readonly Item[]): Item;
}

/** The Mulberry32 generator: the same `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;
  function getFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }
  return {
    getNumber: (minimum, maximum) => minimum + getFraction() * (maximum - minimum),
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pickOne(items) {
      const item = items[Math.floor(getFraction() * items.length)];
      if (item === undefined) throw new Error('pickOne() needs a non-empty "items" array');
      return item;
    },
  };
}
