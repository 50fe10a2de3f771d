import type {LatLon} from '@domain/geometry';
import type {Database} from '../../db/database';
import {findActiveRegion} from '../../region/repository';
import {findPointText} from './findPointText';
import {findTimeZone} from './findTimeZone';
import type {GeocodeResult} from './schemas';
import {searchIndex} from './searchIndex';
import {parseCoordinates} from './text/parseCoordinates';

export interface Geocoder {
  /** Returns the best results first. Among equal matches, those near `origin` rank first. */
  searchAddresses(text: string, origin: LatLon | null): Promise<GeocodeResult[]>;
  describePoint(point: LatLon): Promise<GeocodeResult>;
}

const EMPTY_TEXT = {label: '', name: '', detail: ''};

/** Searches the address index of the active region. */
export function createGeocoder(db: Database): Geocoder {
  async function describePoint(point: LatLon): Promise<GeocodeResult> {
    const region = await findActiveRegion(db);
    const text = region ? await findPointText(db, region.version, point) : null;
    return {
      ...(text ?? EMPTY_TEXT),
      ...point,
      timeZone: findTimeZone(point),
      precision: 'coordinates',
      isExactMatch: true,
    };
  }

  async function searchAddresses(text: string, origin: LatLon | null): Promise<GeocodeResult[]> {
    const point = parseCoordinates(text);
    if (point) return [await describePoint(point)];
    const region = await findActiveRegion(db);
    return region ? searchIndex(db, region.version, text, origin) : [];
  }

  return {searchAddresses, describePoint};
}
