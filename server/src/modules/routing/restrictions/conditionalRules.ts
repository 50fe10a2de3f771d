import {TUNNEL_CODES} from '@domain/hazmat';
import {MAX_LIGHT_VEHICLE_WEIGHT_T} from '@domain/vehicle';
import {parseMeters, parseTonnes} from './quantities';
import {MAX_RIGID_LENGTH_M, type Limit, type RestrictionSubject} from './restriction';
import {parseTimePeriod, type TimeRule} from './timePeriod';

/** One `value @ condition` of a conditional tag. */
export interface ConditionalRule {
  value: string;
  /** Set by a condition such as `weight>7.5`. */
  subject: RestrictionSubject | null;
  period: TimeRule[] | null;
}

// A semicolon separates rules only outside parentheses and before another "@".
const RULE_SEPARATOR = /;(?![^(]*\))(?=[^;]*@)/;
const COMPARISON = /(weight|axleload|axles|length|height|width)(?:rating)?\s*(>=?|≥)(.+)/;
const TERM_SEPARATOR = /\s+(?:AND|OR)\s+|[;&]|,(?!\d)/i;
const CONJUNCTION = /\sAND\s|&/i;
const INCLUSIVE_MARGIN = 0.01;

const QUANTITIES: Record<string, {kind: Limit['kind']; parseValue(text: string): number | null}> = {
  weight: {kind: 'weight', parseValue: parseTonnes},
  axleload: {kind: 'axle_load', parseValue: parseTonnes},
  axles: {kind: 'axle_count', parseValue: Number},
  length: {kind: 'length', parseValue: parseMeters},
  height: {kind: 'height', parseValue: parseMeters},
  width: {kind: 'width', parseValue: parseMeters},
};

const NAMED_SUBJECTS = new Map<string, RestrictionSubject>([
  ['vehicle', {kind: 'access'}],
  ['motor_vehicle', {kind: 'access'}],
  ['hgv', {kind: 'weight', limit: MAX_LIGHT_VEHICLE_WEIGHT_T}],
  ['trailer', {kind: 'length', limit: MAX_RIGID_LENGTH_M}],
  ['hazmat', {kind: 'hazmat'}],
  ['hazmat:water', {kind: 'water'}],
  ...TUNNEL_CODES.map(category => [`hazmat:${category}`, {kind: 'tunnel', category}] as const),
]);

function parseComparison(term: string): Limit | null {
  const [, name = '', operator, valueText = ''] = COMPARISON.exec(term) ?? [];
  const quantity = QUANTITIES[name];
  const value = quantity?.parseValue(valueText);
  if (!quantity || !value) return null;
  return {kind: quantity.kind, limit: operator === '>' ? value : value - INCLUSIVE_MARGIN};
}

/** Each subject gets a rule of its own, which can only widen a condition that joins them with AND. */
function parseRule(ruleText: string): ConditionalRule[] {
  const [value = '', condition = ''] = ruleText.split('@').map(part => part.replace(/[()]/g, '').trim());
  const period =
    condition
      .split(/\s+AND\s+/i)
      .map(parseTimePeriod)
      .findLast(rules => rules.length > 0) ?? null;
  const subjects = condition
    .split(TERM_SEPARATOR)
    .flatMap(term => NAMED_SUBJECTS.get(term.trim()) ?? parseComparison(term) ?? []);
  if (subjects.length > 0 && CONJUNCTION.test(condition))
    return subjects.map(subject => ({value, subject, period}));

  const subjectRules = subjects.map(subject => ({value, subject, period: null}));
  return period ? [...subjectRules, {value, subject: null, period}] : subjectRules;
}

/** Omits rules whose condition is neither a time nor a property of the vehicle, such as `wet`. */
export function parseConditionalRules(text: string | undefined): ConditionalRule[] {
  if (!text?.includes('@')) return [];
  return text.split(RULE_SEPARATOR).flatMap(parseRule);
}

/** Also accepts a value without a condition. */
export function parseTagRules(text: string): ConditionalRule[] {
  return text.includes('@') ? parseConditionalRules(text) : [{value: text, subject: null, period: null}];
}
