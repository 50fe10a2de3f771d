import {getItem, getLastItem, sumBy} from '@domain/arrays';
import {getTollClass, type TollItem} from '@domain/toll';
import type {VehicleProfile} from '@domain/vehicle';
import {groupItems, splitIntoRuns} from '../../grouping';
import type {RoadSegment} from '../routing/roadSegment';
import type {MatchedSegment} from './ratedSegments';
import {hasAnyTag} from './roadRules';
import type {Tariffs} from './tariffs';

const TRUCK_TOLL_TAGS = ['toll:hgv', 'toll:N2', 'toll:N3'].map(key => [key, 'yes'] as const);
/** The toll tag of a priced road often continues over its plaza and approach. */
const MAX_APPROACH_LENGTH_M = 3000;
const MAX_LISTED_ROAD_COUNT = 3;
const MAX_LABEL_LENGTH = 80;

function hasUnlistedToll(
  tariffs: Tariffs,
  {segment, road, schemes}: MatchedSegment,
  isTruck: boolean,
): boolean {
  const {country, roadClass, tags} = segment;
  if (country === null) return false;
  if (segment.isFerry) return tags.toll !== 'no';
  if (tags.toll === 'yes') return !road || road.hasUnlistedTolls;
  if (road || schemes.length > 0) return false;
  if (isTruck && hasAnyTag(segment, TRUCK_TOLL_TAGS)) return true;
  return !tariffs.has(country) && tags.toll !== 'no' && (roadClass === 'motorway' || roadClass === 'trunk');
}

function isPricedTollRoad(match: MatchedSegment | undefined): boolean {
  return match?.road !== undefined && !match.road.hasUnlistedTolls && match.segment.tags.toll === 'yes';
}

/** Returns the segments on which a toll or fare may be due that no scheme prices. */
export function findUnpricedSegments(
  tariffs: Tariffs,
  matches: readonly MatchedSegment[],
  vehicle: VehicleProfile,
): RoadSegment[] {
  const isTruck = getTollClass(vehicle) === 'truck';
  const indexes = [...matches.keys()].filter(index =>
    hasUnlistedToll(tariffs, getItem(matches, index), isTruck),
  );

  return splitIntoRuns(indexes, (previous, next) => next === previous + 1).flatMap(run => {
    const segments = run.map(index => getItem(matches, index).segment);
    const neighbors = [matches[getItem(run, 0) - 1], matches[getLastItem(run) + 1]];
    const isApproach =
      neighbors.some(isPricedTollRoad) &&
      !segments.some(segment => segment.isFerry) &&
      sumBy(segments, segment => segment.lengthM) <= MAX_APPROACH_LENGTH_M;
    return isApproach ? [] : segments;
  });
}

function formatRoadNames(segments: readonly RoadSegment[]): string {
  const names = new Set(segments.map(segment => segment.tags.ref ?? segment.name).filter(Boolean));
  return [...names].slice(0, MAX_LISTED_ROAD_COUNT).join(', ').slice(0, MAX_LABEL_LENGTH);
}

/** Returns one item without an amount for each country. */
export function createUnknownTolls(unpricedSegments: readonly RoadSegment[]): TollItem[] {
  return [...groupItems(unpricedSegments, segment => segment.country ?? '')].map(([country, segments]) => ({
    country,
    scheme: formatRoadNames(segments),
    kind: 'section',
    distanceKm: Math.round(sumBy(segments, segment => segment.lengthM)) / 1000,
    ratePerKm: null,
    dayCount: null,
    amount: null,
    isEstimate: false,
    validFrom: null,
  }));
}
