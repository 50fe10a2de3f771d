import {getItem} from '@domain/arrays';
import type {RegionStation} from '../repository';
import {findNearest, type Corridor, type LineProjection} from './corridor';
import type {RemainingLeg} from './remainingLegs';

export interface SearchedLeg extends RemainingLeg {
  corridor: Corridor;
  /** Distance from the vehicle to the start of the leg. */
  startOffsetM: number;
}

/** A possible stop at `station` during `leg`. */
export interface Visit extends LineProjection {
  station: RegionStation;
  leg: SearchedLeg;
}

// These counts bound the routing work, whatever the length of the route.
const CHEAPEST_STATION_COUNT = 12;
const MAX_STATION_COUNT = 20;
// A detour is driven out and back, on slower roads than the route.
const LATERAL_DISTANCE_WEIGHT = 5;

/** Sorts a missing price last. */
export function comparePrices(first: RegionStation, second: RegionStation): number {
  return (first.price ?? Number.MAX_VALUE) - (second.price ?? Number.MAX_VALUE);
}

/** A tour can pass a station several times. Returns the first pass and, if it is another, the nearest. */
function listStationVisits(station: RegionStation, legs: readonly SearchedLeg[]): Visit[] {
  const visits = legs.flatMap(leg => {
    const projection = leg.corridor.projectPoint(station);
    return projection ? {...projection, station, leg} : [];
  });
  const nearestVisit = findNearest(visits);
  return visits.filter((visit, index) => index === 0 || visit === nearestVisit);
}

function getWeightedDistanceM({leg, offsetM, distanceM}: Visit): number {
  return leg.startOffsetM + offsetM + LATERAL_DISTANCE_WEIGHT * distanceM;
}

/** Returns the visits to the cheapest stations in the corridor, and to those that come next. */
export function selectVisits(stations: readonly RegionStation[], legs: readonly SearchedLeg[]): Visit[] {
  const nextCandidates = stations
    .map(station => ({station, visits: listStationVisits(station, legs)}))
    .filter(({visits}) => visits.length > 0)
    .map(candidate => ({...candidate, distanceM: getWeightedDistanceM(getItem(candidate.visits, 0))}))
    .sort((first, second) => first.distanceM - second.distanceM);
  const cheapestCandidates = nextCandidates
    .filter(({station}) => station.price !== null)
    .sort((first, second) => comparePrices(first.station, second.station))
    .slice(0, CHEAPEST_STATION_COUNT);

  return [...new Set([...cheapestCandidates, ...nextCandidates])]
    .slice(0, MAX_STATION_COUNT)
    .flatMap(({visits}) => visits);
}
