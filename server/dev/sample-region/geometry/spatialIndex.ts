import type {Point} from './point';

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

const MAX_ROW_COUNT = 10_000;

export function getBox(points: readonly Point[], marginM = 0): Box {
  const box = {minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity};
  for (const {x, y} of points) {
    box.minX = Math.min(box.minX, x - marginM);
    box.minY = Math.min(box.minY, y - marginM);
    box.maxX = Math.max(box.maxX, x + marginM);
    box.maxY = Math.max(box.maxY, y + marginM);
  }
  return box;
}

/** A uniform grid of bounding boxes that, unlike Flatbush, accepts insertions between searches. */
export class SpatialIndex<Item> {
  private readonly cells = new Map<number, {item: Item; box: Box}[]>();

  constructor(private readonly cellSizeM: number) {}

  insertItem(item: Item, box: Box): void {
    for (const key of this.getCellKeys(box)) {
      const entries = this.cells.get(key) ?? [];
      entries.push({item, box});
      this.cells.set(key, entries);
    }
  }

  findItems(searchBox: Box): Item[] {
    const {minX, minY, maxX, maxY} = searchBox;
    const items: Item[] = [];
    for (const key of this.getCellKeys(searchBox)) {
      for (const {item, box} of this.cells.get(key) ?? []) {
        const isOverlapping = box.minX <= maxX && box.maxX >= minX && box.minY <= maxY && box.maxY >= minY;
        if (isOverlapping && !items.includes(item)) items.push(item);
      }
    }
    return items;
  }

  private getCellKeys({minX, minY, maxX, maxY}: Box): number[] {
    const keys = [];
    for (let column = Math.floor(minX / this.cellSizeM); column * this.cellSizeM <= maxX; column++) {
      for (let row = Math.floor(minY / this.cellSizeM); row * this.cellSizeM <= maxY; row++) {
        keys.push(column * MAX_ROW_COUNT + row);
      }
    }
    return keys;
  }
}
