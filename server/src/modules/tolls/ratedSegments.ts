import {getItem} from '@domain/arrays';
import {projectOntoSegment} from '@domain/geometry';
import type {VehicleProfile} from '@domain/vehicle';
import type {RoadSegment} from '../routing/roadSegment';
import {createLocalTimeConverter, isInHours, isInSeason} from './calendar';
import {hasAnyTag, includesRoad} from './roadRules';
import type {Rate, Scheme, TollRoad} from './tariffSchema';
import {getVehicleRates, type VehicleRate} from './vehicleRates';

/** A segment with the road rule that it matches and the schemes that charge any vehicle for that road. */
export interface MatchedSegment {
  segment: RoadSegment;
  road: TollRoad | undefined;
  schemes: readonly Scheme[];
}

/** A segment on which the vehicle is liable under one scheme. */
export interface RatedSegment extends Omit<MatchedSegment, 'schemes'> {
  localTimeMs: number;
  rate: VehicleRate;
  /** Every rate that the tariff in force has for the vehicle. */
  vehicleRates: readonly VehicleRate[];
  validFrom: string;
  isEstimate: boolean;
}

/** Returns where the segment starts and ends on the axis of its road's corridor, from 0 to 1. */
export function getCorridorFractions({segment, road}: Omit<MatchedSegment, 'schemes'>): [number, number] {
  if (!road?.corridor) throw new Error(`road "${road?.id}" must have a corridor`);
  const {from, to} = road.corridor;
  return [
    projectOntoSegment(segment.start, from, to).fraction,
    projectOntoSegment(segment.end, from, to).fraction,
  ];
}

function getDirection(match: MatchedSegment): Rate['direction'] {
  const [startFraction, endFraction] = getCorridorFractions(match);
  return endFraction >= startFraction ? 'forward' : 'backward';
}

function matchesPassage(rate: Rate, match: MatchedSegment, localTimeMs: number): boolean {
  return (
    includesRoad(rate.roads, match.road) &&
    (!rate.hours || isInHours(localTimeMs, rate.hours)) &&
    (!rate.season || isInSeason(localTimeMs, rate.season)) &&
    (!rate.direction || rate.direction === getDirection(match))
  );
}

/** Selects each segment's rate. Outside every tariff's dates, the preceding tariff serves as an estimate. */
export function rateSegments(
  scheme: Scheme,
  matches: readonly MatchedSegment[],
  vehicle: VehicleProfile,
): RatedSegment[] {
  const getLocalTimeMs = createLocalTimeConverter(scheme.timeZone);
  const schemeStartMs = scheme.startsOn ? Date.parse(scheme.startsOn) : -Infinity;
  const periods = scheme.tariffs.map(tariff => ({tariff, vehicleRates: getVehicleRates(tariff, vehicle)}));

  const ratedSegments: RatedSegment[] = [];
  for (const match of matches) {
    const {segment, road} = match;
    const localTimeMs = getLocalTimeMs(segment.passageTimeMs);
    if (localTimeMs < schemeStartMs || hasAnyTag(segment, scheme.exemptTags)) continue;

    const {tariff, vehicleRates} =
      periods.findLast(period => period.tariff.localStartMs <= localTimeMs) ?? getItem(periods, 0);
    const rate = vehicleRates.find(candidate => matchesPassage(candidate, match, localTimeMs));
    if (!rate) continue;

    const isInForce = localTimeMs >= tariff.localStartMs && localTimeMs < tariff.localEndMs;
    const isEstimate = !isInForce || tariff.isEstimate || rate.isEstimate || Boolean(road?.isEstimate);
    ratedSegments.push({
      segment,
      road,
      localTimeMs,
      rate,
      vehicleRates,
      validFrom: tariff.validFrom,
      isEstimate,
    });
  }
  return ratedSegments;
}
