import {createStore, type StoreApi} from 'zustand';
import type {BanPrompt} from '@domain/guidance/banPrompts';
import type {BreakPrompt} from '@domain/guidance/driverHours';
import type {Forecast} from '@domain/guidance/etas';
import type {ActiveLeg} from '@domain/guidance/itinerary';
import {INITIAL_GUIDANCE_STATE, type GuidanceState, type Prompt} from '@domain/guidance/state';
import type {DriverHours} from '@domain/schedule';

/** A change of the route that is both shown and spoken. */
export type Notice =
  {type: 'time_saved'; timeSavedMin: number} | {type: 'road_changed' | 'stops_changed' | 'profile_changed'};

export type Announcement = Prompt | BanPrompt | BreakPrompt | Notice | {type: 'refused'};

export interface RoutingFailure {
  error: unknown;
  /** Set when the server names a stop that it cannot reach. */
  stopName: string | null;
  /** The server knows no legal road from the vehicle to the next stop. */
  isRefusal: boolean;
}

/** Everything that the Navigation screen shows of a running guidance. */
export interface GuidanceSnapshot {
  /** Null while no legal geometry exists for the next stop and the present vehicle and load. */
  leg: ActiveLeg | null;
  state: GuidanceState;
  nowMs: number;
  hours: DriverHours | null;
  forecast: Forecast | null;
  failure: RoutingFailure | null;
  notice: Notice | null;
}

export type GuidanceStore = StoreApi<GuidanceSnapshot>;

export function createGuidanceStore(): GuidanceStore {
  return createStore<GuidanceSnapshot>(() => ({
    leg: null,
    state: INITIAL_GUIDANCE_STATE,
    nowMs: 0,
    hours: null,
    forecast: null,
    failure: null,
    notice: null,
  }));
}
