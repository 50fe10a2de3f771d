import {sumBy} from '@domain/arrays';
import type {LanguageFile} from './languageFile';
import {listNgrams} from './wordMatcher';

const NGRAM_LENGTH = 4;
const UNKNOWN_WORD_FACTOR = 0.7;

/** Keeps script and diacritics, which tell languages apart. */
export function splitLetterRuns(text: string): string[] {
  return (
    text
      .normalize()
      .toLowerCase()
      .match(/\p{L}+/gu) ?? []
  );
}

function listTexts(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value instanceof Object ? Object.values(value).flatMap(listTexts) : [];
}

/** Returns a function that estimates how many of `words` belong to the language of `file`. */
export function createLanguageScorer(file: LanguageFile): (words: string[]) => number {
  const text = listTexts(file).join(' ');
  // People often type without diacritics.
  const textWithoutDiacritics = text.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('ł', 'l');
  const knownWords = new Set(splitLetterRuns(`${text} ${textWithoutDiacritics}`));
  const knownNgrams = new Set<string>();
  for (const word of knownWords) listNgrams(word, NGRAM_LENGTH).forEach(ngram => knownNgrams.add(ngram));

  function scoreWord(word: string): number {
    if (knownWords.has(word)) return 1;
    const ngrams = listNgrams(word, NGRAM_LENGTH);
    return sumBy(ngrams, ngram => (knownNgrams.has(ngram) ? UNKNOWN_WORD_FACTOR / ngrams.length : 0));
  }

  return words => sumBy(words, scoreWord);
}
