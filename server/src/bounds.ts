import Flatbush from 'flatbush';
import {getItem} from '@domain/arrays';
import {getMetersPerLonDegree, METERS_PER_DEGREE, type LatLon} from '@domain/geometry';

export type Bounds = [west: number, south: number, east: number, north: number];

export interface BoundsIndex<Item> {
  findIntersecting(bounds: Bounds): Item[];
}

// About a metre, so that rounding cannot separate the bounds of two lines on the same meridian or parallel.
const PADDING_DEG = 0.00001;

export function getBounds(points: readonly LatLon[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const {lat, lon} of points) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west - PADDING_DEG, south - PADDING_DEG, east + PADDING_DEG, north + PADDING_DEG];
}

export function getBoundsAround(points: readonly LatLon[], radiusM: number): Bounds {
  const [west, south, east, north] = getBounds(points);
  const latMargin = radiusM / METERS_PER_DEGREE;
  const lonMargin = radiusM / getMetersPerLonDegree(Math.max(-south, north) + latMargin);
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

export function createBoundsIndex<Item extends {bounds: Bounds}>(items: readonly Item[]): BoundsIndex<Item> {
  // Flatbush rejects an item count of 0.
  if (items.length === 0) return {findIntersecting: () => []};
  const tree = new Flatbush(items.length);
  for (const {bounds} of items) tree.add(...bounds);
  tree.finish();
  return {findIntersecting: bounds => tree.search(...bounds).map(index => getItem(items, index))};
}
