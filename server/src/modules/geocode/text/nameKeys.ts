import {splitSearchWords} from '@domain/searchText';
import type {PlaceKind} from '../indexedPlace';
import {isGenericWord, STREET_SUFFIXES, STREET_TYPES} from './vocabulary';

/** Words of a name, joined without separators so that spaces and hyphens do not matter. */
export interface NameKey {
  text: string;
  /** `full` has every word, `core` omits the generic ones, and `partial` also omits others. */
  form: 'full' | 'core' | 'partial';
}

const COMPOUND_WORD = new RegExp(`^(.{3,}?)(${[...STREET_SUFFIXES].join('|')})$`);
const MAX_PARTIAL_WORD_COUNT = 3;
const DISTINCTIVE_TEXT = /[a-z]{2}/;

/** `hauptstrasse` gives `haupt` and `strasse`. */
export function splitCompoundWord(word: string): string[] {
  return COMPOUND_WORD.exec(word)?.slice(1) ?? [word];
}

export function splitNameWords(name: string): string[] {
  return splitSearchWords(name).flatMap(splitCompoundWord);
}

/** A street is shortened to its last words, such as a surname, and a settlement to its first words. */
function getPartialTexts(coreWords: string[], kind: PlaceKind): string[] {
  const texts: string[] = [];
  for (let wordCount = 1; wordCount < coreWords.length && wordCount <= MAX_PARTIAL_WORD_COUNT; wordCount++) {
    if (kind !== 'street') texts.push(coreWords.slice(0, wordCount).join(''));
    if (kind === 'street' || kind === 'company') texts.push(coreWords.slice(-wordCount).join(''));
  }
  return texts.filter(text => DISTINCTIVE_TEXT.test(text));
}

/** "Straße 52" and "Ringstraße" have no word to omit, but can be written "Str. 52" and "Ringstr.". */
function getAbbreviatedKeys(words: string[]): NameKey[] {
  return words.flatMap((word, index): NameKey[] =>
    STREET_TYPES.has(word) ? [{text: words.with(index, word.slice(0, 3)).join(''), form: 'full'}] : [],
  );
}

export function getNameKeys(name: string, kind: PlaceKind): NameKey[] {
  if (kind === 'postcode') return [{text: getPostcodeKey(name), form: 'full'}];

  const words = splitNameWords(name);
  const coreWords = words.filter(word => !isGenericWord(word));
  const fullKey: NameKey = {text: words.join(''), form: 'full'};
  if (!DISTINCTIVE_TEXT.test(coreWords.join(''))) return [fullKey, ...getAbbreviatedKeys(words)];
  return [
    fullKey,
    {text: coreWords.join(''), form: 'core'},
    ...getPartialTexts(coreWords, kind).map((text): NameKey => ({text, form: 'partial'})),
  ];
}

/** Returns the distinct, non-empty key texts of all `names`. */
export function getKeyTexts(names: string[], kind: PlaceKind): string[] {
  const texts = names.filter(Boolean).flatMap(name => getNameKeys(name, kind).map(key => key.text));
  return [...new Set(texts)].filter(Boolean);
}

/** `D-10115` becomes `10115`. */
export function removePostcodePrefixes(text: string): string {
  return text.replace(/(?<![\p{L}\d])[a-z]{1,3}-(?=\d{4}|\d\d-\d{3}|\d{3} \d\d\b)/giu, '');
}

export function getPostcodeKey(postcode: string): string {
  return splitSearchWords(removePostcodePrefixes(postcode)).join('');
}
