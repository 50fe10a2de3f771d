import type {LimitKind} from '@domain/directions';
import {isTunnelProhibited, type HazmatProfile, type TunnelCategory} from '@domain/hazmat';
import type {VehicleProfile} from '@domain/vehicle';
import type {TimeRule} from './timePeriod';

/** Relative to the order of a way's nodes. */
export const DIRECTIONS = ['forward', 'backward'] as const;
export type Direction = (typeof DIRECTIONS)[number];

// Directive 96/53/EC: a longer vehicle is articulated or has a trailer.
export const MAX_RIGID_LENGTH_M = 12;

/** Rules that address trucks do not bind `light` vehicles, which are cars and vans. */
export type VehicleClass = 'light' | 'truck';

export interface Limit {
  kind: LimitKind | 'axle_count';
  /** Metres, tonnes or axles. A vehicle exactly at the limit may pass. */
  limit: number;
}

/** The vehicles or loads that a restriction keeps out. `access` is every vehicle of the class. */
export type RestrictionSubject =
  Limit | {kind: 'access' | 'hazmat' | 'water'} | {kind: 'tunnel'; category: TunnelCategory};

export type Restriction = RestrictionSubject & {
  /** Whether a vehicle may enter to reach or leave a stop. */
  isDestinationExempt: boolean;
  /** Null when the restriction applies at all times. */
  period: TimeRule[] | null;
};

export const VEHICLE_PROPERTY_BY_LIMIT_KIND = {
  height: 'heightM',
  width: 'widthM',
  length: 'lengthM',
  weight: 'grossWeightT',
  axle_load: 'axleLoadT',
  axle_count: 'axleCount',
} as const satisfies Record<Limit['kind'], keyof VehicleProfile>;

export function getVehicleClass({type}: VehicleProfile): VehicleClass {
  return type === 'truck' ? 'truck' : 'light';
}

export function appliesToVehicle(
  subject: RestrictionSubject,
  vehicle: VehicleProfile,
  hazmat: HazmatProfile,
): boolean {
  switch (subject.kind) {
    case 'access':
      return true;
    case 'hazmat':
      return hazmat.hasHazmat;
    case 'water':
      return hazmat.avoidWaterZones;
    case 'tunnel':
      return isTunnelProhibited(subject.category, hazmat.tunnelCode);
    default:
      return vehicle[VEHICLE_PROPERTY_BY_LIMIT_KIND[subject.kind]] > subject.limit;
  }
}
