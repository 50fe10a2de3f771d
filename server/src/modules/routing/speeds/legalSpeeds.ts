import {MAX_LIGHT_VEHICLE_WEIGHT_T, type VehicleProfile} from '@domain/vehicle';
import {parseConditionalRules} from '../restrictions/conditionalRules';
import {appliesToVehicle, MAX_RIGID_LENGTH_M, type Direction} from '../restrictions/restriction';
import type {TimeRule} from '../restrictions/timePeriod';
import type {RoadSegment} from '../roadSegment';
import type {RoutingProfile} from '../routingContext';
import countrySpeeds from './countrySpeeds.json';

/** Each list is in km/h for motorways, expressways and other rural roads. Null means no limit. */
interface CountrySpeeds {
  /** Applies where no sign does. */
  defaultKmh: (number | null)[];
  /** Apply to the vehicles of `when`, whatever the signs permit. */
  caps: {
    when: {type?: string; aboveWeightT?: number; isCombination?: boolean; hasHazmat?: boolean};
    kmh: number[];
  }[];
}

export interface RoadSpeeds {
  /** The limit to show; null when there is none or it is unknown. */
  limitKmh: number | null;
  timedLimits: {limitKmh: number; period: TimeRule[]}[];
  /** The highest speed that a duration may assume. */
  maxSpeedKmh: number;
}

type Road = Pick<RoadSegment, 'country' | 'roadClass' | 'tags'>;

const SPEEDS_BY_COUNTRY: Record<string, CountrySpeeds> = countrySpeeds.countries;
const [MOTORWAY_INDEX, EXPRESSWAY_INDEX, RURAL_INDEX] = [0, 1, 2];
const URBAN_LIMIT_KMH = 50;
const WALKING_LIMIT_KMH = 7;
// Directive 92/6/EEC.
const SPEED_LIMITER_KMH = 90;
const CRUISING_SPEED_KMH = {car: 130, van: 120, truck: 120};
const KILOMETERS_PER_MILE = 1.609344;

export function getTopSpeedKmh({type, grossWeightT}: VehicleProfile): number {
  return grossWeightT > MAX_LIGHT_VEHICLE_WEIGHT_T ? SPEED_LIMITER_KMH : CRUISING_SPEED_KMH[type];
}

function parseSpeedKmh(text: string | undefined): number | null {
  if (!text) return null;
  if (text === 'none') return Infinity;
  if (/walk|living_street/.test(text)) return WALKING_LIMIT_KMH;
  const [, value, unit] = /^(?:[A-Z]{2}:(?:zone:?)?)?([1-9]\d*)\s*(mph)?/.exec(text) ?? [];
  return value ? Math.round(Number(value) * (unit ? KILOMETERS_PER_MILE : 1)) : null;
}

function getRoadTypeIndex({roadClass, tags}: Road): number {
  if (roadClass === 'motorway') return MOTORWAY_INDEX;
  return tags.motorroad === 'yes' && tags.oneway === 'yes' ? EXPRESSWAY_INDEX : RURAL_INDEX;
}

/** Returns null when the map does not tell whether the road is in a built-up area. */
function getDefaultLimitKmh(road: Road): number | null {
  const {tags, roadClass, country} = road;
  const zone = [tags.maxspeed, tags['maxspeed:type'], tags['source:maxspeed'], tags['zone:traffic']].join();
  if (zone.includes('urban') || roadClass === 'residential') return URBAN_LIMIT_KMH;
  const roadTypeIndex = getRoadTypeIndex(road);
  const defaultKmh = SPEEDS_BY_COUNTRY[country ?? '']?.defaultKmh;
  if (!defaultKmh || (roadTypeIndex === RURAL_INDEX && !zone.includes('rural'))) return null;
  return defaultKmh[roadTypeIndex] ?? Infinity;
}

function getVehicleCapKmh(road: Road, {vehicle, hazmat}: RoutingProfile): number {
  const caps = (SPEEDS_BY_COUNTRY[road.country ?? '']?.caps ?? []).filter(
    ({when}) =>
      (when.type ?? vehicle.type) === vehicle.type &&
      vehicle.grossWeightT > (when.aboveWeightT ?? 0) &&
      (!when.isCombination || vehicle.lengthM > MAX_RIGID_LENGTH_M) &&
      (!when.hasHazmat || hazmat.hasHazmat),
  );
  const limiterKmh = vehicle.grossWeightT > MAX_LIGHT_VEHICLE_WEIGHT_T ? SPEED_LIMITER_KMH : Infinity;
  return Math.min(limiterKmh, ...caps.map(({kmh}) => kmh[getRoadTypeIndex(road)] ?? Infinity));
}

export function getRoadSpeeds(road: Road, direction: Direction, profile: RoutingProfile): RoadSpeeds {
  const {vehicle, hazmat} = profile;
  const isTruck = vehicle.type === 'truck';
  const readSign = (key: string) => parseSpeedKmh(road.tags[`${key}:${direction}`] ?? road.tags[key]);
  const conditionalLimits = (isTruck ? ['maxspeed', 'maxspeed:hgv'] : ['maxspeed'])
    .flatMap(key =>
      parseConditionalRules(road.tags[`${key}:${direction}:conditional`] ?? road.tags[`${key}:conditional`]),
    )
    .filter(({subject}) => !subject || appliesToVehicle(subject, vehicle, hazmat))
    .map(({value, period}) => ({limitKmh: parseSpeedKmh(value) ?? Infinity, period}));

  const generalLimitKmh = readSign('maxspeed') ?? readSign('zone:maxspeed') ?? getDefaultLimitKmh(road);
  const specificLimitKmh = Math.min(
    (isTruck ? readSign('maxspeed:hgv') : null) ?? Infinity,
    (hazmat.hasHazmat ? readSign('maxspeed:hazmat') : null) ?? Infinity,
    ...conditionalLimits.filter(({period}) => !period).map(limit => limit.limitKmh),
  );
  const limitKmh = Math.min(generalLimitKmh ?? Infinity, specificLimitKmh, getVehicleCapKmh(road, profile));
  const isKnown = generalLimitKmh !== null || specificLimitKmh < Infinity;
  const ruralLimitKmh = SPEEDS_BY_COUNTRY[road.country ?? '']?.defaultKmh[RURAL_INDEX] ?? Infinity;

  return {
    limitKmh: isKnown && limitKmh < Infinity ? limitKmh : null,
    timedLimits: conditionalLimits.flatMap(({limitKmh: timedKmh, period}) =>
      period && timedKmh < limitKmh ? {limitKmh: timedKmh, period} : [],
    ),
    maxSpeedKmh: Math.min(limitKmh, generalLimitKmh ?? ruralLimitKmh, getTopSpeedKmh(vehicle)),
  };
}
