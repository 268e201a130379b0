import {assertNotAborted} from '../helpers/assertNotAborted';

/** Reading this many records takes about 20 ms without a JIT. */
const CHUNK_RECORD_COUNT = 250;

interface ChunkOptions<Item, Result> {
  /** Returns how many records `mapItem` handled for this item. */
  countRecords(item: Item, result: Result): number;
  signal: AbortSignal | undefined;
}

/** Like Array.map, but yields the JS thread to touches and level samples. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  {countRecords, signal}: ChunkOptions<Item, Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let recordCount = 0;
  for (const item of items) {
    const result = mapItem(item);
    results.push(result);
    recordCount += countRecords(item, result);
    if (recordCount >= CHUNK_RECORD_COUNT) {
      recordCount = 0;
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      assertNotAborted(signal);
    }
  }
  return results;
}
