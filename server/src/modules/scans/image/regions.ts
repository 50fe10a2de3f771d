import type {GrayImage} from './grayImage';

export interface Point {
  x: number;
  y: number;
}

export function getPoint({width}: GrayImage, index: number): Point {
  return {x: index % width, y: Math.floor(index / width)};
}

/** Returns the pixel indexes of each connected area of the pixels that `isInside` accepts. */
export function listRegions({data, width}: GrayImage, isInside: (index: number) => boolean): number[][] {
  const isPending = data.map((_value, index) => Number(isInside(index)));
  const neighborOffsets = [-1, 1, -width, width];
  const regions: number[][] = [];
  for (let seedIndex = 0; seedIndex < isPending.length; seedIndex++) {
    if (!isPending[seedIndex]) continue;
    isPending[seedIndex] = 0;
    const region = [seedIndex];
    for (const index of region) {
      for (const offset of neighborOffsets) {
        if (!isPending[index + offset]) continue;
        isPending[index + offset] = 0;
        region.push(index + offset);
      }
    }
    regions.push(region);
  }
  return regions;
}
