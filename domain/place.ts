import type {LatLon} from './geometry';

export const MAX_ADDRESS_LENGTH = 300;

/** A geocoded location. */
export interface Place extends LatLon {
  address: string;
  /** IANA name. Windows and ETAs at this location are entered and shown in this zone. */
  timeZone: string;
}
