import fs from 'node:fs';
import {DEFAULT_LOCALE, type Locale} from '@domain/locale';
import {getAppAssetPath} from './appAssets';

/** `key` is a dotted path in the app's locale files, and `values` fill its `{{placeholders}}`. */
export type Translate = (key: string, values?: Record<string, string | number>) => string;

interface Translation {
  [name: string]: string | Translation;
}

const textsByLocale = new Map<Locale, Map<string, string>>();

function flattenTranslation(translation: Translation, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(translation).flatMap<[string, string]>(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenTranslation(value, `${keyPrefix}${name}.`),
  );
}

function readTexts(locale: Locale): Map<string, string> {
  const filePath = getAppAssetPath('locales', `${locale}.json`);
  if (!fs.existsSync(filePath)) return new Map();
  return new Map(flattenTranslation(JSON.parse(fs.readFileSync(filePath, 'utf8')) as Translation));
}

function getTexts(locale: Locale): Map<string, string> {
  const texts = textsByLocale.get(locale) ?? readTexts(locale);
  textsByLocale.set(locale, texts);
  return texts;
}

export function fillPlaceholders(text: string, values: Record<string, string | number>): string {
  return text.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => String(values[name]));
}

export function createTranslator(locale: Locale): Translate {
  return (key, values = {}) => {
    const text = getTexts(locale).get(key) ?? getTexts(DEFAULT_LOCALE).get(key);
    if (text === undefined) throw new RangeError(`key ${key} is missing from locale ${DEFAULT_LOCALE}`);
    return fillPlaceholders(text, values);
  };
}
