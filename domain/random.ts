import {getItem} from './arrays';

/** Returns a number in [0, 1). */
export type Random = () => number;

/** Returns a reproducible generator (Mulberry32). It is not suitable for secrets. */
export function createSeededRandom(seed: number): Random {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function pickRandomItem<Item>(random: Random, items: ArrayLike<Item>): Item {
  return getItem(items, Math.floor(random() * items.length));
}
