import {getItem, getLastItem} from '@domain/arrays';
import {getDistanceM} from '@domain/geometry';
import {getBearingAtOffsetDeg, measureLine} from '@domain/measuredLine';
import {findOpenLeg} from './leg/findOpenLeg';
import {NO_PREFERENCES, type Endpoint, type LegPreferences, type LegQuery} from './leg/legRequest';
import {createRouteLeg, getLegDurationS, type RouteLeg} from './leg/routeLeg';
import {createLegClock, type Itinerary, type LegClock} from './leg/timeline';
import type {RoutingContext} from './routingContext';
import type {RequestStop} from './schemas';

export interface PlanOptions {
  /** By leg index. */
  preferences?: readonly LegPreferences[];
  /** Replaces the search for the first leg. */
  firstLeg?: RouteLeg;
  /** Defaults to the scope for the number of stops. */
  scope?: LegQuery['scope'];
}

export type PlanResult = {legs: RouteLeg[]} | {unreachableStopIndex: number};

// Without this, a second order at the same gate could send the vehicle around the block.
const SAME_LOCATION_DISTANCE_M = 15;
const MAX_MEDIUM_SCOPE_STOP_COUNT = 50;

/** A narrow search takes half the time, and occasionally misses the fastest road of a long leg. */
export function selectSearchScope({stops}: Itinerary): LegQuery['scope'] {
  return stops.length > MAX_MEDIUM_SCOPE_STOP_COUNT ? 'narrow' : 'medium';
}

export function createEndpoint({lat, lon, headingDeg}: RequestStop): Endpoint {
  return {lat, lon, headingDeg, snapMode: 'nearest', radiusM: 0};
}

export function createLegQuery(
  origin: Endpoint,
  destination: Endpoint,
  clock: LegClock,
  preferences = NO_PREFERENCES,
): LegQuery {
  return {
    origin,
    destination,
    clock,
    ...preferences,
    excludedLocations: [],
    isTimeDependent: false,
    scope: 'medium',
  };
}

function getEndOfLeg({edges}: RouteLeg): Endpoint {
  const {end, endHeadingDeg, lengthM} = getLastItem(edges);
  return {...end, headingDeg: lengthM > 0 ? endHeadingDeg : null, snapMode: 'exact', radiusM: 0};
}

function getStartOfLeg({line}: RouteLeg): Endpoint {
  return {
    ...getItem(line.points, 0),
    headingDeg: getBearingAtOffsetDeg(line, 0),
    snapMode: 'exact',
    radiusM: 0,
  };
}

function createStationaryLeg(context: RoutingContext, previousLeg: RouteLeg, clock: LegClock): RouteLeg {
  const position = getLastItem(previousLeg.line.points);
  const arrival = {...getLastItem(previousLeg.maneuvers), offsetM: 0};
  const maneuvers = [{...arrival, type: 'depart' as const}, arrival];
  return createRouteLeg(
    context,
    {line: measureLine([position, position]), durationS: 0, edges: [], maneuvers},
    clock,
  );
}

/**
 * Plans the legs in order. Each begins where the previous one ends and in its direction, at the time that
 * the schedule gives, so the route has no gap and no U-turn at a stop where another way exists.
 */
export async function planLegs(
  context: RoutingContext,
  itinerary: Itinerary,
  options: PlanOptions = {},
): Promise<PlanResult> {
  const {stops} = itinerary;
  const endpoints = stops.map(createEndpoint);
  const scope = options.scope ?? selectSearchScope(itinerary);
  const legs = options.firstLeg ? [options.firstLeg] : [];

  while (legs.length < stops.length - 1) {
    const stopIndex = legs.length + 1;
    const clock = createLegClock(itinerary, legs.map(getLegDurationS));
    const findLegFrom = (origin: Endpoint) =>
      findOpenLeg(context, {
        ...createLegQuery(origin, getItem(endpoints, stopIndex), clock, options.preferences?.[legs.length]),
        scope,
      });

    const drivenLegIndex = legs.findLastIndex(leg => leg.edges.length > 0);
    const drivenLeg = legs[drivenLegIndex];
    const originIndex = drivenLegIndex + 1;
    const origin = getItem(endpoints, originIndex);
    const isSameLocation =
      getDistanceM(getItem(stops, originIndex), getItem(stops, stopIndex)) < SAME_LOCATION_DISTANCE_M;

    let leg: RouteLeg | null;
    if (!drivenLeg) leg = await findLegFrom(isSameLocation ? {...origin, headingDeg: null} : origin);
    else if (isSameLocation) leg = createStationaryLeg(context, drivenLeg, clock);
    else leg = await findLegFrom(getEndOfLeg(drivenLeg));
    if (leg) {
      legs.push(leg);
      continue;
    }

    // The previous leg may end where the vehicle cannot leave, as in a one-way street before a low bridge.
    // It is then planned again, once, to end at a nearby point from which a leg exists.
    const onwardLeg = drivenLeg && (await findLegFrom(origin));
    if (!onwardLeg) return {unreachableStopIndex: stopIndex};
    if (origin.snapMode === 'exact') return {unreachableStopIndex: originIndex};
    endpoints[originIndex] = getStartOfLeg(onwardLeg);
    legs.splice(drivenLegIndex);
  }
  return {legs};
}
