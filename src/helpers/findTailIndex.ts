/**
 * Returns the index from which every item satisfies `isInTail`, or items.length
 * if the last one does not. It visits only the tail.
 */
export function findTailIndex<Item extends object>(
  items: readonly Item[],
  isInTail: (item: Item) => boolean,
): number {
  for (let index = items.length; index > 0; index -= 1) {
    const item = items[index - 1];
    if (item && !isInTail(item)) {
      return index;
    }
  }
  return 0;
}
