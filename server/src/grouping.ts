export function addToGroup<Item, Key>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Equivalent to `Map.groupBy`, which Node 20 lacks. */
export function groupItems<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addToGroup(groups, getKey(item), item);
  return groups;
}

/** Splits `items` between each pair of neighbours for which `isSameRun` is false. */
export function splitIntoRuns<Item>(
  items: readonly Item[],
  isSameRun: (previous: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  let run: Item[] = [];
  let previous: Item | undefined;
  for (const item of items) {
    if (previous === undefined || !isSameRun(previous, item)) {
      run = [];
      runs.push(run);
    }
    run.push(item);
    previous = item;
  }
  return runs;
}
