import type {LatLon} from '@domain/geometry';
import type {IndexedPlace, StreetPoint} from '../indexedPlace';
import type {GeocodeResult} from '../schemas';
import {getHouseKey} from '../text/houseNumbers';
import {COSTS} from './costs';
import type {PlaceMatch} from './matchPlace';

export interface LocatedMatch {
  place: IndexedPlace;
  /** The number on a street, as displayed. */
  houseNumber: string;
  point: LatLon;
  precision: GeocodeResult['precision'];
  cost: number;
  isConfirmed: boolean;
}

/** The difference between two house numbers that costs half of `COSTS.houseNumberGap`. */
const HALF_COST_GAP = 10;

/** Returns the buildings that the match may mean. `houses` are those of its street with the nearest number. */
export function locateMatch(match: PlaceMatch, houses: StreetPoint[]): LocatedMatch[] {
  const {place, houseNumber, cost} = match;
  if (!houseNumber) return [{...match, houseNumber: '', point: place, precision: place.kind}];

  const typedKey = getHouseKey(houseNumber.text);
  const buildings = houses.flatMap((house): LocatedMatch[] => {
    const building = {...match, houseNumber: house.houseNumber, point: house, precision: 'address' as const};
    const partCost = cost + COSTS.houseNumberPart;
    if (getHouseKey(house.houseNumber) === typedKey) return [building];
    if (house.houseKey === typedKey) return [{...building, cost: partCost}];
    // The typed number is a range or has a unit, as in "42/5", and the map has its first part.
    if (typedKey.startsWith(`${house.houseKey}-`))
      return [{...building, houseNumber: houseNumber.text, cost: partCost}];
    return [];
  });
  if (buildings.length > 0) return buildings;

  const [nearestHouse] = houses;
  const gap = Math.abs((nearestHouse?.houseValue ?? Infinity) - houseNumber.value);
  const gapCost = COSTS.houseNumberGap * (1 - HALF_COST_GAP / (gap + HALF_COST_GAP));
  return [
    {
      ...match,
      houseNumber: houseNumber.text,
      point: nearestHouse ?? place,
      precision: 'approximate',
      cost: cost + COSTS.missingHouseNumber + gapCost,
    },
  ];
}
