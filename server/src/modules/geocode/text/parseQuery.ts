import {normalizeSearchText} from '@domain/searchText';
import {removePostcodePrefixes, splitCompoundWord} from './nameKeys';
import {simplifyAddress} from './simplifyAddress';
import {HOUSE_NUMBER_SUFFIXES, isGenericWord, UNIT_WORDS} from './vocabulary';

export interface QueryWord {
  text: string;
  /** The characters between the previous word and this one. */
  separator: string;
  /** The street type at the end of a compound word. */
  isSuffix: boolean;
  isGeneric: boolean;
}

/** The words from `startIndex` up to, but excluding, `endIndex`. */
export interface WordRange {
  startIndex: number;
  endIndex: number;
}

/** Consecutive words that may be a name. Their texts are joined like a `NameKey`. */
export interface QuerySpan extends WordRange {
  fullText: string;
  /** Without generic words. Empty unless the first and the last word are both significant. */
  coreText: string;
}

export interface QueryHouseNumber extends WordRange {
  text: string;
  value: number;
}

/** Every possible reading of a query. Which one applies depends on the place that it is compared with. */
export interface ParsedQuery {
  words: QueryWord[];
  spans: QuerySpan[];
  houseNumbers: QueryHouseNumber[];
}

const MAX_SPAN_WORD_COUNT = 8;

export function isSegmentStart(word: QueryWord): boolean {
  return /[,;\n|·•]/.test(word.separator);
}

function splitQueryWords(text: string): QueryWord[] {
  const matches = normalizeSearchText(removePostcodePrefixes(text)).matchAll(/([^a-z\d]*)([a-z]+|\d+)/g);
  return [...matches].flatMap(([, separator = '', word = '']) =>
    splitCompoundWord(word).map((part, partIndex) => ({
      text: part,
      separator: partIndex === 0 ? separator : '',
      isSuffix: partIndex > 0,
      isGeneric: isGenericWord(part),
    })),
  );
}

/** Removes a unit and its number after a house number. Elsewhere, "Tor" may belong to a street's name. */
function removeUnits(words: QueryWord[]): QueryWord[] {
  const isNumberAt = (index: number) => /^(?:\d{1,3}|[a-z])$/.test(words[index]?.text ?? '');
  const isUnitAt = (index: number) =>
    UNIT_WORDS.has(words[index]?.text ?? '') && isNumberAt(index - 1) && isNumberAt(index + 1);
  return words.filter((_word, index) => !isUnitAt(index) && !isUnitAt(index - 1));
}

function listSpansFrom(words: QueryWord[], startIndex: number): QuerySpan[] {
  const spans: QuerySpan[] = [];
  let fullText = '';
  let coreText = '';
  for (const [offset, word] of words.slice(startIndex, startIndex + MAX_SPAN_WORD_COUNT).entries()) {
    if (offset === 0 ? word.isSuffix : isSegmentStart(word)) break;
    fullText += word.text;
    if (!word.isGeneric) coreText += word.text;
    const hasCore = !word.isGeneric && !words[startIndex]?.isGeneric;
    spans.push({startIndex, endIndex: startIndex + offset + 1, fullText, coreText: hasCore ? coreText : ''});
  }
  return spans;
}

function continuesHouseNumber({text, separator}: QueryWord): boolean {
  if (/^\d{1,3}$/.test(text)) return /^(?: ?[-–/+] ?|[,;])$/.test(separator);
  return (/^[a-z]$/.test(text) || HOUSE_NUMBER_SUFFIXES.has(text)) && /^[-/ ]?$/.test(separator);
}

function listHouseNumbers(words: QueryWord[]): QueryHouseNumber[] {
  const houseNumbers: QueryHouseNumber[] = [];
  for (const [index, word] of words.entries()) {
    const previous = houseNumbers.at(-1);
    if (previous?.endIndex === index && continuesHouseNumber(word)) {
      previous.text += word.separator.trim() + word.text;
      previous.endIndex++;
    } else if (/^[1-9]\d{0,3}$/.test(word.text)) {
      houseNumbers.push({startIndex: index, endIndex: index + 1, text: word.text, value: Number(word.text)});
    }
  }
  return houseNumbers;
}

export function parseQuery(text: string): ParsedQuery {
  const words = removeUnits(splitQueryWords(simplifyAddress(text)));
  return {
    words,
    spans: words.flatMap((_word, index) => listSpansFrom(words, index)),
    houseNumbers: listHouseNumbers(words),
  };
}
