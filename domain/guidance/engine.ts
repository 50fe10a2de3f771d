import type {LocationFix} from '../locationFix';
import {shouldOfferArrival} from './arrival';
import type {Course} from './course';
import {estimatePosition} from './estimation';
import {applyMotionSample} from './motion';
import {promptHazards, promptManeuver, promptRouteGap} from './prompts';
import {requestRouteIfDue} from './routeRequests';
import {acceptFix, isAccurateFix, isFrozenFix} from './signal';
import type {GuidanceEvent, GuidanceState, GuidanceUpdate, Prompt} from './state';
import {OFF_ROUTE_MISS_COUNT, trackFix} from './tracking';

function applyFix(course: Course, state: GuidanceState, fix: LocationFix): GuidanceUpdate {
  const isInaccurate = !isAccurateFix(fix);
  if (isInaccurate || isFrozenFix(state, fix)) {
    return {
      state: estimatePosition(course, state, {timestampMs: fix.timestampMs, isInaccurate}),
      effects: [],
    };
  }
  const trackedState = trackFix(course, state, fix);
  return requestRouteIfDue(
    {...trackedState, isArrivalOffered: shouldOfferArrival(course, trackedState, fix)},
    fix,
  );
}

function getTransitionPrompts(previous: GuidanceState, next: GuidanceState): Prompt[] {
  if (next.isArrivalOffered) return previous.isArrivalOffered ? [] : [{type: 'arrival'}];
  if (previous.adherence === 'on_route' && next.adherence === 'off_route') return [{type: 'off_route'}];
  if (previous.positionSource === 'estimate' && next.positionSource === 'lost') return [{type: 'gps_lost'}];
  return [];
}

function addPrompts(course: Course, previous: GuidanceState, update: GuidanceUpdate): GuidanceUpdate {
  const {state, effects: gapEffects} = promptRouteGap(update.state);
  const transitionEffects = [...update.effects, ...gapEffects, ...getTransitionPrompts(previous, state)];
  const isPositionKnown = state.adherence === 'on_route' && state.positionSource !== 'lost';
  const isLeavingCourse = state.positionSource === 'gps' && state.missCount > 0;
  if (!isPositionKnown || isLeavingCourse) return {state, effects: transitionEffects};

  const maneuverUpdate = promptManeuver(course, state);
  const hazardUpdate = promptHazards(course, maneuverUpdate.state);
  return {
    state: hazardUpdate.state,
    effects: [...maneuverUpdate.effects, ...transitionEffects, ...hazardUpdate.effects],
  };
}

function requestFirstCourse(state: GuidanceState, event: GuidanceEvent): GuidanceUpdate {
  if (event.type !== 'fix' || !isAccurateFix(event.fix)) return {state, effects: []};
  const awayState = {
    ...acceptFix(state, event.fix),
    missCount: OFF_ROUTE_MISS_COUNT,
    isArrivalOffered: false,
  };
  return requestRouteIfDue(awayState, event.fix);
}

/** The guidance state machine. The caller sends a tick about once per second and performs the effects. */
export function updateGuidance(
  course: Course | null,
  state: GuidanceState,
  event: GuidanceEvent,
): GuidanceUpdate {
  if (!course) return requestFirstCourse(state, event);

  switch (event.type) {
    case 'fix':
      return addPrompts(course, state, applyFix(course, state, event.fix));
    case 'tick': {
      const nextState = estimatePosition(course, state, {
        timestampMs: event.timestampMs,
        isInaccurate: false,
      });
      return addPrompts(course, state, {state: nextState, effects: []});
    }
    case 'motion': {
      const hasCurrentFix = state.positionSource === 'gps' && state.estimatedDistanceM === 0;
      const motion = applyMotionSample(state.motion, event.sample, hasCurrentFix ? state.speedMps : null);
      return {state: {...state, motion}, effects: []};
    }
  }
}
