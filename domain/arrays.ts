/** Returns `items[index]` where the caller guarantees that the index exists. */
export function getItem<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index must be in [0, ${items.length}), got ${index}`);
  return item;
}

export function getLastItem<Item>(items: ArrayLike<Item>): Item {
  return getItem(items, items.length - 1);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the integers from `min` to `max`, inclusive. */
export function createIntegerRange({min, max}: {min: number; max: number}): number[] {
  return Array.from({length: max - min + 1}, (_value, index) => min + index);
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / batchSize)}, (_value, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
