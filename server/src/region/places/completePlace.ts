import {iso1A2Code} from '@rapideditor/country-coder';
import Flatbush from 'flatbush';
import {getItem} from '@domain/arrays';
import {getDistanceM, getMetersPerLonDegree, METERS_PER_DEGREE, type LatLon} from '@domain/geometry';
import type {IndexedPlace} from '../../modules/geocode/indexedPlace';
import {getKeyTexts} from '../../modules/geocode/text/nameKeys';
import type {PlaceCatalog, PlaceDraft, Settlement} from './placeCatalog';
import {expandBilingualNames, TOWN_IMPORTANCE} from './placeTags';

const MAX_NEIGHBOR_DISTANCE_M = 700;
const MAX_DISTRICT_DISTANCE_M = 5000;
const MAX_TOWN_DISTANCE_M = 40_000;
const NEARBY_DISTRICT_COUNT = 4;
const NEARBY_TOWN_COUNT = 12;

/** Returns a function that lists the `maxCount` items nearest to a point, within `maxDistanceM`. */
function createNearestFinder<Item extends LatLon>(items: Item[], maxCount: number, maxDistanceM: number) {
  if (items.length === 0) return (): Item[] => [];
  const metersPerLonDegree = getMetersPerLonDegree(getItem(items, 0).lat);
  const index = new Flatbush(items.length);
  for (const {lat, lon} of items) index.add(lon * metersPerLonDegree, lat * METERS_PER_DEGREE);
  index.finish();
  return ({lat, lon}: LatLon) =>
    index
      .neighbors(lon * metersPerLonDegree, lat * METERS_PER_DEGREE, maxCount, maxDistanceM)
      .map(itemIndex => getItem(items, itemIndex));
}

/** Returns the name of the settlement that is nearest in proportion to its size. */
function selectCityName(point: LatLon, settlements: Settlement[]): string {
  const getRelativeDistance = (settlement: Settlement) =>
    getDistanceM(point, settlement) / settlement.radiusM;
  const [nearest] = settlements
    .filter(settlement => getRelativeDistance(settlement) <= 1)
    .sort((left, right) => getRelativeDistance(left) - getRelativeDistance(right));
  return nearest?.names[0] ?? '';
}

/** Returns a function that adds to a place its city, if the map gives none, its country and its area keys. */
export function createPlaceCompleter(catalog: PlaceCatalog): (place: PlaceDraft) => IndexedPlace {
  const settlements = catalog.settlements.map(settlement => ({
    ...settlement,
    keys: getKeyTexts(settlement.names, 'settlement'),
  }));
  const towns = settlements.filter(settlement => settlement.importance >= TOWN_IMPORTANCE);
  const districts = settlements.filter(settlement => settlement.isAddressPart);
  const findTowns = createNearestFinder(towns, NEARBY_TOWN_COUNT, MAX_TOWN_DISTANCE_M);
  const findDistricts = createNearestFinder(districts, NEARBY_DISTRICT_COUNT, MAX_DISTRICT_DISTANCE_M);
  const findNeighbors = createNearestFinder(
    catalog.places.filter(place => place.city),
    1,
    MAX_NEIGHBOR_DISTANCE_M,
  );

  return place => {
    const nearbyDistricts = findDistricts(place);
    const nearbySettlements = [...nearbyDistricts, ...findTowns(place)];
    const city = place.city || findNeighbors(place)[0]?.city || selectCityName(place, nearbySettlements);
    const cityKeys =
      nearbySettlements.find(settlement => settlement.names.includes(city))?.keys ??
      getKeyTexts(expandBilingualNames([city]), 'settlement');
    return {
      ...place,
      city,
      countryCode: iso1A2Code([place.lon, place.lat]) ?? '',
      areaKeys: [
        ...cityKeys,
        ...getKeyTexts([place.postcode], 'postcode'),
        ...getKeyTexts([place.street], 'street'),
      ],
      nearbyKeys: [...new Set(nearbyDistricts.flatMap(district => district.keys))].filter(
        key => !cityKeys.includes(key),
      ),
    };
  };
}
