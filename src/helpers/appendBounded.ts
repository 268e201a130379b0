/**
 * Appends `item` and keeps at least the last `retainedCount` items. Older items
 * are dropped in batches, which makes the amortised cost constant.
 */
export function appendBounded<Item>(
  items: Item[],
  item: Item,
  retainedCount: number,
): void {
  items.push(item);
  if (items.length >= 2 * retainedCount) {
    items.splice(0, retainedCount);
  }
}
