import type {Hazard, Maneuver} from '../directions';
import type {LatLon} from '../geometry';
import type {LocationFix} from '../locationFix';
import {INITIAL_MOTION_STATE, type MotionSample, type MotionState} from './motion';

/** `searching` precedes the first usable fix. `lost` means that no estimate is possible either. */
export type PositionSource = 'searching' | 'gps' | 'estimate' | 'lost';

/** `joining` lasts until the first fix on a new course. */
export type RouteAdherence = 'joining' | 'on_route' | 'off_route';

export type RouteRequestReason = 'refresh' | 'reroute';

export interface GuidanceState {
  positionSource: PositionSource;
  adherence: RouteAdherence;
  /** The filtered or estimated position on the course at `timestampMs`. */
  offsetM: number;
  timestampMs: number;
  speedMps: number;
  /** The last usable fix. Its speed is derived when the receiver reports none. */
  lastFix: (LocationFix & {speedMps: number}) | null;
  lastMatch: {offsetM: number; fix: LocationFix} | null;
  /** Fixes away from the course since `lastMatch`. */
  missCount: number;
  estimatedDistanceM: number;
  motion: MotionState;
  isArrivalOffered: boolean;
  lastRequest: {reason: RouteRequestReason; position: LatLon; timestampMs: number} | null;
  lastManeuverPrompt: {offsetM: number; stageIndex: number} | null;
  /** Hazards up to this offset have been announced. */
  hazardPromptOffsetM: number;
  /** The driver has been warned of the way to the route, and has not reached the route since. */
  isGapAnnounced: boolean;
}

/** Fixes and ticks share one clock. Motion samples may use another. */
export type GuidanceEvent =
  | {type: 'fix'; fix: LocationFix}
  | {type: 'motion'; sample: MotionSample}
  | {type: 'tick'; timestampMs: number};

export type Prompt =
  | {
      type: 'maneuver';
      maneuver: Maneuver;
      /** Null when the maneuver is imminent. */
      distanceM: number | null;
      /** Set when it follows too closely for a prompt of its own. */
      followingManeuver: Maneuver | null;
    }
  | {type: 'hazard'; hazard: Hazard; distanceM: number}
  | {type: 'off_route' | 'route_gap' | 'gps_lost' | 'arrival'};

export type GuidanceEffect = Prompt | {type: 'request_route'; reason: RouteRequestReason; fix: LocationFix};

export interface GuidanceUpdate {
  state: GuidanceState;
  effects: GuidanceEffect[];
}

export const INITIAL_GUIDANCE_STATE: GuidanceState = {
  positionSource: 'searching',
  adherence: 'joining',
  offsetM: 0,
  timestampMs: 0,
  speedMps: 0,
  lastFix: null,
  lastMatch: null,
  missCount: 0,
  estimatedDistanceM: 0,
  motion: INITIAL_MOTION_STATE,
  isArrivalOffered: false,
  lastRequest: null,
  lastManeuverPrompt: null,
  hazardPromptOffsetM: 0,
  isGapAnnounced: false,
};
