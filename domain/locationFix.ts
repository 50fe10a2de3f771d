import type {LatLon} from './geometry';

export interface LocationFix extends LatLon {
  accuracyM: number;
  speedMps: number | null;
  /** Direction of travel, clockwise from north. */
  headingDeg: number | null;
  timestampMs: number;
}
