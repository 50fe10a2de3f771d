import {getLastItem} from '../arrays';
import type {Maneuver} from '../directions';
import {findHazardsAhead, findNextManeuverIndex, type Course} from './course';
import type {GuidanceState, GuidanceUpdate} from './state';
import {isAwayFromCourse} from './tracking';

const SPOKEN_DISTANCES_M = [200, 300, 400, 500, 600, 800, 1000];
const PREPARATION_LEAD_S = 25;
const FINAL_LEAD_S = 8;
const MIN_FINAL_DISTANCE_M = 30;
const MIN_FAST_ROAD_SPEED_MPS = 19;
/** A prompt is omitted when the next one would follow within this time. */
const MIN_PROMPT_GAP_S = 7;
const FOLLOWING_MANEUVER_LEAD_S = 12;
const MIN_FOLLOWING_MANEUVER_DISTANCE_M = 100;
const HAZARD_LEAD_S = 35;
/** Each refresh reports the jam around the vehicle as starting at its position. */
const MIN_HAZARD_DISTANCE_M = 30;
const MAX_HAZARD_PROMPT_COUNT = 3;

function getLeadDistanceM(speedMps: number, leadS: number): number {
  return (
    SPOKEN_DISTANCES_M.find(distanceM => distanceM >= speedMps * leadS) ?? getLastItem(SPOKEN_DISTANCES_M)
  );
}

/** Returns the distances of the early, the preparing and the final prompt. */
function getStageDistancesM(speedMps: number): number[] {
  return [
    speedMps >= MIN_FAST_ROAD_SPEED_MPS ? 2000 : 1000,
    getLeadDistanceM(speedMps, PREPARATION_LEAD_S),
    Math.max(MIN_FINAL_DISTANCE_M, speedMps * FINAL_LEAD_S),
  ];
}

/** Skips the exit of a roundabout, which the maneuver at its entry already names. */
export function findFollowingManeuver({maneuvers}: Course, maneuverIndex: number): Maneuver | null {
  const following = maneuvers[maneuverIndex + 1];
  return (following?.type === 'roundabout_exit' ? maneuvers[maneuverIndex + 2] : following) ?? null;
}

function isStageSpoken({lastManeuverPrompt}: GuidanceState, maneuver: Maneuver, stageIndex: number): boolean {
  if (!lastManeuverPrompt) return false;
  return lastManeuverPrompt.offsetM === maneuver.offsetM && lastManeuverPrompt.stageIndex >= stageIndex;
}

export function promptManeuver(course: Course, state: GuidanceState): GuidanceUpdate {
  const {offsetM, speedMps} = state;
  const maneuverIndex = findNextManeuverIndex(course, offsetM);
  const maneuver = course.maneuvers[maneuverIndex];
  if (!maneuver) return {state, effects: []};

  // Stage 0 begins with the step, and each stage distance that is reached begins the next.
  const distanceM = maneuver.offsetM - offsetM;
  const stageDistancesM = getStageDistancesM(speedMps);
  const stageIndex = stageDistancesM.filter(stageDistanceM => distanceM <= stageDistanceM).length;
  if (isStageSpoken(state, maneuver, stageIndex)) return {state, effects: []};

  const nextState = {...state, lastManeuverPrompt: {offsetM: maneuver.offsetM, stageIndex}};
  const nextStageDistanceM = stageDistancesM[stageIndex];
  const isFinal = nextStageDistanceM === undefined;
  const isSuperseded = !isFinal && distanceM - nextStageDistanceM < speedMps * MIN_PROMPT_GAP_S;
  const isCoveredByArrivalPrompt = maneuver.type === 'arrive' && (isFinal || state.isArrivalOffered);
  if (isSuperseded || isCoveredByArrivalPrompt) return {state: nextState, effects: []};

  const following = isFinal ? findFollowingManeuver(course, maneuverIndex) : null;
  const maxGapM = Math.max(MIN_FOLLOWING_MANEUVER_DISTANCE_M, speedMps * FOLLOWING_MANEUVER_LEAD_S);
  const followingManeuver = following && following.offsetM - maneuver.offsetM <= maxGapM ? following : null;
  return {
    state: nextState,
    effects: [{type: 'maneuver', maneuver, distanceM: isFinal ? null : distanceM, followingManeuver}],
  };
}

export function promptHazards(course: Course, state: GuidanceState): GuidanceUpdate {
  const {offsetM, speedMps, hazardPromptOffsetM} = state;
  const maxOffsetM = offsetM + getLeadDistanceM(speedMps, HAZARD_LEAD_S);
  const hazards = findHazardsAhead(
    course,
    Math.max(offsetM + MIN_HAZARD_DISTANCE_M, hazardPromptOffsetM),
    MAX_HAZARD_PROMPT_COUNT,
  ).filter(hazard => hazard.offsetM <= maxOffsetM);
  if (hazards.length === 0) return {state, effects: []};
  return {
    state: {...state, hazardPromptOffsetM: getLastItem(hazards).offsetM},
    effects: hazards.map(hazard => ({type: 'hazard', hazard, distanceM: hazard.offsetM - offsetM})),
  };
}

/** Warns once that the way to the route is not verified, however many routes are calculated meanwhile. */
export function promptRouteGap(state: GuidanceState): GuidanceUpdate {
  const {adherence, isGapAnnounced, isArrivalOffered} = state;
  if (isGapAnnounced) return {state: {...state, isGapAnnounced: adherence !== 'on_route'}, effects: []};
  if (adherence !== 'joining' || !isAwayFromCourse(state) || isArrivalOffered) return {state, effects: []};
  return {state: {...state, isGapAnnounced: true}, effects: [{type: 'route_gap'}]};
}
