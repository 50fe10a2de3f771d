import {LOCALES} from '@domain/locale';
import type {PostalAddress} from '../../modules/geocode/indexedPlace';
import type {Tags} from '../osm/types';

export type PointOfInterestKind = 'fuel' | 'charging' | 'truck_parking';

export interface SettlementType {
  importance: number;
  /** How far from its centre an address can carry its name as the city. Zero for a part of a settlement. */
  radiusM: number;
  /** People add its name to an address, as in "Berlin-Tempelhof". */
  isAddressPart: boolean;
}

export const TOWN_IMPORTANCE = 0.6;

const SETTLEMENT_TYPES = new Map<string | undefined, SettlementType>([
  ['city', {importance: 1, radiusM: 25_000, isAddressPart: true}],
  ['town', {importance: TOWN_IMPORTANCE, radiusM: 10_000, isAddressPart: true}],
  ['village', {importance: 0.3, radiusM: 5000, isAddressPart: true}],
  ['hamlet', {importance: 0.1, radiusM: 1000, isAddressPart: true}],
  ['borough', {importance: 0.3, radiusM: 0, isAddressPart: true}],
  ['suburb', {importance: 0.3, radiusM: 0, isAddressPart: true}],
  ['quarter', {importance: 0.1, radiusM: 0, isAddressPart: false}],
  ['neighbourhood', {importance: 0, radiusM: 0, isAddressPart: false}],
  ['isolated_dwelling', {importance: 0, radiusM: 0, isAddressPart: false}],
]);

const NAME_TAGS = [
  'name',
  'brand',
  'alt_name',
  'official_name',
  'short_name',
  'int_name',
  ...LOCALES.map(locale => `name:${locale}`),
];
const COMPANY_TAGS = ['addr:housenumber', 'shop', 'office', 'craft', 'industrial', 'amenity', 'building'];
const COMPANY_LAND_USES = ['industrial', 'commercial', 'retail', 'port', 'quarry', 'farmyard'];
const REST_AREA_TYPES = ['services', 'rest_area'];
const ROAD_TYPE =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|service|pedestrian|track|road)$/;

/** Returns the displayed name first, then its alternatives and each half of a bilingual name. */
export function readNames(tags: Tags): string[] {
  const names = NAME_TAGS.filter(tag => tag in tags).flatMap(tag => tags[tag]?.split(';') ?? []);
  return expandBilingualNames(names).filter(name => /\p{L}/u.test(name));
}

export function expandBilingualNames(names: string[]): string[] {
  const halves = names.flatMap(name => name.split(/ [-/] /));
  return [...new Set([...names, ...halves].map(name => name.trim()))].filter(Boolean);
}

/** Where houses are numbered by village, the village's name is the `street`. */
export function readPostalAddress(tags: Tags): PostalAddress {
  const city = tags['addr:city'] ?? '';
  const village = tags['addr:place'] ?? tags['addr:hamlet'] ?? (tags['addr:conscriptionnumber'] ? city : '');
  const street = (tags['addr:street'] ?? village).trim();
  return {
    street,
    houseNumber: street && (tags['addr:housenumber'] ?? ''),
    postcode: tags['addr:postcode'] ?? '',
    city,
  };
}

export function findSettlementType(tags: Tags): SettlementType | undefined {
  return SETTLEMENT_TYPES.get(tags.place);
}

export function isRoad(tags: Tags): boolean {
  return ROAD_TYPE.test(tags.highway ?? '');
}

/** Includes every named site that a vehicle may deliver to or stop at. */
export function isCompany(tags: Tags): boolean {
  return (
    COMPANY_TAGS.some(tag => tags[tag]) ||
    COMPANY_LAND_USES.includes(tags.landuse ?? '') ||
    REST_AREA_TYPES.includes(tags.highway ?? '') ||
    tags.man_made === 'works' ||
    tags.aeroway === 'aerodrome'
  );
}

export function findPointOfInterestKind(tags: Tags): PointOfInterestKind | null {
  if (tags.amenity === 'fuel') return 'fuel';
  if (tags.amenity === 'charging_station') return 'charging';
  const admitsTrucks = tags.hgv === 'yes' || tags.hgv === 'designated' || Number(tags['capacity:hgv']) > 0;
  const isRestArea = REST_AREA_TYPES.includes(tags.highway ?? '') && tags.hgv !== 'no';
  return isRestArea || (tags.amenity === 'parking' && admitsTrucks) ? 'truck_parking' : null;
}

export function isIndexed(tags: Tags): boolean {
  if (tags['addr:housenumber']) return true;
  if ((tags.amenity || tags.highway) && findPointOfInterestKind(tags)) return true;
  if (tags.ref && isRoad(tags)) return true;
  return (
    Boolean(tags.name ?? tags.brand) && (isRoad(tags) || isCompany(tags) || Boolean(findSettlementType(tags)))
  );
}
