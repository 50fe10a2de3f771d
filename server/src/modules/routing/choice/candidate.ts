import {sumBy} from '@domain/arrays';
import {roundToCents} from '@domain/cost';
import type {Directions, RoutePreference} from '@domain/directions';
import type {VehicleProfile} from '@domain/vehicle';
import type {LegPreferences} from '../leg/legRequest';
import type {RouteLeg} from '../leg/routeLeg';

/** One complete, verified route through the stops. */
export interface Candidate {
  legs: RouteLeg[];
  /** What the legs were planned with, by leg index. */
  preferences: readonly LegPreferences[];
  directions: Directions;
}

// For ranking only: an unknown toll is not free. The rate is above that of any known scheme.
const UNKNOWN_TOLL_EUR_PER_KM = 2;
// Prevents a long detour that saves a few cents.
const MIN_SAVING_EUR_PER_MIN = 0.02;

/** In EUR: about 0.13 for a car and 0.54 for a 40 t truck. */
export function estimateFuelCostPerKm({grossWeightT}: VehicleProfile): number {
  return 0.085 * Math.sqrt(grossWeightT);
}

function getComparableToll({tollCost, tolls}: Directions): number {
  return (
    tollCost + sumBy(tolls, toll => (toll.amount === null ? toll.distanceKm * UNKNOWN_TOLL_EUR_PER_KM : 0))
  );
}

/** Returns what `preference` minimizes: minutes or EUR. */
export function getScore(directions: Directions, preference: RoutePreference, fuelCostPerKm: number): number {
  if (preference === 'fastest') return directions.durationMin;
  const fuelCost = preference === 'cheapest' ? directions.distanceKm * fuelCostPerKm : 0;
  return roundToCents(fuelCost + getComparableToll(directions));
}

export function selectCandidate(
  candidates: readonly Candidate[],
  preference: RoutePreference,
  fuelCostPerKm: number,
): Candidate {
  const getRank = ({directions}: Candidate) =>
    getScore(directions, preference, fuelCostPerKm) + directions.durationMin * MIN_SAVING_EUR_PER_MIN;
  return candidates.reduce((best, candidate) => (getRank(candidate) < getRank(best) ? candidate : best));
}
