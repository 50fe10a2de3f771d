// Rewrites restrictions into the tags that Valhalla enforces. What they cannot express (axle counts, dates,
// a limit at certain hours) is left out of the graph and enforced by verification alone.
import {MAX_LIGHT_VEHICLE_WEIGHT_T} from '@domain/vehicle';
import {MAX_AXLES_BY_HAZMAT_BAN} from '../../modules/routing/engine/hazmatEncoding';
import {parseRestrictions, RESTRICTION_KEY} from '../../modules/routing/restrictions/parseRestrictions';
import {DIRECTIONS, type Direction, type Restriction} from '../../modules/routing/restrictions/restriction';
import {
  PUBLIC_HOLIDAY_INDEX,
  WEEKDAY_NAMES,
  type TimeRule,
} from '../../modules/routing/restrictions/timePeriod';
import type {Tags} from '../osm/types';
import type {WayRow} from '../repository';

type TagEntry = [key: string, value: string];
type WayTags = Pick<WayRow, 'tags' | 'nodeTags'>;

const REPLACED_KEY =
  /^(max(height|width|length|weight|axle)|hazmat|(hgv|motorcar|motor_vehicle|vehicle|access):.*conditional)/;
const LIMIT_KEYS = {
  height: 'maxheight',
  width: 'maxwidth',
  length: 'maxlength',
  weight: 'maxweight',
  axle_load: 'maxaxleload',
} as const;
// The lowest limit in Europe for heavy trucks on rural roads. Without it, Valhalla takes a country road to
// be as fast as a motorway. Reported durations use each country's own limits.
const RURAL_TRUCK_SPEED_KMH = 60;

function getPermanentRestrictions(restrictions: Restriction[]): Restriction[] {
  return restrictions.filter(({period}) => period === null);
}

function isClosed(restrictions: Restriction[]): boolean {
  return getPermanentRestrictions(restrictions).some(
    ({kind, isDestinationExempt}) => kind === 'access' && !isDestinationExempt,
  );
}

/** Valhalla stores one limit per kind, so a limit without exemption takes precedence. */
function createLimitTags(
  restrictions: Restriction[],
  kind: keyof typeof LIMIT_KEYS,
  suffix: string,
): TagEntry[] {
  const key = LIMIT_KEYS[kind] + suffix;
  const limits = restrictions
    .filter(restriction => 'limit' in restriction)
    .filter(limit => limit.kind === kind);
  const strictLimits = limits.filter(limit => !limit.isDestinationExempt);
  const formatLowest = (candidates: typeof limits) =>
    Math.min(...candidates.map(({limit}) => limit)).toFixed(2);

  if (strictLimits.length > 0) return [[key, formatLowest(strictLimits)]];
  if (limits.length === 0) return [];
  return [
    [key, formatLowest(limits)],
    [`${key}:conditional`, 'none @ destination'],
  ];
}

function createDirectionalTags(way: WayTags, direction: Direction): TagEntry[] {
  // Valhalla applies a weight limit to every vehicle, so one that addresses trucks must admit vans.
  const truckRestrictions = parseRestrictions(way, 'truck', direction).map(restriction =>
    restriction.kind === 'weight'
      ? {...restriction, limit: Math.max(restriction.limit, MAX_LIGHT_VEHICLE_WEIGHT_T)}
      : restriction,
  );
  const lightRestrictions = parseRestrictions(way, 'light', direction);
  const restrictions = getPermanentRestrictions([...truckRestrictions, ...lightRestrictions]);

  const entries = (['height', 'width', 'length', 'weight'] as const).flatMap(kind =>
    createLimitTags(restrictions, kind, `:${direction}`),
  );
  if (restrictions.some(({kind}) => kind === 'water')) entries.push([`hazmat:${direction}`, 'no']);
  if (isClosed(lightRestrictions)) entries.push([`motorcar:${direction}`, 'no']);
  if (isClosed(truckRestrictions)) entries.push([`hgv:${direction}`, 'no']);
  return entries;
}

