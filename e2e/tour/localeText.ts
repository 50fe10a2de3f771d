import {readFileSync} from 'node:fs';

const PLACEHOLDER = /\{\{\w+\}\}/g;
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const WORD = /\p{L}{3,}/gu;
/** E-mail addresses and proper names. */
const UNTRANSLATABLE = /\S+@\S+|Natural Earth/g;

function flattenEntries(node, path = []) {
  if (typeof node !== 'object') return [[path.join('.'), String(node)]];
  return Object.entries(node).flatMap(([name, child]) => flattenEntries(child, [...path, name]));
}

function readEntries(projectPath) {
  return flattenEntries(JSON.parse(readFileSync(new URL(`../../${projectPath}`, import.meta.url), 'utf8')));
}

const readTranslation = locale => readEntries(`src/shared/i18n/locales/${locale}.json`);

function splitWords(text) {
  return text.replace(PLACEHOLDER, ' ').replace(UNTRANSLATABLE, ' ').toLowerCase().match(WORD) ?? [];
}

/** Returns the words of the app's text and of the assistant's articles. */
function readVocabulary(locale) {
  const entries = [...readTranslation(locale), ...readEntries(`server/knowledge/${locale}.json`)];
  return new Set(entries.flatMap(([_key, text]) => splitWords(text)));
}

function convertToPattern(template) {
  const literals = template.split(PLACEHOLDER).map(text => text.replace(/[.*+?^$()|[\]\\]/g, '\\$&'));
  const pattern = literals.join('.+').replace(/\s/g, '\\s');
  // Greek text in capitals has no accents.
  return pattern.replace(/[άέήίόύώ]/gi, vowel => `[${vowel}${vowel.normalize('NFD')[0]}]`);
}

/** Returns a function from a key to the source of a regular expression for its text, in any plural form. */
export function createPatternLookup(locale) {
  const entries = readTranslation(locale);
  return key => {
    const forms = entries.filter(([entryKey]) => entryKey.replace(PLURAL_SUFFIX, '') === key);
    if (forms.length === 0) throw new RangeError(`key must exist in ${locale}.json, got ${key}`);
    return `(${forms.map(([_key, template]) => convertToPattern(template)).join('|')})`;
  };
}

/** Returns a predicate for text with a raw key, or with an English word that `locale` does not share. */
export function createUntranslatedTextFilter(locale) {
  const englishWords = readVocabulary('en');
  const localWords = readVocabulary(locale);
  const namespaces = new Set(readTranslation('en').map(([key]) => key.split('.')[0]));
  const rawKey = new RegExp(`\\b(${[...namespaces].join('|')})\\.\\w|\\{\\{`);
  return text =>
    rawKey.test(text) || splitWords(text).some(word => englishWords.has(word) && !localWords.has(word));
}

/** Returns the rendered texts, accessibility labels and placeholders, including those scrolled out of view. */
export function readScreenTexts(page) {
  return page
    .locator('body *:visible')
    .evaluateAll(elements =>
      elements
        .flatMap(element => [
          ...[...element.childNodes].map(node => node.nodeValue),
          element.getAttribute('aria-label'),
          element.getAttribute('placeholder'),
        ])
        .filter(Boolean),
    );
}
