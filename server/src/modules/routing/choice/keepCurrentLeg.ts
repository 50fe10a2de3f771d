import {getItem, getLastItem} from '@domain/arrays';
import type {Directions, RoutePreference} from '@domain/directions';
import {getDistanceM, type LatLon} from '@domain/geometry';
import {decodePolyline, encodePolyline} from '@domain/polyline';
import {createDirections} from '../directions/createDirections';
import {createCosting} from '../engine/valhallaRequest';
import {createRouteLeg, type RouteLeg} from '../leg/routeLeg';
import {createLegClock, type Itinerary} from '../leg/timeline';
import {searchPath} from '../path/searchPath';
import {planLegs} from '../planLegs';
import type {RoutingContext} from '../routingContext';
import {getScore, type Candidate} from './candidate';

const ENDPOINT_TOLERANCE_M = 100;
const MIN_TIME_SAVED_MIN = 2;
const MIN_TIME_SAVED_RATIO = 0.05;
const MIN_COST_SAVED_EUR = 2;

function connectsSameStops(points: LatLon[], {stops}: Itinerary, newLeg: RouteLeg): boolean {
  const destination = getItem(stops, 1);
  const shortfallM = getDistanceM(getLastItem(newLeg.line.points), destination);
  return (
    getDistanceM(getItem(points, 0), getItem(stops, 0)) <= ENDPOINT_TOLERANCE_M &&
    getDistanceM(getLastItem(points), destination) <= shortfallM + ENDPOINT_TOLERANCE_M
  );
}

function followsSameRoad(points: LatLon[], {line}: RouteLeg): boolean {
  return encodePolyline(points.slice(1, -1)) === encodePolyline(line.points.slice(1, -1));
}

function isDrivable(leg: RouteLeg, newLeg: RouteLeg): boolean {
  return (
    leg.prohibitedEdges.length === 0 &&
    leg.transitRuns.length <= newLeg.transitRuns.length &&
    leg.edges.every(edge => edge.isTraversable) &&
    !leg.traffic.isBlocked
  );
}

/** Returns `best` with `polyline` as its first leg, or null when that road is unknown, illegal or closed. */
export async function planWithCurrentLeg(
  context: RoutingContext,
  itinerary: Itinerary,
  polyline: string,
  best: Candidate,
): Promise<Directions | null> {
  const newLeg = getItem(best.legs, 0);
  const points = decodePolyline(polyline).filter(
    (point, index, allPoints) => index === 0 || getDistanceM(point, getItem(allPoints, index - 1)) > 0,
  );
  // Valhalla cannot trace the single segment that remains just before the stop.
  if (points.length <= 2 || !connectsSameStops(points, itinerary, newLeg)) return null;
  if (followsSameRoad(points, newLeg)) return best.directions;

  const request = {
    encoded_polyline: encodePolyline(points),
    shape_match: 'edge_walk',
    ...createCosting(context.vehicle, context.hazmat),
  };
  const path = await searchPath(context, 'trace_route', request, 'fromVehicles');
  const firstLeg = path && createRouteLeg(context, path, createLegClock(itinerary, []));
  if (!firstLeg || !isDrivable(firstLeg, newLeg)) return null;

  const result = await planLegs(context, itinerary, {preferences: best.preferences, firstLeg});
  return 'legs' in result ? createDirections(context, itinerary.stops, result.legs) : null;
}

/** A driver is sent another way only for a noticeable gain, and never to a dearer route than the one chosen. */
export function isClearlyBetter(
  candidate: Directions,
  current: Directions,
  preference: RoutePreference,
  fuelCostPerKm: number,
): boolean {
  const minTimeSavedMin = Math.max(
    MIN_TIME_SAVED_MIN,
    getItem(current.legs, 0).durationMin * MIN_TIME_SAVED_RATIO,
  );
  const isFaster = current.durationMin - candidate.durationMin >= minTimeSavedMin;
  if (preference === 'fastest') return isFaster;

  const costSaved =
    getScore(current, preference, fuelCostPerKm) - getScore(candidate, preference, fuelCostPerKm);
  return costSaved >= MIN_COST_SAVED_EUR || (isFaster && costSaved >= 0);
}
