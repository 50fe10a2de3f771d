import {getItem, getLastItem} from '@domain/arrays';
import {getCenterY, type Box, type Word} from '../ocr/recognizedPage';

/** Adjacent words on one baseline: a line of one column, or a table cell. */
export interface Segment extends Box {
  words: Word[];
  /** The words, joined by single spaces. */
  text: string;
  /** The unit of all layout distances, so that rules do not depend on the font size or the resolution. */
  textHeight: number;
}

const MAX_WORD_GAP = 1.6;
const MAX_FIELD_GAP = 5;
/** A postal code and a city, or a weight and its unit. */
const VALUE_IN_TWO_FIELDS = /^(\p{Lu}{1,2}[- ])?(\d{5}|\d\d-\d{3}) \p{Lu}\p{L}[\p{L}-]+$|^\d[\d.,]* kg$/u;
/** The gap between a time and the next column can be as narrow as a space. */
const TIME_BEFORE_NAME = /\d:\d\d \p{Lu}\p{L}{3}\S*$/u;
const COLUMN_TOLERANCE = 2.5;
const TABLE_BORDER = /^[|_[\]!]+$/;
const MISSING_SPACE =
  /(?<=.,)(?=\p{L})|(?<=\p{L}[,:])(?=[\p{L}\d])|(?<=\d{4})(?=\p{L}{3})|(?<=[|•·])|(?=[|•·])/u;
const MIN_WORD_HEIGHT_PX = 8;

export function joinText(items: readonly {text: string}[]): string {
  return items.map(item => item.text).join(' ');
}

export function createSegment(words: Word[]): Segment {
  const heights = words.map(word => word.bottom - word.top).sort((left, right) => left - right);
  return {
    words,
    text: joinText(words),
    textHeight: getItem(heights, Math.floor(heights.length * 0.6)),
    left: getItem(words, 0).left,
    right: getLastItem(words).right,
    top: Math.min(...words.map(word => word.top)),
    bottom: Math.max(...words.map(word => word.bottom)),
  };
}

export function isSameRow(first: Segment, second: Segment): boolean {
  return (
    Math.abs(getCenterY(first) - getCenterY(second)) < 0.6 * Math.max(first.textHeight, second.textHeight)
  );
}

function isNextWord(segment: Segment, word: Segment): boolean {
  if (!isSameRow(segment, word)) return false;
  const gap = (word.left - segment.right) / Math.max(segment.textHeight, word.textHeight);
  const text = joinText([segment, word]);
  return (
    gap < (VALUE_IN_TWO_FIELDS.test(text) ? MAX_FIELD_GAP : MAX_WORD_GAP) && !TIME_BEFORE_NAME.test(text)
  );
}

export function hasAlphanumeric(text: string): boolean {
  return /[\p{L}\d]/u.test(text);
}

/** Specks and the remains of table borders. */
function isNoise({text, confidence, top, bottom}: Word): boolean {
  if (hasAlphanumeric(text))
    return bottom - top < MIN_WORD_HEIGHT_PX || (text.length <= 2 && confidence < 0.3);
  return confidence < 0.3;
}

/** Restores the spaces in "08100,Mollet", "Kunde:Bau" and "GmbH•Kaiweg". */
function splitWord(word: Word): Word[] {
  const characterWidth = (word.right - word.left) / word.text.length;
  let right = word.left;
  return word.text.split(MISSING_SPACE).map(text => {
    const left = right;
    right += text.length * characterWidth;
    return {...word, text, left, right};
  });
}

/** Returns the segments from top to bottom. */
export function groupWords(words: readonly Word[]): Segment[] {
  const segments: Segment[] = [];
  const legibleWords = words.filter(word => !isNoise(word)).flatMap(splitWord);
  for (const word of legibleWords.sort((left, right) => left.left - right.left)) {
    const wordSegment = createSegment([word]);
    const index = segments.findIndex(segment => isNextWord(segment, wordSegment));
    if (index !== -1) segments[index] = createSegment([...getItem(segments, index).words, word]);
    else if (!TABLE_BORDER.test(word.text)) segments.push(wordSegment);
  }
  return segments.sort((left, right) => getCenterY(left) - getCenterY(right));
}

/** Returns the nearest first. */
export function listSegmentsRightOf(segments: readonly Segment[], origin: Segment): Segment[] {
  return segments
    .filter(segment => segment.right > origin.right && isSameRow(segment, origin))
    .sort((left, right) => left.left - right.left);
}

/** True for left-aligned, right-aligned and centred text. */
function isSameColumn(first: Segment, second: Segment): boolean {
  const tolerance = COLUMN_TOLERANCE * Math.max(first.textHeight, second.textHeight);
  const overlap = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const minWidth = Math.min(first.right - first.left, second.right - second.left);
  return Math.abs(first.left - second.left) < tolerance || overlap > minWidth / 2;
}

/** Returns the blank space between two lines in text heights. */
export function getLineGap(first: Segment, second: Segment): number {
  return Math.abs(getCenterY(second) - getCenterY(first)) / Math.max(first.textHeight, second.textHeight) - 1;
}

/** Returns the lines of the column of `origin`, nearest first, up to the first gap above `maxLineGap`. */
export function listColumnSegments(
  segments: readonly Segment[],
  origin: Segment,
  direction: 'above' | 'below',
  maxLineGap: number,
): Segment[] {
  const candidates =
    direction === 'below'
      ? segments.filter(segment => getCenterY(segment) > getCenterY(origin))
      : segments.filter(segment => getCenterY(segment) < getCenterY(origin)).reverse();
  const column = candidates.filter(segment => isSameColumn(origin, segment) && !isSameRow(origin, segment));
  return takeWhile(
    column,
    (segment, index) => getLineGap(column[index - 1] ?? origin, segment) <= maxLineGap,
  );
}

export function takeWhile<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => boolean,
): Item[] {
  const endIndex = items.findIndex((item, index) => !predicate(item, index));
  return items.slice(0, endIndex === -1 ? undefined : endIndex);
}

/** Returns null if no word remains. */
export function sliceSegment({words}: Segment, startIndex: number, endIndex?: number): Segment | null {
  const remainingWords = words.slice(startIndex, endIndex);
  return remainingWords.length > 0 ? createSegment(remainingWords) : null;
}
