import {find} from 'geo-tz/all';
import {getItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';

/** Returns the IANA zone at `point`; at sea, an `Etc/GMT` zone. */
export function findTimeZone(point: LatLon): string {
  return getItem(find(point.lat, point.lon), 0);
}
