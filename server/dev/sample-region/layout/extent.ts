import {borders, iso1A2Code} from '@rapideditor/country-coder';
import {getItem} from '@domain/arrays';
import {getMetersPerLonDegree, METERS_PER_DEGREE, type LatLon} from '@domain/geometry';
import type {Point} from '../geometry/point';
import type {Box} from '../geometry/spatialIndex';

export type Country = 'DE' | 'AT';

export const EXTENT: Box = {minX: -30_000, minY: -20_000, maxX: 30_000, maxY: 20_000};
export const TIME_ZONES: Record<Country, string> = {DE: 'Europe/Berlin', AT: 'Europe/Vienna'};

const ORIGIN: LatLon = {lat: 48.25, lon: 12.95};
const METERS_PER_LON_DEGREE = getMetersPerLonDegree(ORIGIN.lat);

/** Returns the metres from `point` to the nearest side of `EXTENT`, negative outside. */
export function getExtentDepth({x, y}: Point): number {
  return Math.min(EXTENT.maxX - Math.abs(x), EXTENT.maxY - Math.abs(y));
}

/** Rounds to six decimals, about 0.1 m. */
export function convertToLatLon({x, y}: Point): LatLon {
  return {
    lat: Math.round((ORIGIN.lat + y / METERS_PER_DEGREE) * 1e6) / 1e6,
    lon: Math.round((ORIGIN.lon + x / METERS_PER_LON_DEGREE) * 1e6) / 1e6,
  };
}

export function getCountry(point: Point): Country {
  const {lat, lon} = convertToLatLon(point);
  return iso1A2Code([lon, lat]) === 'AT' ? 'AT' : 'DE';
}

/** Returns the vertices of Austria's border up to `marginM` outside `EXTENT`, from south-west to north-east. */
export function getBorderPoints(marginM: number): Point[] {
  const geometry = borders.features.find(({properties}) => properties.iso1A2 === 'AT')?.geometry;
  if (geometry?.type !== 'MultiPolygon') throw new Error('country-coder has no MultiPolygon for iso1A2 AT');
  return geometry.coordinates
    .flat(2)
    .map(position => ({
      x: (getItem(position, 0) - ORIGIN.lon) * METERS_PER_LON_DEGREE,
      y: (getItem(position, 1) - ORIGIN.lat) * METERS_PER_DEGREE,
    }))
    .filter(point => getExtentDepth(point) > -marginM)
    .reverse();
}
