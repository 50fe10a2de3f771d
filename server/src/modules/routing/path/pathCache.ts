import {LRUCache} from 'lru-cache';
import type {RoadPath} from './roadPath';

/** Search results by request. `path` is null when the search found none. */
export type PathCache = LRUCache<string, {path: RoadPath | null}>;

const MAX_BYTE_COUNT = 256 * 1024 * 1024;
// Approximate heap sizes.
const BYTES_PER_ENTRY = 2000;
const BYTES_PER_POINT = 90;
const BYTES_PER_EDGE = 600;

export function createPathCache(): PathCache {
  return new LRUCache({
    maxSize: MAX_BYTE_COUNT,
    sizeCalculation: ({path}) =>
      BYTES_PER_ENTRY +
      (path ? path.line.points.length * BYTES_PER_POINT + path.edges.length * BYTES_PER_EDGE : 0),
  });
}
