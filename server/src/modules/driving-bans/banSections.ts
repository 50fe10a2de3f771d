import {getItem, getLastItem} from '@domain/arrays';
import {getDistanceM} from '@domain/geometry';
import {MAX_LIGHT_VEHICLE_WEIGHT_T, type VehicleProfile} from '@domain/vehicle';
import {groupItems, splitIntoRuns} from '../../grouping';
import type {RoadSegment} from '../routing/roadSegment';
import {createLocalTimeConverter, isInSeason} from '../tolls/calendar';
import {createRoadMatcher, includesRoad, type RoadRule} from '../tolls/roadRules';
import {listBanPeriods, type BanPeriod} from './banPeriods';
import {BANS_BY_COUNTRY, type BanRule, type CountryBans} from './banRules';
import {getPossiblePassageSpan} from './passageSpan';

/** The segments of one visit to a country that the same rules bind, with the periods around their passage. */
export interface BanSection {
  country: string;
  timeZone: string;
  segments: RoadSegment[];
  periods: BanPeriod[];
}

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

/** `segments` are consecutive, match `road`, and are either all motorway or none. */
function bindsSegments(rule: BanRule, road: RoadRule | undefined, segments: RoadSegment[]): boolean {
  const {roadClass, start} = getItem(segments, 0);
  const {end} = getLastItem(segments);
  return (
    includesRoad(rule.roads, road) &&
    (!rule.isMotorwayOnly || roadClass === 'motorway') &&
    (!rule.towards || getDistanceM(end, rule.towards) < getDistanceM(start, rule.towards))
  );
}

function groupByRules(segments: RoadSegment[], rules: BanRule[], roads: RoadRule[]) {
  // Most bans hold on every road, which makes the slower matching of roads unnecessary.
  if (rules.every(rule => !rule.roads)) return [{segments, rules}];

  const findRoad = createRoadMatcher(roads);
  const runs = splitIntoRuns(
    segments.map(segment => ({
      segment,
      road: findRoad(segment),
      isMotorway: segment.roadClass === 'motorway',
    })),
    (previous, next) => next.road === previous.road && next.isMotorway === previous.isMotorway,
  ).map(matches => {
    const runSegments = matches.map(match => match.segment);
    const {road} = getItem(matches, 0);
    return {segments: runSegments, rules: rules.filter(rule => bindsSegments(rule, road, runSegments))};
  });
  const groups = groupItems(runs, run => run.rules.map(rule => rules.indexOf(rule)).join());
  return [...groups.values()].map(group => ({
    segments: group.flatMap(run => run.segments),
    rules: getItem(group, 0).rules,
  }));
}

function listVisitSections(visit: CountryVisit, vehicle: VehicleProfile): BanSection[] {
  const {country} = visit;
  const bans = BANS_BY_COUNTRY[country];
  if (!bans) return [];

  const getLocalTimeMs = createLocalTimeConverter(bans.timeZone);
  const span = getPossiblePassageSpan(
    getLocalTimeMs(getItem(visit.segments, 0).passageTimeMs),
    getLocalTimeMs(getLastItem(visit.segments).passageTimeMs),
  );
  const relevantRules = bans.rules.filter(
    rule => isRuleApplicable(rule, visit, vehicle) && listBanPeriods([rule], country, span).length > 0,
  );
  return groupByRules(visit.segments, relevantRules, bans.roads).map(({segments, rules}) => ({
    country,
    timeZone: bans.timeZone,
    segments,
    periods: listBanPeriods(rules, country, span).filter(period => !isExempt(bans, period, visit, vehicle)),
  }));
}

export function listBanSections(segments: readonly RoadSegment[], vehicle: VehicleProfile): BanSection[] {
  if (vehicle.grossWeightT <= MAX_LIGHT_VEHICLE_WEIGHT_T) return [];
  return listCountryVisits(segments).flatMap(visit => listVisitSections(visit, vehicle));
}
