import {getDistanceM, type LatLon} from '@domain/geometry';
import {findTimeZone} from '../findTimeZone';
import {formatPlace} from '../formatPlace';
import type {GeocodeResult} from '../schemas';
import {COSTS} from './costs';
import type {LocatedMatch} from './locateMatch';

const MAX_RESULT_COUNT = 8;
/** A match that costs this much more than the best one is not shown. */
export const MAX_COST_SPREAD = 0.9;
/** Another site whose cost is within this margin makes the best match ambiguous. */
const AMBIGUITY_COST_MARGIN = 0.2;
const SITE_RADIUS_M = 250;

function getRankingCost({cost, place, point}: LocatedMatch, origin: LatLon | null): number {
  const distanceKm = origin ? getDistanceM(origin, point) / 1000 : 0;
  return cost + COSTS.distance * Math.log1p(distanceKm) + COSTS.importance * place.importance;
}

const isBuilding = ({precision}: LocatedMatch) => precision === 'address' || precision === 'company';
const isSameSite = (left: LocatedMatch, right: LocatedMatch) =>
  getDistanceM(left.point, right.point) <= SITE_RADIUS_M;

function isRedundant(match: LocatedMatch, better: LocatedMatch): boolean {
  if (match.place.names[0] !== better.place.names[0]) return false;
  if (isBuilding(match)) return isBuilding(better) && isSameSite(match, better);
  if (match.place.city !== better.place.city) return false;
  if (match.precision === 'approximate' && better.precision === 'address') return true;
  return match.place.kind === better.place.kind && [better.place.postcode, ''].includes(match.place.postcode);
}

/** Compares costs without distance: being nearer to the user does not make an ambiguous address certain. */
function isUnambiguous(best: LocatedMatch, matches: LocatedMatch[]): boolean {
  return matches.every(match => match.cost > best.cost + AMBIGUITY_COST_MARGIN || isSameSite(match, best));
}

export function rankMatches(matches: LocatedMatch[], origin: LatLon | null): GeocodeResult[] {
  const maxCost = Math.min(...matches.map(match => match.cost)) + MAX_COST_SPREAD;
  const rankedMatches = matches
    .filter(match => match.cost <= maxCost)
    .map(match => ({...match, rankingCost: getRankingCost(match, origin)}))
    .sort((left, right) => left.rankingCost - right.rankingCost || left.place.id - right.place.id);

  const shownMatches: LocatedMatch[] = [];
  for (const match of rankedMatches) {
    if (!shownMatches.some(better => isRedundant(match, better))) shownMatches.push(match);
    if (shownMatches.length === MAX_RESULT_COUNT) break;
  }

  return shownMatches.map((match, index) => ({
    ...formatPlace(match.place, match.houseNumber),
    lat: match.point.lat,
    lon: match.point.lon,
    timeZone: findTimeZone(match.point),
    precision: match.precision,
    isExactMatch: index === 0 && match.isConfirmed && isBuilding(match) && isUnambiguous(match, matches),
  }));
}
