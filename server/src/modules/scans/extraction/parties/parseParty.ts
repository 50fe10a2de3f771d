import {getItem, getLastItem} from '@domain/arrays';
import type {Word} from '../../ocr/recognizedPage';
import type {Term} from '../../vocabulary/vocabulary';
import {findLabel, getTextAfterLabel, startsWithLabel} from '../labels';
import {createSegment, hasAlphanumeric, isSameRow, takeWhile, type Segment} from '../segments';
import {
  endsWithLegalForm,
  hasHouseNumber,
  hasPostalCode,
  hasPostalCodeWithCity,
  hasStreetWord,
  isContactDetail,
} from './addressPatterns';

export interface Party {
  name: Segment | null;
  /** Empty when the lines hold no postal code. */
  addressParts: Segment[];
}

const DETAIL_TERMS: Term[] = ['detail', 'schedule', 'pickupDate', 'deliveryDate', 'supplyDate', 'reference'];
/** Up to two words and a colon, as in "Customer number:". */
const LEADING_KEY = /^[^\s,]*( [^\s,]+)? ?:/;
/** Only the German model has the letter of "Straße". */
const MISREAD_SHARP_S = /(?<=[Ss]tra)(?:[lfI]?[BRS3&]|f[ls])(?=e\b)/;
const MAX_PARTS_BEFORE_POSTAL_CODE = 7;

export function formatParts(parts: readonly Segment[]): string {
  return parts.map(part => part.text.replace(MISREAD_SHARP_S, 'ß')).join(', ');
}

/** Tesseract reads a bullet as any small symbol, or as a letter with low confidence. */
function isSeparator({text, confidence}: Word): boolean {
  return hasAlphanumeric(text) ? /^[eo]$/.test(text) && confidence < 0.9 : text !== '&';
}

/** A comma beside a house number, as in "12, rue du Port" and "Via Roma, 23", does not end a part. */
function isPartComplete(part: readonly Word[], nextWord: Word): boolean {
  const text = part.map(word => word.text).join(' ');
  const isAtHouseNumber =
    /^\d{1,3},$/.test(text) ||
    (/^\d{1,3}\p{L}?,?$/u.test(nextWord.text) && hasStreetWord(text) && !/\d/.test(text));
  return /[,;]$/.test(text) && !isAtHouseNumber;
}

function isDetailKey(word: Word): boolean {
  return word.text.endsWith(':') && startsWithLabel(createSegment([word]), DETAIL_TERMS);
}

/** Splits a line at commas, bullets and dashes, and before a key such as "Tel:". */
function splitLine(line: Segment): Segment[] {
  const parts: Word[][] = [[]];
  for (const word of line.words) {
    if (isSeparator(word) || isDetailKey(word) || isPartComplete(getLastItem(parts), word)) parts.push([]);
    if (!isSeparator(word)) getLastItem(parts).push(word);
  }
  return parts
    .filter(words => words.length > 0)
    .map(createSegment)
    .map(part => ({...part, text: part.text.replace(/[,;|_]+$/, '')}));
}

/** A phone number, a tax number, a date or any other "key: value" that is no part of an address. */
function isDetail(segment: Segment): boolean {
  const {text} = segment;
  if (startsWithLabel(segment, ['addressPart'])) return false;
  return (
    (startsWithLabel(segment, DETAIL_TERMS) && !endsWithLegalForm(text)) ||
    isContactDetail(text) ||
    /:|\d{7}|\d[./-]\d\d[./-]\d\d/.test(text)
  );
}

/** Removes a prefix such as "Name:". Without its colon the word may belong to the value, as in "Place Vendôme". */
function removePartLabel(line: Segment): Segment | null {
  const label = findLabel(line, ['addressPart']);
  if (label?.startIndex !== 0) return line;
  const value = getTextAfterLabel(line, label);
  return value && !line.text.includes(':') ? line : value;
}

/** Returns the pieces of `lines` that can belong to a name or an address. */
export function listParts(lines: readonly Segment[]): Segment[] {
  return lines
    .flatMap(line => removePartLabel(line) ?? [])
    .filter(line => !LEADING_KEY.test(line.text))
    .flatMap(line => takeWhile(splitLine(line), part => !isDetail(part)))
    .filter(part => part.text.length > 1);
}

function isStreet({text}: Segment): boolean {
  return (hasHouseNumber(text) || hasStreetWord(text)) && !endsWithLegalForm(text);
}

function findName(parts: readonly Segment[]): Segment | null {
  const names = takeWhile(
    parts,
    ({text}) => endsWithLegalForm(text) || !(hasHouseNumber(text) || hasPostalCode(text)),
  );
  const index = Math.max(
    0,
    names.findIndex(({text}) => endsWithLegalForm(text)),
  );
  const [previousPart, name] = [names[index - 1], names[index]];
  if (!name || !/\p{L}{2}/u.test(name.text + (previousPart?.text ?? ''))) return null;
  const isWrapped = previousPart && endsWithLegalForm(getItem(name.words, 0).text);
  return isWrapped ? createSegment([...previousPart.words, ...name.words]) : name;
}

/** A number shortly before a postal code with a city is a department or a post office box. */
function findPostalCodeIndex(parts: readonly Segment[]): number {
  const firstIndex = parts.findIndex(part => hasPostalCode(part.text));
  const localityIndex = parts.findIndex(part => hasPostalCodeWithCity(part.text));
  return localityIndex !== -1 && localityIndex - firstIndex <= 2 ? localityIndex : firstIndex;
}

/** Reads a name, a street and a locality from consecutive lines. */
export function parseParty(lines: readonly Segment[]): Party {
  const parts = listParts(lines);
  const name = findName(parts);
  const postalIndex = findPostalCodeIndex(parts);
  if (postalIndex === -1 || postalIndex > MAX_PARTS_BEFORE_POSTAL_CODE) return {name, addressParts: []};

  const locality = getItem(parts, postalIndex);
  const precedingParts = parts.slice(name ? 1 : 0, postalIndex);
  const streetIndex = precedingParts.findIndex(part => isStreet(part) || isSameRow(part, locality));
  const streetParts = precedingParts.slice(streetIndex).filter(({text}) => !endsWithLegalForm(text));
  // In Poland and Ukraine, the street can follow the locality.
  const followingParts = takeWhile(
    parts.slice(postalIndex + 1),
    (part, index) =>
      isSameRow(part, locality) || (index === 0 && streetIndex === -1 && hasStreetWord(part.text)),
  );
  return {name, addressParts: [...streetParts, locality, ...followingParts]};
}
