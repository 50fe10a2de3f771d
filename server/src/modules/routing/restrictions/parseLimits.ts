import type {Tags} from '../../../region/osm/types';
import {parseTagRules} from './conditionalRules';
import {parseMeters, parseTonnes, splitQuantities} from './quantities';
import {
  MAX_RIGID_LENGTH_M,
  type Direction,
  type Limit,
  type Restriction,
  type VehicleClass,
} from './restriction';

interface LimitTag {
  kind: Limit['kind'];
  parseValue(text: string): number | null;
  isTruckOnly?: true;
}

const BELOW_DEFAULT_HEIGHT_M = 3.5;
const UNSIGNED_RESTRICTOR_HEIGHT_M = 2;
const MIN_UNITLESS_CENTIMETERS = 150;

function parseHeight(text: string): number | null {
  if (text === 'below_default') return BELOW_DEFAULT_HEIGHT_M;
  const value = parseMeters(text);
  return value && value >= MIN_UNITLESS_CENTIMETERS ? value / 100 : value;
}

const parseCombinationBan = (text: string) => (text === 'no' ? MAX_RIGID_LENGTH_M : null);
const parseBogieAxleLoad = (text: string) => (parseTonnes(text) ?? 0) / 2;

const LIMIT_TAGS = new Map<string, LimitTag>([
  ['maxheight', {kind: 'height', parseValue: parseHeight}],
  ['maxwidth', {kind: 'width', parseValue: parseMeters}],
  ['width', {kind: 'width', parseValue: parseMeters}],
  ['maxlength', {kind: 'length', parseValue: parseMeters}],
  ['hgv_articulated', {kind: 'length', parseValue: parseCombinationBan, isTruckOnly: true}],
  ['trailer', {kind: 'length', parseValue: parseCombinationBan, isTruckOnly: true}],
  ['maxweight', {kind: 'weight', parseValue: parseTonnes}],
  ['maxweightrating', {kind: 'weight', parseValue: parseTonnes}],
  ['maxgcweight', {kind: 'weight', parseValue: parseTonnes}],
  ['maxgcweightrating', {kind: 'weight', parseValue: parseTonnes}],
  ['maxaxleload', {kind: 'axle_load', parseValue: parseTonnes, isTruckOnly: true}],
  ['maxbogieweight', {kind: 'axle_load', parseValue: parseBogieAxleLoad, isTruckOnly: true}],
  ['maxaxles', {kind: 'axle_count', parseValue: Number, isTruckOnly: true}],
]);

// prettier-ignore
const COMMON_QUALIFIERS = [
  'physical', 'legal', 'signed', 'both', 'lanes', 'conditional', 'vehicle', 'motor_vehicle', 'motorcar',
];
const TRUCK_QUALIFIERS = ['hgv', 'hgv_articulated', 'goods'];
// The parts of an arch.
const HEIGHT_QUALIFIERS = ['left', 'right', 'middle', 'center'];
const DESTINATION_EXEMPTION = /\b(none|no)\s*@[^@]*\b(destination|delivery)\b/;

function parseLimitValues(key: string, text: string, limitTag: LimitTag): number[] {
  const limits = splitQuantities(text).map(part => limitTag.parseValue(part) || Infinity);
  // A narrow or weak lane, as in roadworks, leaves the other lanes open. A driver cannot see a low one.
  const isLaneChoice = key.includes(':lanes') && limitTag.kind !== 'height';
  return (isLaneChoice ? [Math.max(...limits)] : limits).filter(Number.isFinite);
}

function parseLimitTag(tags: Tags, key: string, limitTag: LimitTag): Restriction[] {
  const {kind} = limitTag;
  const text = tags[key] ?? '';
  // No exemption makes a bridge higher or a gap wider.
  const isDestinationExempt =
    kind !== 'height' &&
    kind !== 'width' &&
    (DESTINATION_EXEMPTION.test(tags[`${key}:conditional`] ?? '') || tags[`${key}:destination`] === 'none');

  return parseTagRules(text).flatMap(({value, period}) =>
    parseLimitValues(key, value, limitTag).map(limit => ({kind, limit, isDestinationExempt, period})),
  );
}

/** Returns the limits on dimensions and weights. Each value of a list is a limit of its own. */
export function parseLimits(tags: Tags, vehicleClass: VehicleClass, direction: Direction): Restriction[] {
  const isTruck = vehicleClass === 'truck';
  const isApplicable = (qualifier: string, {kind}: LimitTag) =>
    qualifier === direction ||
    COMMON_QUALIFIERS.includes(qualifier) ||
    (isTruck && TRUCK_QUALIFIERS.includes(qualifier)) ||
    (kind === 'height' && HEIGHT_QUALIFIERS.includes(qualifier));

  const limits = Object.keys(tags).flatMap(key => {
    const [baseKey = '', ...qualifiers] = key.split(':');
    const limitTag = LIMIT_TAGS.get(baseKey);
    if (!limitTag || (limitTag.isTruckOnly && !isTruck)) return [];
    if (!qualifiers.every(qualifier => isApplicable(qualifier, limitTag))) return [];
    // A vehicle may be wider than a painted lane.
    if (key.startsWith('width:lanes')) return [];
    return parseLimitTag(tags, key, limitTag);
  });

  if (tags.barrier === 'height_restrictor' && !limits.some(({kind}) => kind === 'height'))
    limits.push({
      kind: 'height',
      limit: UNSIGNED_RESTRICTOR_HEIGHT_M,
      isDestinationExempt: false,
      period: null,
    });
  return limits;
}
