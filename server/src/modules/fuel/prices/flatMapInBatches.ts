import {setImmediate} from 'node:timers/promises';
import {splitIntoBatches} from '@domain/arrays';

const BATCH_ITEM_COUNT = 500;

/** Like `flatMap`, but returns to the event loop between batches. */
export async function flatMapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result | Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items, BATCH_ITEM_COUNT)) {
    await setImmediate();
    results.push(...batch.flatMap(mapItem));
  }
  return results;
}