function createHazmatTags(restrictions: Restriction[]): TagEntry[] {
  const axleCounts = restrictions.flatMap(restriction => {
    if (restriction.kind === 'tunnel') return MAX_AXLES_BY_HAZMAT_BAN[restriction.category];
    return restriction.kind === 'hazmat' ? MAX_AXLES_BY_HAZMAT_BAN.general : [];
  });
  return axleCounts.length > 0 ? [['maxaxles', String(Math.min(...axleCounts))]] : [];
}

function formatMinute(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map(part => String(part).padStart(2, '0')).join(':');
}

function formatTimeRule({dateRanges, weekdays, minuteRanges}: TimeRule): string[] {
  const dayNames = weekdays
    .filter(index => index !== PUBLIC_HOLIDAY_INDEX)
    .map(index => WEEKDAY_NAMES[index]);
  if (dateRanges.length > 0 || (weekdays.length > 0 && dayNames.length === 0)) return [];
  const hours = minuteRanges.map(({start, end}) => `${formatMinute(start)}-${formatMinute(end)}`);
  return [`${dayNames.join(',')} ${hours.join(',')}`.trim()];
}

/** Valhalla reads one rule per tag, and matches the key by its prefix. */
function createTimeBanTags(restrictions: Restriction[], key: string): TagEntry[] {
  const rules = restrictions
    .filter(({kind}) => kind === 'access')
    .flatMap(({period, isDestinationExempt}) =>
      (period ?? [])
        .flatMap(formatTimeRule)
        .map(time => `${isDestinationExempt ? 'destination' : 'no'} @ (${time})`),
    );
  return [...new Set(rules)].map((rule, index) => [`${key}:conditional:${index}`, rule]);
}

/** Returns the restrictions that hold in both directions, for the tags that Valhalla reads without one. */
function getTwoWayRestrictions(way: WayTags, vehicleClass: 'light' | 'truck'): Restriction[] {
  const backwardKeys = parseRestrictions(way, vehicleClass, 'backward').map(item => JSON.stringify(item));
  return parseRestrictions(way, vehicleClass, 'forward').filter(
    restriction => way.tags.oneway === 'yes' || backwardKeys.includes(JSON.stringify(restriction)),
  );
}

function createRestrictionTags(way: WayTags): TagEntry[] {
  const truckRestrictions = getTwoWayRestrictions(way, 'truck');
  return [
    ...DIRECTIONS.flatMap(direction => createDirectionalTags(way, direction)),
    ...createLimitTags(getPermanentRestrictions(truckRestrictions), 'axle_load', ''),
    ...createHazmatTags(getPermanentRestrictions(truckRestrictions)),
    ...createTimeBanTags(truckRestrictions, 'hgv'),
    ...createTimeBanTags(getTwoWayRestrictions(way, 'light'), 'motor_vehicle'),
  ];
}

function createTruckSpeedTags({highway = '', oneway, maxspeed}: Tags): TagEntry[] {
  const isCountryRoad =
    /^(primary|secondary|tertiary|unclassified)$/.test(highway) || (highway === 'trunk' && oneway !== 'yes');
  if (!isCountryRoad || Number(maxspeed) <= RURAL_TRUCK_SPEED_KMH) return [];
  return [['maxspeed:hgv', String(RURAL_TRUCK_SPEED_KMH)]];
}

export function normalizeTags(way: WayTags): Tags {
  const hasRestrictionTags = Object.keys({...way.tags, ...way.nodeTags}).some(key =>
    RESTRICTION_KEY.test(key),
  );
  return Object.fromEntries([
    ...createTruckSpeedTags(way.tags),
    ...Object.entries(way.tags).filter(([key]) => !REPLACED_KEY.test(key)),
    ...(hasRestrictionTags ? createRestrictionTags(way) : []),
  ]);
}
