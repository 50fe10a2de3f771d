import type {IndexedPlace} from '../indexedPlace';
import {isWithinEditDistance} from '../text/edits';
import {getNameKeys, type NameKey} from '../text/nameKeys';
import type {ParsedQuery, WordRange} from '../text/parseQuery';
import {COSTS} from './costs';

/** Words of the query that spell one of a place's names. */
export interface NameMatch extends WordRange {
  name: string;
  form: NameKey['form'];
  isSpelledExactly: boolean;
  cost: number;
}

const FORM_COSTS = {full: 0, core: COSTS.omittedGenericWords, partial: COSTS.partialName};
const MIN_LENGTH_FOR_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 10;

const getDigits = (text: string) => text.replace(/\D/g, '');

function getTypoCost(text: string, key: string): number {
  const maxEditCount = key.length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1;
  if (key.length < MIN_LENGTH_FOR_TYPO || !isWithinEditDistance(text, key, maxEditCount)) return Infinity;
  if (getDigits(text) !== getDigits(key)) return Infinity;
  return isWithinEditDistance(text, key, 1) ? COSTS.typo : COSTS.typo + COSTS.secondTypo;
}

function getPrefixCost(text: string, key: string, isAtQueryEnd: boolean): number {
  if (text.length < (isAtQueryEnd ? 2 : 3) || !key.startsWith(text)) return Infinity;
  const remainderCost = COSTS.prefixRemainder * (1 - text.length / key.length);
  return COSTS.prefix + remainderCost + (isAtQueryEnd ? 0 : COSTS.innerPrefix);
}

function matchKey(query: ParsedQuery, name: string, key: NameKey): NameMatch[] {
  const matches: NameMatch[] = [];
  for (const {startIndex, endIndex, fullText, coreText} of query.spans) {
    const text = key.form === 'full' ? fullText : coreText;
    if (!text) continue;
    const isSpelledExactly = text === key.text;
    const spellingCost = isSpelledExactly
      ? 0
      : Math.min(getTypoCost(text, key.text), getPrefixCost(text, key.text, endIndex === query.words.length));
    if (spellingCost === Infinity) continue;
    const cost = FORM_COSTS[key.form] + spellingCost;
    matches.push({startIndex, endIndex, name, form: key.form, isSpelledExactly, cost});
  }
  return matches;
}

/** Returns the cheapest match first. */
export function listNameMatches(query: ParsedQuery, place: IndexedPlace): NameMatch[] {
  return place.names
    .flatMap(name => getNameKeys(name, place.kind).flatMap(key => matchKey(query, name, key)))
    .sort((left, right) => left.cost - right.cost);
}
