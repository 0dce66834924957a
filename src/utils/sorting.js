/** Compares by code unit, which orders ISO dates and ids. */
export function compareStrings(first, second) {
  return first < second ? -1 : Number(first > second);
}

/** Returns the length of the prefix of sortedItems that satisfies predicate, by binary search. */
export function findPrefixLength(sortedItems, predicate) {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(sortedItems[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the index at which item is, or belongs, in sortedItems. */
export function findSortedIndex(sortedItems, item, compare) {
  return findPrefixLength(sortedItems, other => compare(other, item) < 0);
}
