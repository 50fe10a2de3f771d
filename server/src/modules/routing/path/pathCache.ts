import {LRUCache} from 'lru-cache';
import type {RoadPath} from './roadPath';

/** Search results by request. `path` is null when the search found none. */
type PathResults = LRUCache<string, {path: RoadPath | null}>;

export interface PathCache {
  fromStops: PathResults;
  /** Each refresh adds a path that is rarely used again, and that must not evict the later legs of a route. */
  fromVehicles: PathResults;
  clear(): void;
}

// Holds about 4,000 urban legs. With more in use, each refresh has to search all of its legs again.
const MAX_STOP_PATH_BYTE_COUNT = 512 * 1024 * 1024;
const MAX_VEHICLE_PATH_BYTE_COUNT = 16 * 1024 * 1024;
// Approximate heap sizes.
const BYTES_PER_ENTRY = 2000;
const BYTES_PER_POINT = 90;
const BYTES_PER_EDGE = 300;

function createPathResults(maxByteCount: number): PathResults {
  return new LRUCache({
    maxSize: maxByteCount,
    sizeCalculation: ({path}) =>
      BYTES_PER_ENTRY +
      (path ? path.line.points.length * BYTES_PER_POINT + path.edges.length * BYTES_PER_EDGE : 0),
  });
}

export function createPathCache(): PathCache {
  const fromStops = createPathResults(MAX_STOP_PATH_BYTE_COUNT);
  const fromVehicles = createPathResults(MAX_VEHICLE_PATH_BYTE_COUNT);
  return {
    fromStops,
    fromVehicles,
    clear() {
      fromStops.clear();
      fromVehicles.clear();
    },
  };
}
