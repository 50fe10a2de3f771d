import {getLastItem} from '@domain/arrays';

/** Equivalent to `Map.groupBy`, which Node 20 lacks. */
export function groupItems<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Splits `items` between each pair of neighbours for which `isSameRun` is false. */
export function splitIntoRuns<Item>(
  items: readonly Item[],
  isSameRun: (previous: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && isSameRun(getLastItem(run), item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
