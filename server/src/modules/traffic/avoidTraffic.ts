import {sumBy} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';
import {getBearingAtOffsetDeg, getPointAtOffset, type MeasuredLine} from '@domain/measuredLine';
import type {VehicleProfile} from '@domain/vehicle';
import {getFreeFlowTimeS, getSectionDelayS, getTravelTimeS} from './delay';
import {findTrafficOnLeg, type FreeFlowLeg, type LegTraffic, type Trip} from './findTrafficOnLeg';
import type {Span} from './lineOverlap';
import type {AffectedSection} from './trafficEvent';
import type {TrafficSnapshot} from './trafficSnapshot';

interface CostFactor {
  shape: string;
  factor: number;
}

type ExcludedLocation = LatLon & {heading: number; heading_tolerance: number; node_snap_tolerance: number};

/** Properties of a Valhalla route request. */
export interface TrafficRequestOptions {
  linear_cost_factors: CostFactor[];
  exclude_locations: ExcludedLocation[];
}

export interface LegWithTraffic<Leg extends FreeFlowLeg> {
  leg: Leg;
  traffic: LegTraffic;
}

const MAX_DELAY_ATTEMPT_COUNT = 3;
const MAX_CLOSURE_ATTEMPT_COUNT = 12;
const MIN_TIME_SAVED_S = 60;
// Minimises the distance on a closed section that contains a stop and therefore cannot be excluded.
const CLOSURE_COST_FACTOR = 100;
// Valhalla's cost penalises turns and minor roads on top of time, which would hide detours that are faster.
const DELAY_COST_WEIGHT = 2;
const HEADING_TOLERANCE_DEG = 45;

function createCostFactor(section: AffectedSection, vehicle: VehicleProfile): CostFactor {
  const {effect, lengthM, costShape} = section;
  const delayRatio = getSectionDelayS(section, vehicle) / getFreeFlowTimeS(section, vehicle);
  const penaltyRatio = effect.type === 'closure' ? CLOSURE_COST_FACTOR : DELAY_COST_WEIGHT * delayRatio;
  return {shape: costShape.polyline, factor: 1 + (penaltyRatio * lengthM) / costShape.lengthM};
}

function createExcludedLocation(line: MeasuredLine, {startM, endM}: Span): ExcludedLocation {
  const offsetM = (startM + endM) / 2;
  return {
    ...getPointAtOffset(line, offsetM),
    heading: Math.round(getBearingAtOffsetDeg(line, offsetM)),
    heading_tolerance: HEADING_TOLERANCE_DEG,
    // Snapping to a junction would exclude its other roads too.
    node_snap_tolerance: 0,
  };
}

function getCostS({leg, traffic}: LegWithTraffic<FreeFlowLeg>): number {
  if (traffic.isBlocked) return Infinity;
  const closedSpans = traffic.spans.filter(span => span.section.effect.type === 'closure');
  const closedTimeS = sumBy(closedSpans, span =>
    getTravelTimeS(span.endM - span.startM, span.section.roadSpeedKmh),
  );
  return leg.durationS + traffic.delayS + CLOSURE_COST_FACTOR * closedTimeS;
}

/**
 * Returns the fastest open variant of `baseLeg`, which was calculated without traffic. Events only raise
 * costs, so the engine needs only those that lie on a candidate, however many the snapshot holds.
 * `calculateLeg` returns null when no route exists.
 */
export async function avoidTraffic<Leg extends FreeFlowLeg>(
  snapshot: TrafficSnapshot,
  trip: Trip,
  baseLeg: Leg,
  calculateLeg: (options: TrafficRequestOptions) => Promise<Leg | null>,
): Promise<LegWithTraffic<Leg>> {
  const costFactors = new Map<AffectedSection, CostFactor>();
  const excludedLocations: ExcludedLocation[] = [];

  /** Returns whether the options changed. */
  function addEvents({leg, traffic}: LegWithTraffic<Leg>): boolean {
    const previousCount = costFactors.size + excludedLocations.length;
    for (const span of traffic.spans) {
      const costFactor = createCostFactor(span.section, trip.vehicle);
      if (costFactor.factor > 1) costFactors.set(span.section, costFactor);
      if (span.isBlocking) excludedLocations.push(createExcludedLocation(leg.line, span));
    }
    return costFactors.size + excludedLocations.length > previousCount;
  }

  let candidate = {leg: baseLeg, traffic: findTrafficOnLeg(snapshot, trip, baseLeg)};
  let best = candidate;
  if (getCostS(best) - baseLeg.durationS < MIN_TIME_SAVED_S) return best;

  for (let attemptCount = 0; attemptCount < MAX_CLOSURE_ATTEMPT_COUNT; attemptCount++) {
    if (!best.traffic.isBlocked && attemptCount >= MAX_DELAY_ATTEMPT_COUNT) break;
    if (!addEvents(candidate)) break;
    const leg = await calculateLeg({
      linear_cost_factors: [...costFactors.values()],
      exclude_locations: [...excludedLocations],
    });
    if (!leg) break;
    candidate = {leg, traffic: findTrafficOnLeg(snapshot, trip, leg)};
    if (getCostS(candidate) + MIN_TIME_SAVED_S < getCostS(best)) best = candidate;
  }
  return best;
}
