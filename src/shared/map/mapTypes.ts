import type {LatLon} from '@domain/geometry';
import type {StopKind} from '@domain/stop';

/** A section of a route in another colour: traffic, a leg without load, or the legs after the next stop. */
export interface LineSpan {
  kind: 'slow' | 'jam' | 'empty' | 'later';
  startOffsetM: number;
  endOffsetM: number;
}

export interface MapLine {
  id: string;
  kind: 'route' | 'alternative';
  polyline: string;
  spans?: LineSpan[];
  /** Placed where the line is farthest from the other lines. */
  label?: string;
}

export type LabelTone = 'neutral' | 'brand' | 'success';

export type MapMarker = LatLon & {id: string} & (
    | {kind: 'stop'; stopKind: StopKind; number: number; isDone?: boolean}
    | {kind: 'label'; text: string; tone?: LabelTone}
    | {kind: 'start' | 'pin'}
  );

export type MapCamera =
  /** Frames the lines, the markers and the vehicle. */
  | {mode: 'fit'}
  | {mode: 'center'; center: LatLon; zoom?: number}
  /** Heading-up and pitched, behind the vehicle. */
  | {mode: 'follow'}
  /** Leaves the camera where it is. */
  | {mode: 'free'};

/** The edges of the map that other views cover, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapVehicle extends LatLon {
  headingDeg: number;
  speedMps: number;
  /** The position comes from dead reckoning. */
  isEstimate: boolean;
  /** Offset along the route line; null when the vehicle is off the route. */
  offsetM: number | null;
  /** Offset of the maneuver that gets the turn arrow. */
  turnOffsetM: number | null;
}
