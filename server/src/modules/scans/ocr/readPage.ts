import type {GrayImage} from '../image/grayImage';
import {cropRows, findSplitRow} from '../image/rows';
import type {Language} from '../vocabulary/vocabulary';
import {getCenterY, type Word} from './recognizedPage';
import type {ReadWords} from './wordReader';

/** A second model slows recognition, but the English one lacks diacritics and the Ukrainian one Latin letters. */
const COMBINED_MODELS: Partial<Record<Language, Language[]>> = {eng: ['eng', 'deu'], ukr: ['ukr', 'eng']};
/** Tesseract misreads a line that touches the edge of its image. */
const OVERLAP_PX = 24;

/** Reads the two halves of an upright page in parallel, which keeps a dense page inside the app's timeout. */
export async function readPage(
  page: GrayImage,
  language: Language,
  [upperReader, lowerReader]: [ReadWords, ReadWords],
): Promise<Word[]> {
  async function readRows(readWords: ReadWords, startRow: number, endRow: number): Promise<Word[]> {
    const offsetPx = Math.max(0, startRow - OVERLAP_PX);
    const image = cropRows(page, offsetPx, Math.min(page.height, endRow + OVERLAP_PX));
    return (await readWords(image, COMBINED_MODELS[language] ?? [language]))
      .map(word => ({...word, top: word.top + offsetPx, bottom: word.bottom + offsetPx}))
      .filter(word => getCenterY(word) >= startRow && getCenterY(word) < endRow);
  }

  const splitRow = findSplitRow(page);
  if (splitRow === null) return [];
  const halves = await Promise.all([
    readRows(upperReader, 0, splitRow),
    readRows(lowerReader, splitRow, page.height),
  ]);
  return halves.flat();
}
