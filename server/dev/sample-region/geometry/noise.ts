import {getItem, getLastItem} from '@domain/arrays';
import {createSeededRandom, type Random} from '@domain/random';
import type {Point} from './point';

export type Range = readonly [min: number, max: number];

const OCTAVE_WEIGHT = 0.62;

export function pickNumber(random: Random, [min, max]: Range): number {
  return min + random() * (max - min);
}

/** Runs in constant time, because the last item fills the gap. */
export function removeRandomItem<Item>(random: Random, items: Item[]): Item {
  const index = Math.floor(random() * items.length);
  const item = getItem(items, index);
  items[index] = getLastItem(items);
  items.pop();
  return item;
}

export function shuffleItems<Item>(random: Random, items: readonly Item[]): Item[] {
  return items
    .map(item => ({item, rank: random()}))
    .sort((first, second) => first.rank - second.rank)
    .map(({item}) => item);
}

/** Returns fractal value noise in [0, 1). Each `wavelengthM` gives an independent pattern. */
export function getNoise(point: Point, wavelengthM: number, octaveCount = 2): number {
  let x = point.x / wavelengthM;
  let y = point.y / wavelengthM;
  let sum = 0;
  let totalWeight = 0;
  for (let octave = 0, weight = 1; octave < octaveCount; octave++, weight *= OCTAVE_WEIGHT) {
    sum += weight * interpolateLattice(x, y, Math.round(wavelengthM) + octave);
    totalWeight += weight;
    // Doubles the frequency and rotates the lattice, so that its axes are not visible.
    [x, y] = [1.6 * x - 1.2 * y, 1.2 * x + 1.6 * y];
  }
  return sum / totalWeight;
}

function interpolateLattice(x: number, y: number, seed: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const south = blendValues(hashCell(column, row, seed), hashCell(column + 1, row, seed), x - column);
  const north = blendValues(hashCell(column, row + 1, seed), hashCell(column + 1, row + 1, seed), x - column);
  return blendValues(south, north, y - row);
}

function hashCell(column: number, row: number, seed: number): number {
  return createSeededRandom(
    Math.imul(column, 73_856_093) + Math.imul(row, 19_349_663) + Math.imul(seed, 83_492_791),
  )();
}

function blendValues(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction * fraction * (3 - 2 * fraction);
}
