import {getItem} from '@domain/arrays';
import {getPixel, type GrayImage} from './grayImage';

const MAX_INK_VALUE = 128;
const MAX_LINE_HEIGHT_PX = 100;
const MIN_BAR_HEIGHT_PX = 40;
const MIN_BAR_COUNT_RATIO = 0.4;
const SPLIT_FRACTION_RANGE = {min: 0.4, max: 0.6};

export function cropRows({data, width}: GrayImage, startRow: number, endRow: number): GrayImage {
  return {data: data.subarray(startRow * width, endRow * width), width, height: endRow - startRow};
}

/** Returns the number of ink strokes that each pixel row crosses. Recognition time is proportional to their sum. */
export function countRowStrokes(image: GrayImage): number[] {
  return Array.from({length: image.height}, (_value, row) => {
    let strokeCount = 0;
    for (let index = row * image.width; index < (row + 1) * image.width; index++)
      if (getPixel(image, index) < MAX_INK_VALUE && getPixel(image, index - 1) >= MAX_INK_VALUE)
        strokeCount++;
    return strokeCount;
  });
}

/** Unlike text, a barcode crosses the same number of strokes in many rows. Those rows count as blank. */
export function ignoreBarcodeRows(rowStrokeCounts: readonly number[]): number[] {
  const textCounts = [...rowStrokeCounts];
  for (let row = 0; row + MIN_BAR_HEIGHT_PX <= rowStrokeCounts.length; row++) {
    const counts = rowStrokeCounts.slice(row, row + MIN_BAR_HEIGHT_PX);
    if (Math.min(...counts) > MIN_BAR_COUNT_RATIO * Math.max(...counts))
      textCounts.fill(0, row, row + MIN_BAR_HEIGHT_PX);
  }
  return textCounts;
}

/** Returns how many rows from the top hold `strokeCount` strokes; all rows if they hold fewer. */
export function countRowsForStrokes(rowStrokeCounts: readonly number[], strokeCount: number): number {
  let rowCount = 0;
  for (let sum = 0; sum < strokeCount && rowCount < rowStrokeCounts.length; rowCount++)
    sum += getItem(rowStrokeCounts, rowCount);
  return rowCount;
}

/** Returns a row between two text lines with about half of the text above it, or null for a blank page. */
export function findSplitRow(page: GrayImage): number | null {
  const rowStrokeCounts = countRowStrokes(page);
  const totalStrokeCount = rowStrokeCounts.reduce((sum, count) => sum + count, 0);
  const startRow = countRowsForStrokes(rowStrokeCounts, totalStrokeCount * SPLIT_FRACTION_RANGE.min);
  const endRow = countRowsForStrokes(rowStrokeCounts, totalStrokeCount * SPLIT_FRACTION_RANGE.max);
  const candidateCounts = rowStrokeCounts.slice(startRow, endRow + MAX_LINE_HEIGHT_PX);
  if (startRow === 0 || candidateCounts.length === 0) return null;
  return startRow + candidateCounts.indexOf(Math.min(...candidateCounts));
}
