import fs from 'node:fs';
import type {Locale} from '@domain/locale';
import {getAppAssetPath} from './appAssets';
import {memoizeByKey} from './memoizeByKey';

/** `key` is a dotted path in the app's locale files, and `values` fill its `{{placeholders}}`. */
export type Translate = (key: string, values?: Record<string, string | number>) => string;

interface Translation {
  [name: string]: string | Translation;
}

function flattenTranslation(translation: Translation, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(translation).flatMap<[string, string]>(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenTranslation(value, `${keyPrefix}${name}.`),
  );
}

function readTexts(locale: Locale): Map<string, string> {
  const filePath = getAppAssetPath('locales', `${locale}.json`);
  return new Map(flattenTranslation(JSON.parse(fs.readFileSync(filePath, 'utf8')) as Translation));
}

const getTexts = memoizeByKey(readTexts);

export function fillPlaceholders(text: string, values: Record<string, string | number>): string {
  return text.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => String(values[name]));
}

export function createTranslator(locale: Locale): Translate {
  return (key, values = {}) => {
    const text = getTexts(locale).get(key);
    if (text === undefined) throw new RangeError(`key ${key} is missing from locale ${locale}`);
    return fillPlaceholders(text, values);
  };
}
