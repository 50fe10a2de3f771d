// The result of `POST /route`. Each `offsetM` is a distance along `Directions.polyline` from its first point,
// as `measureLine` computes it.
import type {TunnelCategory} from './hazmat';
import type {Instant} from './time';
import type {TollItem} from './toll';

/** The start and the stops of one request. */
export const MAX_ROUTE_POINT_COUNT = 202;

export const ROUTE_PREFERENCES = ['fastest', 'cheapest', 'lowest_toll'] as const;
export type RoutePreference = (typeof ROUTE_PREFERENCES)[number];

// prettier-ignore
export const MANEUVER_TYPES = [
  'depart', 'arrive', 'straight',
  'slight_left', 'left', 'sharp_left', 'u_turn_left',
  'slight_right', 'right', 'sharp_right', 'u_turn_right',
  'keep_left', 'keep_right', 'ramp_left', 'ramp_right', 'exit_left', 'exit_right', 'merge',
  'roundabout', 'roundabout_exit', 'ferry', 'ferry_exit',
] as const;
export type ManeuverType = (typeof MANEUVER_TYPES)[number];

// prettier-ignore
export const LANE_DIRECTIONS = [
  'u_turn', 'sharp_left', 'left', 'slight_left', 'straight', 'slight_right', 'right', 'sharp_right',
] as const;
export type LaneDirection = (typeof LANE_DIRECTIONS)[number];

export interface Lane {
  directions: LaneDirection[];
  /** The direction that follows the route, or null when the lane leaves it. */
  activeDirection: LaneDirection | null;
}

export interface Maneuver {
  type: ManeuverType;
  offsetM: number;
  /** Name and numbers of the road after the maneuver; for a roundabout, after its exit. */
  roadName: string | null;
  roadRefs: string[];
  exitNumber: string | null;
  /** Destinations on the direction sign. */
  signDestinations: string[];
  roundaboutExit: number | null;
  /** Traffic keeps to the left here, so a roundabout runs clockwise. */
  isLeftHandTraffic: boolean;
  /** Change of bearing, positive to the right; for a roundabout, from its entry road to its exit road. */
  turnAngleDeg: number;
  /** From left to right; empty when unmapped. */
  lanes: Lane[];
}

export interface Leg {
  distanceKm: number;
  /** Driving time, including `trafficDelayMin`. */
  durationMin: number;
  trafficDelayMin: number;
  endOffsetM: number;
  /** Straight-line distance from the end of the leg to the requested stop. */
  shortfallM: number;
  maneuvers: Maneuver[];
}

export const LIMIT_KINDS = ['height', 'width', 'length', 'weight', 'axle_load'] as const;
export type LimitKind = (typeof LIMIT_KINDS)[number];

export const TRAFFIC_CAUSES = ['jam', 'roadworks', 'accident', 'obstruction', 'closure'] as const;
export type TrafficCause = (typeof TRAFFIC_CAUSES)[number];

export type Hazard = {offsetM: number; lengthM: number} & (
  | {type: 'clearance'; limitKind: LimitKind; /** Metres or tonnes. */ limit: number}
  | {type: 'tunnel'; name: string | null; category: TunnelCategory | null}
  | {type: 'toll_start' | 'border'; /** ISO 3166-1 alpha-2. */ country: string}
  | {type: 'traffic'; cause: TrafficCause; delayMin: number}
  /** Closed to the vehicle at certain times, but not at the planned time of passage. */
  | {type: 'time_ban'}
  | {type: 'water_zone' | 'ferry' | 'u_turn' | 'access_only'}
);

/** Applies from `offsetM` to the next entry. `limitKmh` is null when there is no limit or it is unknown. */
export interface SpeedLimit {
  offsetM: number;
  limitKmh: number | null;
}

export const DRIVING_BAN_REASONS = ['weekend', 'public_holiday', 'night'] as const;

/** A national truck ban that is in force while the route is in `country`. */
export interface DrivingBan {
  country: string;
  reason: (typeof DRIVING_BAN_REASONS)[number];
  startsAt: Instant;
  endsAt: Instant;
  timeZone: string;
}

/** One period in which a section of the route is closed to the vehicle. */
export interface TimedBan extends Pick<DrivingBan, 'startsAt' | 'endsAt' | 'timeZone'> {
  offsetM: number;
  lengthM: number;
  /** Null for a ban that is signposted on the road. */
  nationalRule: Pick<DrivingBan, 'country' | 'reason'> | null;
}

export interface Directions {
  /** Encoded with precision 6. */
  polyline: string;
  /** Straight-line distance from the requested start to the first point. The way there is not verified. */
  startGapM: number;
  distanceKm: number;
  /** Driving time without stops and breaks. */
  durationMin: number;
  /** Sum of the known amounts of `tolls`, in EUR. */
  tollCost: number;
  tolls: TollItem[];
  /** Sorted by `offsetM`. */
  hazards: Hazard[];
  speedLimits: SpeedLimit[];
  drivingBans: DrivingBan[];
  /** The periods around the planned passage, with which the phone checks another time. Omitted when none exists. */
  timedBans?: TimedBan[];
  hasLiveTraffic: boolean;
  legs: Leg[];
}
