import type {LatLon} from '@domain/geometry';
import type {Database} from '../../db/database';
import type {IndexedPlace} from './indexedPlace';
import {locateMatch, type LocatedMatch} from './ranking/locateMatch';
import {matchPlace} from './ranking/matchPlace';
import {MAX_COST_SPREAD, rankMatches} from './ranking/rankMatches';
import {listNearestHouses, listPlacesByKey, listPlacesByPrefix} from './repository';
import type {GeocodeResult} from './schemas';
import {
  findAreaPrefix,
  listCorrectedKeys,
  listExactKeys,
  listKeyPrefixes,
  omitAreaSpans,
} from './text/lookupKeys';
import {getKeyTexts} from './text/nameKeys';
import {parseQuery, type ParsedQuery} from './text/parseQuery';

async function matchPlaces(
  db: Database,
  regionVersion: number,
  query: ParsedQuery,
  places: IndexedPlace[],
): Promise<LocatedMatch[]> {
  const allMatches = places.flatMap(place => matchPlace(query, place) ?? []);
  const maxCost = Math.min(...allMatches.map(match => match.cost)) + MAX_COST_SPREAD;
  const matches = allMatches.filter(match => match.cost <= maxCost);

  const houseRequests = matches.flatMap(({place, houseNumber}) =>
    houseNumber ? [{placeId: place.id, houseValue: houseNumber.value}] : [],
  );
  const houses = houseRequests.length > 0 ? await listNearestHouses(db, regionVersion, houseRequests) : [];
  return matches.flatMap(match =>
    locateMatch(
      match,
      houses.filter(house => house.placeId === match.place.id),
    ),
  );
}

/** Looks the text up as typed. Unless that identifies one building, also tries completions and corrections. */
export async function searchIndex(
  db: Database,
  regionVersion: number,
  text: string,
  origin: LatLon | null,
): Promise<GeocodeResult[]> {
  const query = parseQuery(text);
  if (query.words.length === 0) return [];

  const selection = {
    regionVersion,
    queryKeys: listExactKeys(query),
    areaPrefix: findAreaPrefix(query),
    origin,
  };
  const exactPlaces = await listPlacesByKey(db, selection, selection.queryKeys);
  const exactMatches = await matchPlaces(db, regionVersion, query, exactPlaces);
  const results = rankMatches(exactMatches, origin);
  if (results[0]?.isExactMatch) return results;

  // A correctly spelled city needs no correction, and begins the names of very many places.
  const nameQuery = omitAreaSpans(
    query,
    new Set(exactPlaces.flatMap(place => getKeyTexts([place.city], 'settlement'))),
  );
  const similarPlaces = await Promise.all([
    listPlacesByPrefix(db, selection, listKeyPrefixes(nameQuery)),
    listPlacesByKey(db, selection, listCorrectedKeys(nameQuery)),
  ]);
  const newPlacesById = new Map(similarPlaces.flat().map(place => [place.id, place]));
  exactPlaces.forEach(place => newPlacesById.delete(place.id));
  const similarMatches = await matchPlaces(db, regionVersion, query, [...newPlacesById.values()]);
  return rankMatches([...exactMatches, ...similarMatches], origin);
}
