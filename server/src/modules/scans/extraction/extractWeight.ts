import {getItem, getLastItem, sumBy} from '@domain/arrays';
import {parseDecimal, parseGroupedNumber} from '@domain/numberText';
import type {ScanField} from '@domain/scan';
import {CERTAINTY, createField} from './confidence';
import {findLabel, getTextAfterLabel, type LabelledValue} from './labels';
import {isSameRow, listColumnSegments, listSegmentsRightOf, takeWhile, type Segment} from './segments';

const NUMBER = String.raw`(\d{1,6}(?:[ .,'’]\d{3})?(?:[.,]\d+)?)`;
const UNIT = String.raw`(kgs?|кг|t|to|tons?|tonnes?|tonnen|т)`;
const WHOLE_QUANTITY = new RegExp(String.raw`^(?:in )?\W*(?:(?:kg|t)\W+)?${NUMBER} ?${UNIT}?\.?$`, 'iu');
const QUANTITY_WITH_UNIT = new RegExp(String.raw`${NUMBER} ?${UNIT}(?!\p{L})`, 'iu');
const KILOGRAM_QUANTITY = new RegExp(String.raw`${NUMBER} ?(kg|кг)`, 'iu');
const MAX_PACK_WEIGHT_KG = 100;
const MAX_ROAD_WEIGHT_KG = 60_000;
const THREE_DIGITS_AFTER_SEPARATOR = /(?<![\d.,])\d+[.,]\d{3}(?![\d.,])/;
const TONNES_IN_LABEL = /[ ([][tт](?:[)\]:]|$)/;
const MAX_HEADER_LINE_COUNT = 3;

/** `labelText` supplies the unit of a bare number. */
function parseWeight(
  source: Segment | null | undefined,
  pattern: RegExp,
  labelText = '',
): LabelledValue<number> | null {
  const [, numberText, unit] = pattern.exec(source?.text.replace(/^(\d+[.,]) (?=\d+$)/, '$1') ?? '') ?? [];
  if (!source || !numberText) return null;
  const isTonnes = unit ? /^[tт]/i.test(unit) : TONNES_IN_LABEL.test(labelText);
  const value = isTonnes ? parseDecimal(numberText) : parseGroupedNumber(numberText);
  return value ? {value: isTonnes ? Math.round(value * 1000) : value, source} : null;
}

/** Some systems print kilograms with three decimals, which shows when no truck could carry "105,865" otherwise. */
function correctDecimals(weights: readonly LabelledValue<number>[]): LabelledValue<number>[] {
  const hasDecimals = weights.some(({value}) => value > MAX_ROAD_WEIGHT_KG);
  return weights.map(({value, source}) => {
    const isMisread = hasDecimals && value >= 1000 && THREE_DIGITS_AFTER_SEPARATOR.test(source.text);
    return {value: isMisread ? value / 1000 : value, source};
  });
}

function createWeightField(weight: LabelledValue<number>, labelText: string): ScanField<number> {
  const {value, source} = getItem(correctDecimals([weight]), 0);
  const hasAmbiguousSeparator = THREE_DIGITS_AFTER_SEPARATOR.test(source.text);
  const hasUnit = QUANTITY_WITH_UNIT.test(source.text) || /kg|кг/i.test(labelText);
  return createField(
    value,
    [source],
    hasUnit && !hasAmbiguousSeparator ? CERTAINTY.labelled : CERTAINTY.ambiguous,
  );
}

function isInTotalRow(segments: readonly Segment[], cell: Segment): boolean {
  return segments.some(segment => isSameRow(segment, cell) && findLabel(segment, ['total', 'grossWeight']));
}

/** Returns the printed total of a table column, or else the sum of its cells. */
function readColumnWeight(segments: readonly Segment[], header: Segment): ScanField<number> | null {
  const lines = listColumnSegments(segments, header, 'below', Infinity);
  const column = lines.map(cell => parseWeight(cell, WHOLE_QUANTITY, header.text));
  const firstIndex = column.findIndex(cell => cell !== null);
  if (firstIndex === -1 || firstIndex > MAX_HEADER_LINE_COUNT) return null;

  const cells = correctDecimals(
    takeWhile(column.slice(firstIndex), cell => cell !== null).filter(cell => cell !== null),
  );
  const lastCell = getLastItem(cells);
  const precedingSum = sumBy(cells.slice(0, -1), cell => cell.value);
  // A next line that starts with a digit may be a misread cell.
  const isOnlyCell = cells.length === 1 && !/^\d\S*$/.test(lines[firstIndex + 1]?.text ?? '');
  if (isOnlyCell || Math.abs(precedingSum - lastCell.value) < 1 || isInTotalRow(segments, lastCell.source))
    return createWeightField(lastCell, header.text);
  return createField(
    Number((precedingSum + lastCell.value).toFixed(3)),
    cells.map(cell => cell.source),
    CERTAINTY.inferred,
  );
}

function listLabelledWeights(
  segments: readonly Segment[],
  term: 'grossWeight' | 'weight',
): ScanField<number>[] {
  return segments.flatMap(segment => {
    const label = findLabel(segment, [term]);
    if (!label) return [];
    const inlineText = getTextAfterLabel(segment, label);
    const weight =
      parseWeight(inlineText, WHOLE_QUANTITY, segment.text) ??
      parseWeight(inlineText, QUANTITY_WITH_UNIT) ??
      parseWeight(listSegmentsRightOf(segments, segment)[0], WHOLE_QUANTITY, segment.text);
    return weight ? createWeightField(weight, segment.text) : (readColumnWeight(segments, segment) ?? []);
  });
}

function listTotalRowWeights(segments: readonly Segment[]): ScanField<number>[] {
  return segments
    .flatMap(segment => parseWeight(segment, QUANTITY_WITH_UNIT) ?? [])
    .filter(({source}) => isInTotalRow(segments, source))
    .map(weight => createWeightField(weight, ''));
}

/** Ignores pack sizes, and tonnes, which often describe the vehicle. */
function listUnlabelledWeights(segments: readonly Segment[]): ScanField<number>[] {
  return segments
    .flatMap(segment => parseWeight(segment, KILOGRAM_QUANTITY) ?? [])
    .filter(({value}) => value > MAX_PACK_WEIGHT_KG)
    .map(weight => createWeightField(weight, ''));
}

/** Of several weights, the largest is the likeliest to be that of the whole shipment. */
function selectWeight(weights: readonly ScanField<number>[], certainty: number): ScanField<number> | null {
  const [largest] = weights.toSorted((left, right) => right.value - left.value);
  if (!largest) return null;
  const isUnanimous = weights.every(({value}) => value === largest.value);
  return {
    ...largest,
    confidence: Math.min(largest.confidence, isUnanimous ? certainty : CERTAINTY.conflicting),
  };
}

export function extractWeight(segments: readonly Segment[]): ScanField<number> | null {
  return (
    selectWeight(listLabelledWeights(segments, 'grossWeight'), CERTAINTY.labelled) ??
    selectWeight(listLabelledWeights(segments, 'weight'), CERTAINTY.ambiguous) ??
    selectWeight(listTotalRowWeights(segments), CERTAINTY.inferred) ??
    selectWeight(listUnlabelledWeights(segments), CERTAINTY.inferred)
  );
}
