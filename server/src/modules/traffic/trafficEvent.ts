import type {TrafficCause} from '@domain/directions';
import type {Bounds} from '../../bounds';
import type {Validity} from './validity';
import type {VehicleFilter} from './vehicleFilter';

export type TrafficEffect =
  | {type: 'closure'}
  | {type: 'delay'; delayS: number}
  | {type: 'speed_limit'; speedKmh: number}
  | {type: 'slowdown'; /** Fraction of the free-flow speed. */ speedRatio: number};

/** What an event does, when and to which vehicles. */
export interface TrafficImpact {
  cause: TrafficCause;
  effect: TrafficEffect;
  validity: Validity;
  /** The event applies to a vehicle that matches any filter, and to every vehicle when there is none. */
  vehicleFilters: VehicleFilter[];
}

/** A continuous part of the road graph, in the affected direction of travel. */
export interface RoadSection {
  polyline: string;
  bounds: Bounds;
  lengthM: number;
  /** Free-flow speed of a car. */
  roadSpeedKmh: number;
  /** This section's fraction of the event's length in this direction. */
  lengthFraction: number;
  /** The section, or the edge that contains it: Valhalla ignores a cost factor whose shape reaches no node. */
  costShape: {polyline: string; lengthM: number};
}

export interface TrafficEvent {
  impact: TrafficImpact;
  sections: RoadSection[];
}

export type AffectedSection = TrafficImpact & RoadSection;
