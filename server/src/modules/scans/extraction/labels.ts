import {getItem, getLastItem} from '@domain/arrays';
import {splitSearchWords} from '@domain/searchText';
import {addToGroup} from '../../../grouping';
import {isWithinEditDistance} from '../../geocode/text/edits';
import {LABEL_TERMS, listPhrases, type Term} from '../vocabulary/vocabulary';
import {listColumnSegments, listSegmentsRightOf, sliceSegment, type Segment} from './segments';

/** A phrase of the vocabulary inside a segment. */
export interface Label {
  /** The phrase, normalized and without spaces. */
  key: string;
  terms: Term[];
  /** Indexes into the segment's words; the end is exclusive. */
  startIndex: number;
  endIndex: number;
}

interface Token {
  text: string;
  wordIndex: number;
  confidence: number;
}

const MAX_PHRASE_TOKEN_COUNT = 8;
const LETTERS_PER_EDIT = 7;
const MAX_EDIT_COUNT = 2;
const MIN_EXACT_CONFIDENCE = 0.9;
const MAX_VALUE_LINE_GAP = 3;
const LINKING_WORDS = new Set('d de del della der des di du l la of the van'.split(' '));

export function getPhraseKey(text: string): string {
  return splitSearchWords(text).join('');
}

/** Labels are often shortened by their linking words: "Dirección entrega" is "Dirección de entrega". */
function getLabelKey(words: readonly string[]): string {
  return words
    .filter((word, index) => index === 0 || index === words.length - 1 || !LINKING_WORDS.has(word))
    .join('');
}

const TERMS_BY_KEY = new Map<string, Term[]>();
for (const term of LABEL_TERMS)
  for (const phrase of listPhrases(term))
    addToGroup(TERMS_BY_KEY, getLabelKey(splitSearchWords(phrase)), term);
const KEYS = [...TERMS_BY_KEY.keys()];

function findExactKey(text: string): string | undefined {
  return TERMS_BY_KEY.has(text) ? text : undefined;
}

function findSimilarKey(text: string): string | undefined {
  const maxEditCount = Math.min(MAX_EDIT_COUNT, Math.floor(text.length / LETTERS_PER_EDIT));
  return KEYS.find(key => isWithinEditDistance(text, key, maxEditCount));
}

function matchLongestPhrase(tokens: readonly Token[], findKey: (text: string) => string | undefined) {
  for (let tokenCount = tokens.length; tokenCount > 0; tokenCount--) {
    const text = getLabelKey(tokens.slice(0, tokenCount).map(token => token.text));
    const key = /\d/.test(text) ? undefined : findKey(text);
    if (key) return {key, tokens: tokens.slice(0, tokenCount)};
  }
  return null;
}

function parseLabels({words}: Segment): Label[] {
  const tokens = words.flatMap(({text, confidence}, wordIndex) =>
    splitSearchWords(text).map(tokenText => ({text: tokenText, wordIndex, confidence})),
  );
  const labels: Label[] = [];
  for (let index = 0; index < tokens.length;) {
    const nextTokens = tokens.slice(index, index + MAX_PHRASE_TOKEN_COUNT);
    // Confidently read text is never corrected: "Supplies" is not "Supplier".
    const mayBeMisread = index <= 1 && nextTokens.some(token => token.confidence < MIN_EXACT_CONFIDENCE);
    const exactMatch = matchLongestPhrase(nextTokens, findExactKey);
    const similarMatch = mayBeMisread ? matchLongestPhrase(nextTokens, findSimilarKey) : null;
    const isSimilarLonger = (similarMatch?.key.length ?? 0) > (exactMatch?.key.length ?? 0) + MAX_EDIT_COUNT;
    const match = isSimilarLonger ? similarMatch : exactMatch;
    if (match) {
      labels.push({
        key: match.key,
        terms: TERMS_BY_KEY.get(match.key) ?? [],
        startIndex: getItem(match.tokens, 0).wordIndex,
        endIndex: getLastItem(match.tokens).wordIndex + 1,
      });
    }
    index += match?.tokens.length ?? 1;
  }
  return labels;
}

const labelsBySegment = new WeakMap<Segment, Label[]>();

/** Returns the labels from left to right. Of overlapping phrases, the longest counts. */
export function listLabels(segment: Segment): Label[] {
  const labels = labelsBySegment.get(segment) ?? parseLabels(segment);
  labelsBySegment.set(segment, labels);
  return labels;
}

export function findLabel(segment: Segment, terms: readonly Term[]): Label | undefined {
  return listLabels(segment).find(label => label.terms.some(term => terms.includes(term)));
}

export function startsWithLabel(segment: Segment, terms: readonly Term[] = LABEL_TERMS): boolean {
  return findLabel(segment, terms)?.startIndex === 0;
}

export function getTextAfterLabel(segment: Segment, {endIndex}: Label): Segment | null {
  return sliceSegment(segment, segment.words[endIndex]?.text === ':' ? endIndex + 1 : endIndex);
}

export function getTextAfterColon(segment: Segment): Segment | null {
  const colonIndex = segment.words.findIndex(word => word.text.endsWith(':'));
  return colonIndex === -1 ? null : sliceSegment(segment, colonIndex + 1);
}

/** A value that follows another label belongs to that label, even one that the vocabulary lacks. */
function hasOwnLabel(segment: Segment): boolean {
  if (/^\W*\d/.test(segment.text)) return false;
  return (
    /^\D*(\p{L}{4}\.? ?:|datum)/iu.test(segment.text) ||
    findLabel(segment, ['schedule', 'detail', 'pickupDate', 'deliveryDate']) !== undefined
  );
}

export interface LabelledValue<Value> {
  value: Value;
  source: Segment;
}

/** For each label of `term`, returns the first text after, beside or below it that `parseValue` accepts. */
export function listLabelledValues<Value>(
  segments: readonly Segment[],
  term: Term,
  parseValue: (text: string) => Value | null,
): LabelledValue<Value>[] {
  return segments.flatMap(segment => {
    const label = findLabel(segment, [term]);
    if (!label) return [];
    const neighbors = [
      listSegmentsRightOf(segments, segment).find(neighbor => neighbor.text !== ':'),
      listColumnSegments(segments, segment, 'below', MAX_VALUE_LINE_GAP)[0],
    ].filter(neighbor => neighbor && !hasOwnLabel(neighbor));

    for (const source of [getTextAfterLabel(segment, label), ...neighbors]) {
      const value = source ? parseValue(source.text) : null;
      if (source && value !== null) return [{value, source}];
    }
    return [];
  });
}
