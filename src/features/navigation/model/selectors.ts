// Each selector returns primitives or stable references, rounded as they are displayed, so that a fix renders only
// the components whose text changes.
import type {BanConflict} from '@domain/banConflicts';
import {findHazardsAhead, findNextManeuverIndex, findSpeedLimitKmh} from '@domain/guidance/course';
import {findFollowingManeuver} from '@domain/guidance/prompts';
import {getDistanceToCourseM} from '@domain/guidance/snapping';
import {getBearingAtOffsetDeg, getPointAtOffset} from '@domain/measuredLine';
import {getNextBreak} from '@domain/schedule';
import type {MapVehicle} from '@/shared/map/mapTypes';
import type {GuidanceSnapshot} from './guidanceStore';

export type GuidanceStatus = 'searching' | 'lost' | 'routing' | 'refused' | 'joining' | 'guiding';

const KMH_PER_MPS = 3.6;
const SPEEDING_TOLERANCE_KMH = 3;
/** Lanes and the following maneuver appear from this distance. */
const MAX_DETAIL_DISTANCE_M = 1200;
const MAX_AT_STOP_DISTANCE_M = 15;
const MAX_FOLLOWING_GAP_M = 1000;
const MIN_DISPLAYED_GAP_M = 10;
const SIGNPOSTED_BAN_PRIORITY_DISTANCE_M = 30_000;

function roundDistanceM(distanceM: number): number {
  const stepM = distanceM < 300 ? 10 : 50;
  const displayedStepM = distanceM < 1000 ? stepM : 100;
  return Math.max(0, Math.round(distanceM / displayedStepM) * displayedStepM);
}

export function selectDistanceM({state}: GuidanceSnapshot, targetOffsetM: number): number {
  return roundDistanceM(targetOffsetM - state.offsetM);
}

export function selectStatus({leg, state, failure}: GuidanceSnapshot): GuidanceStatus {
  if (state.positionSource === 'searching') return 'searching';
  if (!leg) return failure?.isRefusal ? 'refused' : 'routing';
  if (state.isArrivalOffered) return 'guiding';
  if (state.positionSource === 'lost') return 'lost';
  if (state.adherence === 'on_route') return 'guiding';
  if (failure?.isRefusal) return 'refused';
  return state.adherence === 'joining' ? 'joining' : 'routing';
}

/** Returns the distance to a route that the vehicle has not joined yet, and otherwise 0. */
export function selectRouteGapM({leg, state}: GuidanceSnapshot): number {
  if (!leg || !state.lastFix || state.adherence !== 'joining') return 0;
  return roundDistanceM(Math.max(MIN_DISPLAYED_GAP_M, getDistanceToCourseM(leg.course, state.lastFix)));
}

export function selectStep({leg, state}: GuidanceSnapshot) {
  if (!leg) return null;
  const isAtCourseEnd = leg.course.endOffsetM - state.offsetM <= MAX_AT_STOP_DISTANCE_M;
  const isAtStop = state.isArrivalOffered && (isAtCourseEnd || state.adherence !== 'on_route');
  const maneuverIndex = findNextManeuverIndex(leg.course, isAtStop ? leg.course.endOffsetM : state.offsetM);
  const maneuver = leg.course.maneuvers[maneuverIndex];
  if (!maneuver) return null;

  const isNear = maneuver.offsetM - state.offsetM <= MAX_DETAIL_DISTANCE_M;
  const following = isNear ? findFollowingManeuver(leg.course, maneuverIndex) : null;
  return {
    maneuver,
    followingManeuver:
      following && following.offsetM - maneuver.offsetM <= MAX_FOLLOWING_GAP_M ? following : null,
    hasLanes: isNear && maneuver.lanes.length > 0,
    isAtStop,
  };
}

export function selectSpeed(snapshot: GuidanceSnapshot) {
  const {leg, state} = snapshot;
  const hasSpeed = state.positionSource === 'gps' || state.positionSource === 'estimate';
  const speedKmh = Math.round(state.speedMps * KMH_PER_MPS);
  const limitKmh =
    leg && selectStatus(snapshot) === 'guiding' ? findSpeedLimitKmh(leg.course, state.offsetM) : null;
  const isSpeeding =
    state.positionSource === 'gps' && limitKmh !== null && speedKmh > limitKmh + SPEEDING_TOLERANCE_KMH;
  return {speedKmh: hasSpeed ? speedKmh : null, limitKmh, isSpeeding};
}

export function selectHazards(snapshot: GuidanceSnapshot, maxCount: number) {
  const {leg, state} = snapshot;
  if (!leg || selectStatus(snapshot) !== 'guiding') return [];
  const hasBanBadge = selectBanConflict(snapshot)?.nationalRule === null;
  return findHazardsAhead(leg.course, state.offsetM, maxCount).filter(
    ({type}) => type !== 'time_ban' || !hasBanBadge,
  );
}

/** A national ban, from which the driver may be exempt, lasts for hours and must not hide a signposted one. */
export function selectBanConflict({forecast, state}: GuidanceSnapshot): BanConflict | undefined {
  const maxOffsetM = state.offsetM + SIGNPOSTED_BAN_PRIORITY_DISTANCE_M;
  const conflicts = forecast?.banConflicts ?? [];
  return conflicts.find(({nationalRule, offsetM}) => !nationalRule && offsetM <= maxOffsetM) ?? conflicts[0];
}

/** Returns null when the route ends before a break is due. */
export function selectDueBreak({hours, forecast}: GuidanceSnapshot) {
  if (!hours || !forecast?.breaks.length) return null;
  const {kind, remainingDrivingMin} = getNextBreak(hours);
  return {kind, remainingMin: Math.ceil(remainingDrivingMin)};
}

export function selectMapVehicle(snapshot: GuidanceSnapshot): MapVehicle | null {
  const {lastFix, positionSource, adherence, offsetM, speedMps} = snapshot.state;
  if (!lastFix) return null;
  const motion = {speedMps, isEstimate: positionSource !== 'gps'};
  if (!snapshot.leg || adherence !== 'on_route') {
    const {lat, lon, headingDeg} = lastFix;
    return {...motion, lat, lon, headingDeg: headingDeg ?? 0, offsetM: null, turnOffsetM: null};
  }

  const {line} = snapshot.leg.course;
  const maneuver = selectStep(snapshot)?.maneuver;
  return {
    ...motion,
    ...getPointAtOffset(line, offsetM),
    headingDeg: getBearingAtOffsetDeg(line, offsetM),
    offsetM,
    turnOffsetM: maneuver && maneuver.type !== 'arrive' ? maneuver.offsetM : null,
  };
}
