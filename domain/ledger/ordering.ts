/**
 * Returns the index of the first item that satisfies `predicate`, or `items.length` if none does.
 * `items` must be ordered so that `predicate` is false for a prefix and true for the rest.
 */
export function findFirstIndex<T>(items: readonly T[], predicate: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(items[middle]!)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Orders ids by code unit. `localeCompare` would make the order depend on the device's locale. */
export function compareIds(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
