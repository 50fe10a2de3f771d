import type {Tags} from '../../../region/osm/types';
import {parseConditionalRules} from './conditionalRules';
import {parseMeters, parseTonnes} from './quantities';
import type {Direction, Limit, Restriction, VehicleClass} from './restriction';

interface LimitTag {
  kind: Limit['kind'];
  parseValue(text: string): number | null;
  isTruckOnly?: true;
}

const BELOW_DEFAULT_HEIGHT_M = 3.5;
const UNSIGNED_RESTRICTOR_HEIGHT_M = 2;
// Directive 96/53/EC: a longer vehicle is articulated or has a trailer.
export const MAX_RIGID_LENGTH_M = 12;

const parseHeight = (text: string) => (text === 'below_default' ? BELOW_DEFAULT_HEIGHT_M : parseMeters(text));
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

const COMMON_QUALIFIERS = [
  'physical',
  'legal',
  'lanes',
  'conditional',
  'vehicle',
  'motor_vehicle',
  'motorcar',
];
const TRUCK_QUALIFIERS = ['hgv', 'goods'];
const DESTINATION_EXEMPTION = /\b(none|no)\s*@[^@]*\b(destination|delivery)\b/;

function parseLimitTag(tags: Tags, key: string, limitTag: LimitTag): Restriction[] {
  const {kind} = limitTag;
  const text = tags[key] ?? '';
  // No exemption makes a bridge higher or a gap wider.
  const isDestinationExempt =
    kind !== 'height' &&
    kind !== 'width' &&
    (DESTINATION_EXEMPTION.test(tags[`${key}:conditional`] ?? '') || tags[`${key}:destination`] === 'none');

  const rules = text.includes('@') ? parseConditionalRules(text) : [{value: text, period: null}];
  return rules.flatMap(({value, period}) =>
    value.split(/[;|]/).flatMap(part => {
      const limit = limitTag.parseValue(part.trim());
      return limit ? {kind, limit, isDestinationExempt, period} : [];
    }),
  );
}

/** Returns the limits on dimensions and weights. Each value of a list or of a lane is a limit of its own. */
export function parseLimits(tags: Tags, vehicleClass: VehicleClass, direction: Direction): Restriction[] {
  const isTruck = vehicleClass === 'truck';
  const isApplicable = (qualifier: string) =>
    qualifier === direction ||
    COMMON_QUALIFIERS.includes(qualifier) ||
    (isTruck && TRUCK_QUALIFIERS.includes(qualifier));

  const limits = Object.keys(tags).flatMap(key => {
    const [baseKey = '', ...qualifiers] = key.split(':');
    const limitTag = LIMIT_TAGS.get(baseKey);
    if (!limitTag || (limitTag.isTruckOnly && !isTruck) || !qualifiers.every(isApplicable)) return [];
    // A narrow or weak lane, as in roadworks, leaves the other lanes open. A driver cannot see a low one.
    if (qualifiers.includes('lanes') && limitTag.kind !== 'height') return [];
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
