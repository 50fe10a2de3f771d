import {splitSearchWords} from '@domain/searchText';
import {listPhrases} from '../../vocabulary/vocabulary';
import {getPhraseKey} from '../labels';

/** The I of Italy is often read as 1 or l. */
const COUNTRY_PREFIX = String.raw`(?:[1l]-|[A-Z]{1,3} ?[-– ] ?|[A-Z]{2}(?=\d{5}\b))?`;
/** Five or six digits, and the formats of Poland and Portugal. */
const LONG_CODE = String.raw`(?:\d{5,6}|\d{2}-\d{3}|\d{4}-\d{3})`;
const DUTCH_CODE = String.raw`\d{4} ?[A-Z]{2}`;
/** Four digits, and the Czech format. These resemble house numbers, so they count only before a city. */
const SHORT_CODE = String.raw`(?:\d{4}|\d{3} \d{2})`;
const BRITISH_CODE = String.raw`\b[A-Za-z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b`;
const CITY = String.raw`(?:['’]s[- ]|м\. ?)?(?!(?:EUR|CHF|CZK|GBP|PLN|RON)\b|Kč)\p{Lu}[\p{L}'’]+`;

const CODE_WITH_CITY = new RegExp(
  [
    String.raw`(?:^-?|\s)${COUNTRY_PREFIX}(?:${LONG_CODE} ?|${DUTCH_CODE} )${CITY}`,
    String.raw`(?:^|\p{L}\.? \d{1,3}\p{L}? )${COUNTRY_PREFIX}${SHORT_CODE} ${CITY}`,
    String.raw`^${LONG_CODE} \p{L}{4}[\p{L} -]*$`,
    BRITISH_CODE,
  ].join('|'),
  'u',
);
const FINAL_CODE = new RegExp(
  String.raw`(?:(?:^|\p{L}\.?(?: ?\d{1,3})? )${COUNTRY_PREFIX}(?:${LONG_CODE}|${DUTCH_CODE})|^${SHORT_CODE})(?: \(.*)?$`,
  'u',
);

const LEGAL_FORM_KEYS = new Set(listPhrases('legalForm').map(getPhraseKey));
const MAX_LEGAL_FORM_TOKEN_COUNT = 4;
const SALUTATION_KEYS = new Set(listPhrases('salutation').map(getPhraseKey));
const STREET_KEYS = listPhrases('street').map(getPhraseKey);
const MIN_STREET_SUFFIX_LENGTH = 3;

export function hasPostalCodeWithCity(text: string): boolean {
  return CODE_WITH_CITY.test(text);
}

/** `text` is one comma-separated part of an address. */
export function hasPostalCode(text: string): boolean {
  return CODE_WITH_CITY.test(text) || FINAL_CODE.test(text);
}

/** Either a postal code or a house number. */
export function startsWithFourDigits(text: string): boolean {
  return /^\d{4} /.test(text);
}

export function isSalutation(text: string): boolean {
  return SALUTATION_KEYS.has(getPhraseKey(text));
}

export function isLegalForm(text: string): boolean {
  return LEGAL_FORM_KEYS.has(getPhraseKey(text));
}

export function endsWithLegalForm(text: string): boolean {
  const tokens = splitSearchWords(text).slice(-MAX_LEGAL_FORM_TOKEN_COUNT);
  return tokens.some((_token, index) => LEGAL_FORM_KEYS.has(tokens.slice(index).join('')));
}

export function hasStreetWord(text: string): boolean {
  return splitSearchWords(text).some(token =>
    STREET_KEYS.some(key => (key.length < MIN_STREET_SUFFIX_LENGTH ? token === key : token.endsWith(key))),
  );
}

export function hasHouseNumber(text: string): boolean {
  return /\p{L}{2}/u.test(text) && /(?:^|[\s.])\d{1,4}\p{L}?(?:$|[\s,/-])/u.test(text);
}

/** An e-mail address, a web address or an international phone number. Most models cannot read the @. */
export function isContactDetail(text: string): boolean {
  return /\w@\w|www\.|https?:|^\+\d|^\S{6,}\.[a-z]{2,3}$/i.test(text);
}
