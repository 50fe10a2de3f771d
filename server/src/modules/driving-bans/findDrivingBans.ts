import {getItem, getLastItem} from '@domain/arrays';
import type {DrivingBan} from '@domain/directions';
import {formatInstant, type Instant} from '@domain/time';
import {getEpochMs, getLocalDateTime} from '@domain/timeZone';
import {MAX_LIGHT_VEHICLE_WEIGHT_T, type VehicleProfile} from '@domain/vehicle';
import {groupItems, splitIntoRuns} from '../../grouping';
import type {RoadSegment} from '../routing/roadSegment';
import {createLocalTimeConverter, isInSeason} from '../tolls/calendar';
import {createRoadMatcher, includesRoad} from '../tolls/roadRules';
import {listBanPeriods, type BanPeriod} from './banPeriods';
import {BANS_BY_COUNTRY, type BanRule, type CountryBans} from './banRules';

/** An uninterrupted part of the route in one country. */
interface CountryVisit {
  country: string;
  segments: RoadSegment[];
  isInternational: boolean;
  /** The next country, when the route came from a third one. */
  transitTo: string | undefined;
}

function listCountryVisits(segments: readonly RoadSegment[]): CountryVisit[] {
  const runs = splitIntoRuns(
    segments.filter(segment => segment.country !== null && !segment.isFerry),
    (previous, next) => next.country === previous.country,
  );
  const countries = runs.map(run => getItem(run, 0).country ?? '');
  return runs.map((run, index) => ({
    country: getItem(countries, index),
    segments: run,
    isInternational: runs.length > 1,
    transitTo: index > 0 && countries[index - 1] !== countries[index + 1] ? countries[index + 1] : undefined,
  }));
}

function isRuleApplicable(rule: BanRule, visit: CountryVisit, vehicle: VehicleProfile): boolean {
  const {aboveWeightT, aboveLengthM = Infinity, transitTo} = rule;
  const isVehicleBanned = vehicle.grossWeightT > aboveWeightT || vehicle.lengthM > aboveLengthM;
  return isVehicleBanned && (!transitTo || transitTo === visit.transitTo);
}

function isExempt(
  bans: CountryBans,
  period: BanPeriod,
  visit: CountryVisit,
  vehicle: VehicleProfile,
): boolean {
  if (!bans.internationalExemption || !visit.isInternational) return false;
  const {season, emissionClasses} = bans.internationalExemption;
  return emissionClasses.includes(vehicle.emissionClass) && isInSeason(period.endMs, season);
}

function findViolatedPeriods(rules: BanRule[], segments: RoadSegment[], timeZone: string): BanPeriod[] {
  if (rules.length === 0 || segments.length === 0) return [];
  const getLocalTimeMs = createLocalTimeConverter(timeZone);
  const localTimesMs = segments.map(segment => getLocalTimeMs(segment.passageTimeMs));
  const periods = listBanPeriods(rules, getItem(localTimesMs, 0), getLastItem(localTimesMs));
  return periods.filter(({startMs, endMs}) =>
    localTimesMs.some(timeMs => timeMs >= startMs && timeMs < endMs),
  );
}

function findVisitPeriods(bans: CountryBans, visit: CountryVisit, vehicle: VehicleProfile): BanPeriod[] {
  const vehicleRules = bans.rules.filter(rule => isRuleApplicable(rule, visit, vehicle));
  // Most routes meet no ban on any road, which makes the slower matching of roads unnecessary.
  if (findViolatedPeriods(vehicleRules, visit.segments, bans.timeZone).length === 0) return [];

  const segmentsByRoad = groupItems(visit.segments, createRoadMatcher(bans.roads));
  const periods = [...segmentsByRoad].flatMap(([road, segments]) => {
    const rules = vehicleRules.filter(rule => includesRoad(rule.roads, road));
    const generalRules = rules.filter(rule => !rule.isMotorwayOnly);
    const motorwayRules = rules.filter(rule => rule.isMotorwayOnly);
    const motorwaySegments = segments.filter(segment => segment.roadClass === 'motorway');
    return [
      ...findViolatedPeriods(generalRules, segments, bans.timeZone),
      ...findViolatedPeriods(motorwayRules, motorwaySegments, bans.timeZone),
    ];
  });
  return periods.filter(period => !isExempt(bans, period, visit, vehicle));
}

function convertToInstant(localTimeMs: number, timeZone: string): Instant {
  return formatInstant(getEpochMs(getLocalDateTime(localTimeMs, 'UTC'), timeZone));
}

function findVisitBans(visit: CountryVisit, vehicle: VehicleProfile): DrivingBan[] {
  const bans = BANS_BY_COUNTRY[visit.country];
  if (!bans) return [];
  return findVisitPeriods(bans, visit, vehicle).map(({reason, startMs, endMs}) => ({
    country: visit.country,
    reason,
    startsAt: convertToInstant(startMs, bans.timeZone),
    endsAt: convertToInstant(endMs, bans.timeZone),
    timeZone: bans.timeZone,
  }));
}

function containsBan(outer: DrivingBan, inner: DrivingBan): boolean {
  return outer.country === inner.country && outer.startsAt <= inner.startsAt && outer.endsAt >= inner.endsAt;
}

/** Returns the national truck bans that are in force while a segment is driven, sorted by their start. */
export function findDrivingBans(segments: readonly RoadSegment[], vehicle: VehicleProfile): DrivingBan[] {
  if (vehicle.grossWeightT <= MAX_LIGHT_VEHICLE_WEIGHT_T) return [];
  const bans = listCountryVisits(segments)
    .flatMap(visit => findVisitBans(visit, vehicle))
    .sort(
      (left, right) => left.startsAt.localeCompare(right.startsAt) || right.endsAt.localeCompare(left.endsAt),
    );
  return bans.filter((ban, index) => !bans.slice(0, index).some(earlierBan => containsBan(earlierBan, ban)));
}
