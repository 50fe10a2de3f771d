import type {LatLon} from '@domain/geometry';

/** Valhalla's classification. A slip road has the class of the road that it serves. */
export type RoadClass =
  | 'motorway'
  | 'trunk'
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'unclassified'
  | 'residential'
  | 'service_other';

/** A part of a route that lies on one OpenStreetMap way, in the direction of travel. */
export interface RoadSegment {
  /** Distance from the start of the route. */
  offsetM: number;
  lengthM: number;
  start: LatLon;
  end: LatLon;
  /** Expected time of passage, in milliseconds since the epoch. */
  passageTimeMs: number;
  /** ISO 3166-1 alpha-2; null outside every country. */
  country: string | null;
  roadClass: RoadClass;
  isFerry: boolean;
  name: string | null;
  /** The way's original restriction, `toll*`, `ref`, `tunnel*` and `bridge` tags. `toll` is that of this direction. */
  tags: Readonly<Record<string, string>>;
}
