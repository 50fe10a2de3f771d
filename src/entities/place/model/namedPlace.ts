import type {Place} from '@domain/place';
import type {Schemas} from '@/shared/api/types';

export type GeocodeResult = Schemas['GeocodeResult'];

/** A place with the two lines that a list shows for it. */
export interface NamedPlace extends Place {
  name: string;
  detail: string;
}

/** `fallbackName` names a point that is far from any known address. */
export function convertToPlace(result: GeocodeResult, fallbackName: string): NamedPlace {
  const {lat, lon, timeZone, label, name, detail} = result;
  return {lat, lon, timeZone, detail, address: label || fallbackName, name: name || fallbackName};
}
