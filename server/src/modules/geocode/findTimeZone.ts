import {find} from 'geo-tz/all';
import {getItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';

/** Returns the IANA zone at `point`; at sea, an `Etc/GMT` zone. */
export function findTimeZone(point: LatLon): string {
  const timeZone = getItem(find(point.lat, point.lon), 0);
  // Hermes uses the phone's zone database, and throws for Europe/Kyiv if that predates the 2022 renaming.
  return timeZone === 'Europe/Kyiv' ? 'Europe/Kiev' : timeZone;
}
