import {listSingleEdits} from './edits';
import type {ParsedQuery, WordRange} from './parseQuery';
import {STREET_TYPES} from './vocabulary';

// These limits bound the number of index lookups for a query of any length.
const MAX_EDITED_CHARACTER_COUNT = 60;
const MAX_PREFIX_COUNT = 12;
const MAX_SUFFIX_COUNT = 2;

const MIN_STEM_LENGTH = 3;
const MAX_SUFFIX_LENGTH = 9;

const getWordCount = ({startIndex, endIndex}: WordRange) => endIndex - startIndex;

/** Omits the spans that are among `areaKeys`, unless one is the whole query. */
export function omitAreaSpans(query: ParsedQuery, areaKeys: Set<string>): ParsedQuery {
  const spans = query.spans.filter(
    span => !areaKeys.has(span.fullText) || getWordCount(span) === query.words.length,
  );
  return {...query, spans};
}

export function listExactKeys({spans}: ParsedQuery): string[] {
  return [...new Set(spans.flatMap(span => [span.fullText, span.coreText]))].filter(Boolean);
}

/** Returns the last word if it may be an incomplete city or postcode after a name. */
export function findAreaPrefix({words}: ParsedQuery): string | null {
  const significantWords = words.filter(word => !word.isGeneric);
  const lastText = significantWords.slice(1).at(-1)?.text ?? '';
  return /^(?:[a-z]{2}|\d{4})/.test(lastText) ? lastText : null;
}

/** Returns the texts that may be the beginning of a key. Inside a query, very short ones are too ambiguous. */
export function listKeyPrefixes({spans, words}: ParsedQuery): string[] {
  const prefixes = spans.flatMap(({startIndex, endIndex, fullText, coreText}) => {
    if (startIndex === 0 && endIndex === words.length) return [fullText, coreText];
    return /[a-z]{3}/.test(coreText) ? [coreText] : [];
  });
  return [...new Set(prefixes)].filter(prefix => prefix.length > 1).slice(-MAX_PREFIX_COUNT);
}

/** A compound word whose street type is misspelled or incomplete is found by its stem. */
function listStems(text: string): string[] {
  return Array.from({length: MAX_SUFFIX_LENGTH}, (_item, index) => text.slice(0, -index - 1)).filter(
    stem => stem.length >= MIN_STEM_LENGTH,
  );
}

/** Returns the keys that the query may mean if it has a typo. */
export function listCorrectedKeys({spans, words}: ParsedQuery): string[] {
  // Single words come first, and later ones before earlier ones, which may be a company's name.
  const orderedSpans = spans.toSorted(
    (left, right) => getWordCount(left) - getWordCount(right) || right.startIndex - left.startIndex,
  );
  const texts = [...new Set(orderedSpans.map(span => span.coreText))].filter(text =>
    /^[a-z]{3,}\d*$/.test(text),
  );
  const keys: string[] = [];
  let characterCount = 0;
  for (const text of texts) {
    characterCount += text.length;
    if (characterCount > MAX_EDITED_CHARACTER_COUNT) break;
    keys.push(...listSingleEdits(text), ...listStems(text));
  }
  // A name that consists of street types, such as "Chausseestraße", has no key without its suffix.
  const suffixes = words.filter(word => word.isSuffix).slice(0, MAX_SUFFIX_COUNT);
  const compoundKeys = keys
    .filter(key => STREET_TYPES.has(key))
    .flatMap(key => suffixes.map(suffix => key + suffix.text));
  return [...new Set([...keys, ...compoundKeys])].filter(key => !texts.includes(key));
}
