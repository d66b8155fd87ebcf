export interface Random {
  /** From 0 up to, but not including, 1. */
  nextFraction(): number;
  /** From 0 to `count` - 1. */
  nextIndex(count: number): number;
  hasOccurred(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** The mulberry32 generator: the same seed gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  const nextIndex = (count: number) => Math.floor(nextFraction() * count);
  return {
    nextFraction,
    nextIndex,
    hasOccurred: (probability) => nextFraction() < probability,
    pickItem: (items) => items[nextIndex(items.length)]!,
  };
}
