import {getItem, getLastItem} from '@domain/arrays';
import type {Hazard} from '@domain/directions';
import type {TollItem} from '@domain/toll';
import type {VehicleProfile} from '@domain/vehicle';
import {addToGroup, splitIntoRuns} from '../../grouping';
import type {RoadSegment} from '../routing/roadSegment';
import {PRICING_FUNCTIONS} from './pricing';
import {rateSegments, type MatchedSegment} from './ratedSegments';
import {createRoadMatcher} from './roadRules';
import type {Tariffs} from './tariffs';
import type {Scheme} from './tariffSchema';
import {createUnknownTolls, findUnpricedSegments} from './unknownTolls';

/** A shorter free stretch, such as a roundabout or a rest area, does not announce the toll again. */
const MAX_TOLL_GAP_M = 2000;

export interface RouteTolls {
  /** In the order in which the route meets the schemes, followed by tolls that no scheme prices. */
  tolls: TollItem[];
  tollStarts: Hazard[];
}

function matchSegments(tariffs: Tariffs, segments: readonly RoadSegment[]): MatchedSegment[] {
  const matches: MatchedSegment[] = [];
  const runs = splitIntoRuns(
    segments,
    (previous, next) => next.country === previous.country && next.isFerry === previous.isFerry,
  );
  for (const run of runs) {
    const {country, isFerry} = getItem(run, 0);
    const network = country && !isFerry ? tariffs.get(country) : undefined;
    const findRoad = createRoadMatcher(network?.roads ?? []);
    const defaultSchemes = network?.countrywideSchemes ?? [];
    for (const segment of run) {
      const road = findRoad(segment);
      matches.push({segment, road, schemes: road?.schemes ?? defaultSchemes});
    }
  }
  return matches;
}

function groupByScheme(matches: readonly MatchedSegment[]): Map<Scheme, MatchedSegment[]> {
  const groups = new Map<Scheme, MatchedSegment[]>();
  for (const match of matches) {
    for (const scheme of match.schemes) addToGroup(groups, scheme, match);
  }
  return groups;
}

function getEndOffsetM(segment: RoadSegment): number {
  return segment.offsetM + segment.lengthM;
}

function createTollStarts(chargedSegments: readonly RoadSegment[]): Hazard[] {
  const runs = splitIntoRuns(
    chargedSegments.toSorted((left, right) => left.offsetM - right.offsetM),
    (previous, next) =>
      next.country === previous.country && next.offsetM - getEndOffsetM(previous) <= MAX_TOLL_GAP_M,
  );
  return runs.flatMap(run => {
    const {offsetM, country} = getItem(run, 0);
    // A route that begins on a toll road, as every refresh on a motorway does, does not enter it.
    if (offsetM === 0 || country === null) return [];
    return {type: 'toll_start', country, offsetM, lengthM: getEndOffsetM(getLastItem(run)) - offsetM};
  });
}

/** Prices the whole route at once, because vignettes and day rates span its legs. */
export function calculateTolls(
  tariffs: Tariffs,
  routeSegments: readonly RoadSegment[],
  vehicle: VehicleProfile,
): RouteTolls {
  const matches = matchSegments(tariffs, routeSegments);
  const unpricedSegments = findUnpricedSegments(tariffs, matches, vehicle);
  const chargedSegments = [...unpricedSegments];
  const paidDayKeys = new Set<string>();
  const tolls: TollItem[] = [];

  for (const [scheme, schemeMatches] of groupByScheme(matches)) {
    const segments = rateSegments(scheme, schemeMatches, vehicle);
    if (segments.length === 0) continue;

    const items = PRICING_FUNCTIONS[scheme.kind]({scheme, segments, vehicle, paidDayKeys});
    tolls.push(...items);
    if (items.every(item => item.amount === 0)) continue;
    for (const {segment} of segments) chargedSegments.push(segment);
  }

  return {
    tolls: [...tolls, ...createUnknownTolls(unpricedSegments)],
    tollStarts: createTollStarts(chargedSegments),
  };
}
