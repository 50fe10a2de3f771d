import {parseMeters, parseTonnes} from './quantities';
import type {RestrictionSubject} from './restriction';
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
const COMPARISON = /^(?:max)?(weight|axleload|length|height|width)(?:rating)?\s*(>=?)(.+)$/;
const INCLUSIVE_MARGIN = 0.01;

function parseSubject(term: string): RestrictionSubject | null {
  if (term === 'hazmat') return {kind: 'hazmat'};
  if (term === 'hazmat:water') return {kind: 'water'};

  const [, name, operator, quantity = ''] = COMPARISON.exec(term) ?? [];
  const isLength = name === 'length' || name === 'height' || name === 'width';
  const value = isLength ? parseMeters(quantity) : parseTonnes(quantity);
  if (!value) return null;
  const limit = operator === '>=' ? value - INCLUSIVE_MARGIN : value;
  if (isLength) return {kind: name, limit};
  return {kind: name === 'axleload' ? 'axle_load' : 'weight', limit};
}

function parseRule(ruleText: string): ConditionalRule | null {
  const [value = '', condition = ''] = ruleText.split('@');
  const rule: ConditionalRule = {value: value.trim(), subject: null, period: null};
  for (const term of condition
    .replace(/[()]/g, '')
    .trim()
    .split(/\s+AND\s+/i)) {
    const period = parseTimePeriod(term);
    if (period.length > 0) rule.period = period;
    rule.subject ??= parseSubject(term);
  }
  return rule.subject || rule.period ? rule : null;
}

/** Omits rules whose condition is neither a time nor a property of the vehicle, such as `wet`. */
export function parseConditionalRules(text: string | undefined): ConditionalRule[] {
  if (!text?.includes('@')) return [];
  return text.split(RULE_SEPARATOR).flatMap(ruleText => parseRule(ruleText) ?? []);
}
