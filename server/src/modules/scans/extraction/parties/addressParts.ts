import {getLastItem} from '@domain/arrays';
import type {Word} from '../../ocr/recognizedPage';
import type {Term} from '../../vocabulary/vocabulary';
import {findLabel, getTextAfterColon, getTextAfterLabel, startsWithLabel} from '../labels';
import {createSegment, hasAlphanumeric, joinText, takeWhile, type Segment} from '../segments';
import {
  endsWithLegalForm,
  hasHouseNumber,
  hasPostalCodeWithCity,
  isContactDetail,
  isSalutation,
} from './addressPatterns';

const DETAIL_TERMS: Term[] = ['detail', 'schedule', 'pickupDate', 'deliveryDate', 'supplyDate', 'reference'];
/** Up to three words and a colon, as in "Customer number:". */
const LEADING_KEY = /^[^\s,]*( [^\s,\d]+){0,2} ?:/;
const MAX_PART_WORD_COUNT = 10;
const LEADING_LOCALITY = /^(\p{Lu}{1,2}-)?\d[\d-]{3,7} ?\p{Lu}/u;
const HOUSE_NUMBER = /^\d{1,3}\p{L}?,?$/u;

/** Tesseract reads a bullet as any small symbol, or as a letter with low confidence. */
function isSeparator({text, confidence}: Word, index: number, words: readonly Word[]): boolean {
  if (hasAlphanumeric(text)) return /^[eoIl]$/.test(text) && confidence < 0.9;
  const isInHouseNumber = [index - 1, index + 1].every(side => HOUSE_NUMBER.test(words[side]?.text ?? ''));
  return text !== '&' && !isInHouseNumber;
}

/** A comma beside a house number, as in "12, rue du Port" and "Via Roma, 23", does not end a part. */
function endsAtComma(text: string, remainingText: string): boolean {
  const isHouseNumberNext = /^\d{1,3}\p{L}?(,|$| (?!\d\d\b))/u.test(remainingText);
  const isAtHouseNumber = /^\d{1,3},$/.test(text) || (isHouseNumberNext && !/\d/.test(text));
  return /[,;]$/.test(text) && !isAtHouseNumber;
}

/** Finds the ends of the name and the street in "Lacke GmbH Hertzstraße 5 84601 Erlbruck". */
function endsWithoutSeparator(text: string, remainingText: string): boolean {
  if (!text.includes(' ') || !hasPostalCodeWithCity(remainingText)) return false;
  if (hasHouseNumber(text) && LEADING_LOCALITY.test(remainingText)) return true;
  return endsWithLegalForm(text) && /^(\p{L}{3}|\d|au )/u.test(remainingText);
}

function isDetailKey(word: Word): boolean {
  return (
    /[:.]$/.test(word.text) && word.text.length > 3 && startsWithLabel(createSegment([word]), DETAIL_TERMS)
  );
}

/** Splits a line at commas, bullets and dashes, and before a key such as "Tel:". */
function splitLine({words}: Segment): Segment[] {
  const parts: Word[][] = [[]];
  for (const [index, word] of words.entries()) {
    const text = joinText(getLastItem(parts));
    const remainingText = joinText(words.slice(index));
    if (isSeparator(word, index, words)) parts.push([]);
    else if (
      isDetailKey(word) ||
      endsAtComma(text, remainingText) ||
      endsWithoutSeparator(text, remainingText)
    )
      parts.push([word]);
    else getLastItem(parts).push(word);
  }
  return parts
    .filter(partWords => partWords.length > 0)
    .map(createSegment)
    .map(part => ({...part, text: part.text.replace(/^[|_‘'[]+|[,;|_\]]+$/g, '')}));
}

/** A phone number, a tax number, a date or any other "key: value" that is no part of an address. */
function isDetail(segment: Segment): boolean {
  const {text} = segment;
  if (startsWithLabel(segment, ['addressPart'])) return false;
  return (
    (startsWithLabel(segment, DETAIL_TERMS) && !endsWithLegalForm(text)) ||
    isContactDetail(text) ||
    /:|\d{7}|\d[./-]\d\d[./-]\d\d|\d{4}-\d{4}$/.test(text)
  );
}

/** Removes a prefix such as "Name:". Without its colon the word may belong to the value, as in "Place Vendôme". */
function removeKey(line: Segment): Segment | null {
  const label = findLabel(line, ['addressPart']);
  const isAddressKey = label?.startIndex === 0;
  if (isAddressKey && !getTextAfterLabel(line, label)) return null;
  if (!LEADING_KEY.test(line.text)) return line;
  return isAddressKey || hasPostalCodeWithCity(line.text) ? getTextAfterColon(line) : null;
}

/** What follows a detail is its continuation, unless it ends in a locality. */
function removeDetails(parts: readonly Segment[]): Segment[] {
  const localityIndex = parts.findIndex(part => hasPostalCodeWithCity(part.text));
  return takeWhile(parts, (part, index) => index < localityIndex || !isDetail(part)).filter(
    part => !isDetail(part),
  );
}

/** Returns the pieces of `lines` that can belong to a name or an address. */
export function listParts(lines: readonly Segment[]): Segment[] {
  return lines
    .flatMap(line => removeKey(line) ?? [])
    .flatMap(line => removeDetails(splitLine(line)))
    .flatMap(part => removeKey(part) ?? [])
    .filter(({text, words}) => text.length > 1 && words.length <= MAX_PART_WORD_COUNT && !isSalutation(text));
}
