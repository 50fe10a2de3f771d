import type {Tags} from '../../../region/osm/types';
import {parseConditionalRules, parseTagRules, type ConditionalRule} from './conditionalRules';
import type {Direction, Restriction, VehicleClass} from './restriction';

/** Least restrictive first. */
const ACCESS_LEVELS = ['yes', 'destination', 'no'] as const;
export type AccessLevel = (typeof ACCESS_LEVELS)[number];

const DESTINATION_VALUE =
  /^(destination|delivery|customers|private|permit|residents|employees|local|restricted)$/;
const PROHIBITED_VALUE = /^(no|agricultural|forestry|emergency|military|psv|bus|taxi|construction)$/;

/** Most specific first. */
const ACCESS_KEYS: Record<VehicleClass, string[]> = {
  light: ['motorcar', 'motor_vehicle', 'vehicle', 'access'],
  truck: ['hgv', 'motor_vehicle', 'vehicle', 'access'],
};
// A ban on these smaller vehicles also binds a truck, but their permission does not extend to it.
const SMALLER_VEHICLE_KEYS = ['goods', 'motorcar'];

/** A list such as `agricultural;destination`, or of lanes, names alternatives. The least restrictive counts. */
export function parseAccessLevel(text: string): AccessLevel {
  const levels = text.split(/[;,|]/).map((part): AccessLevel => {
    const value = part.trim().toLowerCase();
    if (PROHIBITED_VALUE.test(value)) return 'no';
    return DESTINATION_VALUE.test(value) ? 'destination' : 'yes';
  });
  return ACCESS_LEVELS.find(level => levels.includes(level)) ?? 'yes';
}

function getAccessValue(tags: Tags, key: string, direction: Direction): string | undefined {
  const value = tags[`${key}:${direction}`] ?? tags[key] ?? tags[`access:${key}`];
  return value?.includes('@') ? undefined : value;
}

function getInheritedKeys(tags: Tags, vehicleClass: VehicleClass, direction: Direction): string[] {
  return vehicleClass === 'truck' && !getAccessValue(tags, 'hgv', direction) ? SMALLER_VEHICLE_KEYS : [];
}

/** Returns the access that holds at all times. */
function getAccessLevel(tags: Tags, vehicleClass: VehicleClass, direction: Direction): AccessLevel {
  const getValue = (key: string) => getAccessValue(tags, key, direction);
  const getLaneValues = (key: string) => getValue(`${key}:lanes`) ?? getValue(key);
  const levels = [
    ACCESS_KEYS[vehicleClass].map(getValue).find(value => value !== undefined),
    ACCESS_KEYS[vehicleClass].map(getLaneValues).find(value => value !== undefined),
    ...getInheritedKeys(tags, vehicleClass, direction).map(getValue),
  ].map(value => parseAccessLevel(value ?? 'yes'));
  return ACCESS_LEVELS.findLast(level => levels.includes(level)) ?? 'yes';
}

/** Valhalla enforces only the plain `oneway`, and none for a class of vehicles or with a condition. */
function listOneWayRules(tags: Tags, accessKeys: string[], direction: Direction): ConditionalRule[] {
  const closingValue = direction === 'forward' ? '-1' : 'yes';
  return ['oneway:conditional', ...accessKeys.flatMap(key => [`oneway:${key}`, `oneway:${key}:conditional`])]
    .flatMap(key => parseTagRules(tags[key] ?? ''))
    .filter(rule => rule.value === closingValue)
    .map(rule => ({...rule, value: 'no'}));
}

/** A conditional permission is ignored: it could only relax a restriction. */
export function parseAccess(tags: Tags, vehicleClass: VehicleClass, direction: Direction): Restriction[] {
  const accessKeys = [...ACCESS_KEYS[vehicleClass], ...getInheritedKeys(tags, vehicleClass, direction)];
  const conditionalRules = accessKeys
    .flatMap(key => [key, `${key}:${direction}`, `access:${key}`])
    .flatMap(key => [tags[key], tags[`${key}:conditional`]])
    .flatMap(parseConditionalRules);
  const permanentRule = {value: getAccessLevel(tags, vehicleClass, direction), subject: null, period: null};
  const rules = [permanentRule, ...conditionalRules, ...listOneWayRules(tags, accessKeys, direction)];

  return rules.flatMap(({value, subject, period}) => {
    const level = parseAccessLevel(value);
    if (level === 'yes') return [];
    return {...(subject ?? {kind: 'access'}), isDestinationExempt: level === 'destination', period};
  });
}
