import {getItem} from '@domain/arrays';
import {splitSearchWords} from '@domain/searchText';
import ces from './ces.json';
import deu from './deu.json';
import eng from './eng.json';
import fra from './fra.json';
import ita from './ita.json';
import nld from './nld.json';
import pol from './pol.json';
import ron from './ron.json';
import spa from './spa.json';
import ukr from './ukr.json';

/** What a printed phrase means. */
export type Term = keyof typeof eng;

/** Tesseract's language codes. */
export const LANGUAGES = ['eng', 'deu', 'pol', 'fra', 'nld', 'ita', 'spa', 'ces', 'ron', 'ukr'] as const;
export type Language = (typeof LANGUAGES)[number];

const VOCABULARIES: Record<Language, Record<Term, string[]>> = {
  eng,
  deu,
  pol,
  fra,
  nld,
  ita,
  spa,
  ces,
  ron,
  ukr,
};

/** These phrases are parts of values. All others introduce a value. */
const VALUE_TERMS: Term[] = ['commonWords', 'legalForm', 'salutation', 'street', 'until'];
export const LABEL_TERMS = (Object.keys(eng) as Term[]).filter(term => !VALUE_TERMS.includes(term));

const ENGLISH_WEIGHT = 0.6;

/** Returns the phrases of all languages, because freight documents mix them. */
export function listPhrases(term: Term): string[] {
  return LANGUAGES.flatMap(language => VOCABULARIES[language][term]);
}

/** Returns the language whose vocabulary has the most words of `text`; English if none has any. */
export function detectLanguage(text: string): Language {
  const words = [...new Set(splitSearchWords(text))].filter(word => word.length > 2);
  const scores = LANGUAGES.map(language => {
    const knownWords = new Set(Object.values(VOCABULARIES[language]).flat().flatMap(splitSearchWords));
    const matchCount = words.filter(word => knownWords.has(word)).length;
    // In a bilingual form, the other language is the one whose letters the addresses need.
    return language === 'eng' ? matchCount * ENGLISH_WEIGHT : matchCount;
  });
  return getItem(LANGUAGES, scores.indexOf(Math.max(...scores)));
}
