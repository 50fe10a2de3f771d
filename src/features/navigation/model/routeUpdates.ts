import {getDistanceM, type LatLon} from '@domain/geometry';
import {getLegStartOffsetM} from '@domain/guidance/course';
import {isRestOfRoad, type ActiveLeg} from '@domain/guidance/itinerary';
import {getReliableHeadingDeg} from '@domain/guidance/signal';
import type {GuidanceState, RouteRequestReason} from '@domain/guidance/state';
import {switchCourse} from '@domain/guidance/tracking';
import type {LocationFix} from '@domain/locationFix';
import {getBearingAtOffsetDeg, getPointAtOffset, sliceLine} from '@domain/measuredLine';
import {encodePolyline} from '@domain/polyline';
import type {ItineraryRequest} from './fetchItinerary';
import type {Notice} from './guidanceStore';

export interface RouteRequest {
  reason: RouteRequestReason;
  fix: LocationFix;
}

/** Within this distance of its origin, the vehicle may still be on its way to the start of a new route. */
const MAX_ORIGIN_DISTANCE_M = 100;

/** A refresh starts on the course, so that noise cannot move it to the opposite carriageway. */
export function getRequestOrigin(
  leg: ActiveLeg | null,
  {offsetM}: GuidanceState,
  {reason, fix}: RouteRequest,
): Pick<ItineraryRequest, 'origin' | 'currentLegPolyline'> {
  if (!leg || reason === 'reroute')
    return {
      origin: {lat: fix.lat, lon: fix.lon, headingDeg: getReliableHeadingDeg(fix)},
      currentLegPolyline: undefined,
    };

  const {line, endOffsetM} = leg.course;
  const leadsThroughEarlierStop = offsetM < getLegStartOffsetM(leg.itinerary.directions, leg.legIndex);
  return {
    origin: {...getPointAtOffset(line, offsetM), headingDeg: getBearingAtOffsetDeg(line, offsetM)},
    currentLegPolyline: leadsThroughEarlierStop
      ? undefined
      : encodePolyline(sliceLine(line, offsetM, endOffsetM)),
  };
}

function hasLeftNewLeg(newLeg: ActiveLeg, state: GuidanceState, origin: LatLon): boolean {
  const hasLeftOrigin = state.lastFix !== null && getDistanceM(origin, state.lastFix) > MAX_ORIGIN_DISTANCE_M;
  return hasLeftOrigin && switchCourse(newLeg.course, state, 0).adherence !== 'on_route';
}

/** True when the vehicle has lost GPS, returned to the old route or left the new one since `request`. */
export function isResponseOutdated(newLeg: ActiveLeg, state: GuidanceState, request: RouteRequest): boolean {
  const hasRejoined = request.reason === 'reroute' && state.adherence === 'on_route';
  return state.positionSource !== 'gps' || hasRejoined || hasLeftNewLeg(newLeg, state, request.fix);
}

/** Explains a refresh that replaces the geometry. */
export function getRefreshNotice(
  leg: ActiveLeg,
  newLeg: ActiveLeg,
  timeSavedMin: number | null,
): Notice | null {
  if (isRestOfRoad(leg.course, newLeg.course)) return null;
  return timeSavedMin !== null && timeSavedMin >= 1
    ? {type: 'time_saved', timeSavedMin: Math.round(timeSavedMin)}
    : {type: 'road_changed'};
}
