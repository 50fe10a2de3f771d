import type {LatLon} from '@domain/geometry';
import type {Database} from '../../db/database';
import {findTimeZone} from './findTimeZone';
import {parseCoordinates} from './parseCoordinates';
import type {GeocodeResult} from './schemas';

export interface Geocoder {
  /** Returns the best results first. Among equal matches, those near `origin` rank first. */
  searchAddresses(text: string, origin: LatLon | null): Promise<GeocodeResult[]>;
  describePoint(point: LatLon): Promise<GeocodeResult>;
}

export function createGeocoder(_db: Database): Geocoder {
  const describePoint = (point: LatLon): Promise<GeocodeResult> =>
    Promise.resolve({
      ...point,
      label: '',
      name: '',
      detail: '',
      timeZone: findTimeZone(point),
      precision: 'coordinates',
      isExactMatch: true,
    });
  return {
    describePoint,
    async searchAddresses(text) {
      const point = parseCoordinates(text);
      return point ? [await describePoint(point)] : [];
    },
  };
}
