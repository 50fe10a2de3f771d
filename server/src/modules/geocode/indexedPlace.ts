import type {LatLon} from '@domain/geometry';

/** A village whose houses are numbered without streets is also indexed as a `street`. */
export type PlaceKind = 'street' | 'company' | 'settlement' | 'postcode';

/** An unknown part is an empty string. */
export interface PostalAddress {
  street: string;
  houseNumber: string;
  postcode: string;
  city: string;
}

/** A row of `places`. The migration describes its columns. */
export interface IndexedPlace extends LatLon, PostalAddress {
  id: number;
  kind: PlaceKind;
  names: string[];
  countryCode: string;
  areaKeys: string[];
  nearbyKeys: string[];
  /** From 0 to 1, for a city. */
  importance: number;
}

export interface StreetPoint extends LatLon {
  placeId: number;
  houseNumber: string;
  houseKey: string;
  houseValue: number | null;
}
