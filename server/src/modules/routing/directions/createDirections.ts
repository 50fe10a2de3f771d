import {getItem, getLastItem, sumBy} from '@domain/arrays';
import type {Directions, Hazard, Leg, SpeedLimit} from '@domain/directions';
import {getDistanceM, getTurnAngleDeg, type LatLon} from '@domain/geometry';
import {getBearingAtOffsetDeg} from '@domain/measuredLine';
import {encodePolyline} from '@domain/polyline';
import {sumKnownTolls} from '@domain/toll';
import {findDrivingBans, findNationalTimedBans} from '../../driving-bans/findDrivingBans';
import {calculateTolls} from '../../tolls/calculateTolls';
import {getLocalTime} from '../leg/localTime';
import {getLegDurationS, getRoadSegments, type RouteLeg} from '../leg/routeLeg';
import type {PathEdge} from '../path/roadPath';
import {isWithinPeriod} from '../restrictions/timePeriod';
import type {RoutingContext} from '../routingContext';
import {findBorders, findLegHazards} from './findHazards';
import {findLegTimedBans} from './findTimedBans';

interface PositionedLeg {
  leg: RouteLeg;
  /** Distance from the start of the route to the start of the leg. */
  offsetM: number;
}

const MIN_U_TURN_ANGLE_DEG = 160;

function joinLegs(legs: readonly RouteLeg[]): {points: LatLon[]; positionedLegs: PositionedLeg[]} {
  const points = [getItem(getItem(legs, 0).line.points, 0)];
  let endOffsetM = 0;
  const positionedLegs = legs.map(leg => {
    // Rounding can move the start of a leg by a few centimetres.
    const gapM = getDistanceM(getLastItem(points), getItem(leg.line.points, 0));
    const isStationary = leg.edges.length === 0;
    if (!isStationary) for (const point of leg.line.points.slice(gapM > 0 ? 0 : 1)) points.push(point);
    const offsetM = endOffsetM + gapM;
    endOffsetM = offsetM + leg.line.lengthM;
    return {leg, offsetM};
  });
  return {points, positionedLegs};
}

function shiftOffsets<Item extends {offsetM: number}>(items: readonly Item[], shiftM: number): Item[] {
  return items.map(item => ({...item, offsetM: item.offsetM + shiftM}));
}

function convertLeg({leg, offsetM}: PositionedLeg, stop: LatLon): Leg {
  return {
    distanceKm: leg.line.lengthM / 1000,
    durationMin: getLegDurationS(leg) / 60,
    trafficDelayMin: leg.traffic.delayS / 60,
    endOffsetM: offsetM + leg.line.lengthM,
    shortfallM: Math.round(getDistanceM(getLastItem(leg.line.points), stop)),
    maneuvers: shiftOffsets(leg.maneuvers, offsetM),
  };
}

function findUTurnsAtStops(
  positionedLegs: readonly PositionedLeg[],
  startHeadingDeg: number | null,
): Hazard[] {
  let headingDeg = startHeadingDeg;
  return positionedLegs
    .filter(({leg}) => leg.line.lengthM > 0)
    .flatMap(({leg, offsetM}) => {
      const angleDeg =
        headingDeg === null ? 0 : getTurnAngleDeg(headingDeg, getBearingAtOffsetDeg(leg.line, 1));
      headingDeg = getLastItem(leg.edges).endHeadingDeg;
      return Math.abs(angleDeg) >= MIN_U_TURN_ANGLE_DEG ? {type: 'u_turn', offsetM, lengthM: 0} : [];
    });
}

function getLimitAtPassageKmh(edge: PathEdge, {timeline}: RouteLeg): number | null {
  const timedLimit = edge.speeds.timedLimits.find(({period}) =>
    isWithinPeriod(period, getLocalTime(edge, timeline.getEntryTimeMs(edge))),
  );
  return timedLimit?.limitKmh ?? edge.speeds.limitKmh;
}

function listSpeedLimits(positionedLegs: readonly PositionedLeg[]): SpeedLimit[] {
  const speedLimits: SpeedLimit[] = [];
  for (const {leg, offsetM} of positionedLegs) {
    for (const edge of leg.edges) {
      const limitKmh = getLimitAtPassageKmh(edge, leg);
      if (limitKmh !== speedLimits.at(-1)?.limitKmh)
        speedLimits.push({offsetM: offsetM + edge.offsetM, limitKmh});
    }
  }
  return speedLimits;
}

export function createDirections(
  context: RoutingContext,
  stops: readonly (LatLon & {headingDeg?: number | null})[],
  routeLegs: readonly RouteLeg[],
): Directions {
  const {points, positionedLegs} = joinLegs(routeLegs);
  const legs = positionedLegs.map((positionedLeg, legIndex) =>
    convertLeg(positionedLeg, getItem(stops, legIndex + 1)),
  );
  const segments = positionedLegs.flatMap(({leg, offsetM}) => getRoadSegments(leg, offsetM));
  const {tolls, tollStarts} = calculateTolls(context.dependencies.tariffs, segments, context.vehicle);
  const hazards = [
    ...positionedLegs.flatMap(({leg, offsetM}) => shiftOffsets(findLegHazards(leg, context), offsetM)),
    ...findUTurnsAtStops(positionedLegs, getItem(stops, 0).headingDeg ?? null),
    ...findBorders(segments),
    ...tollStarts,
  ];
  const timedBans = [
    ...positionedLegs.flatMap(({leg, offsetM}) => shiftOffsets(findLegTimedBans(leg, context), offsetM)),
    ...findNationalTimedBans(segments, context.vehicle),
  ];

  return {
    polyline: encodePolyline(points),
    startGapM: Math.round(getDistanceM(getItem(stops, 0), getItem(points, 0))),
    distanceKm: sumBy(legs, leg => leg.distanceKm),
    durationMin: sumBy(legs, leg => leg.durationMin),
    tollCost: sumKnownTolls(tolls),
    tolls,
    hazards: hazards.sort((left, right) => left.offsetM - right.offsetM),
    speedLimits: listSpeedLimits(positionedLegs),
    drivingBans: findDrivingBans(segments, context.vehicle),
    ...(timedBans.length > 0 && {timedBans}),
    hasLiveTraffic: context.traffic.isLive,
    legs,
  };
}
