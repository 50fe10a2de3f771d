import {getItem, sumBy} from '@domain/arrays';
import {
  createPipeline,
  getPixel,
  readGrayImage,
  resizeImage,
  rotateImage,
  type GrayImage,
} from '../image/grayImage';
import {isTextVertical} from '../image/textDirection';
import {detectLanguage, type Language} from '../vocabulary/vocabulary';
import type {Word} from './recognizedPage';
import type {ReadWords} from './wordReader';

export interface PageProbe {
  /** The clockwise rotation that makes the page upright. */
  rotationDeg: number;
  language: Language;
  /** The fraction of the letters that belong to confidently read words. */
  legibility: number;
}

/** One model for each script. */
const PROBE_LANGUAGES: Language[] = ['eng', 'ukr'];
const PROBE_LONG_SIDE_PX = 2000;
/** About 200 characters. */
const PROBE_STROKE_COUNT = 5000;
const MAX_INK_VALUE = 128;
const MIN_LEGIBLE_CONFIDENCE = 0.8;
const SUFFICIENT_LEGIBILITY = 0.4;

function countLetters(words: readonly Word[]): number {
  return sumBy(words, word => /\p{L}{3,}/u.exec(word.text)?.[0].length ?? 0);
}

function getLegibility(words: readonly Word[]): number {
  const legibleWords = words.filter(word => word.confidence >= MIN_LEGIBLE_CONFIDENCE);
  return countLetters(legibleWords) / Math.max(1, countLetters(words));
}

/** Recognition time grows with the amount of text, so the sample ends after a number of ink strokes. */
function cropTop(image: GrayImage): GrayImage {
  let strokeCount = 0;
  let index = 0;
  for (; index < image.data.length && strokeCount < PROBE_STROKE_COUNT; index++)
    if (getPixel(image, index) < MAX_INK_VALUE && getPixel(image, index - 1) >= MAX_INK_VALUE) strokeCount++;
  const height = Math.ceil(index / image.width);
  return {...image, height, data: image.data.subarray(0, image.width * height)};
}

/** Finds the orientation and the language by reading the top of the page, in the likeliest orientation first. */
export async function probePage(page: GrayImage, readWords: ReadWords): Promise<PageProbe> {
  const printedArea = await readGrayImage(
    createPipeline(await resizeImage(page, PROBE_LONG_SIDE_PX)).trim({background: 'white', threshold: 100}),
  );
  const probes: PageProbe[] = [];
  for (const rotationDeg of (await isTextVertical(page)) ? [90, 270, 0, 180] : [0, 180, 90, 270]) {
    const sample = cropTop(await rotateImage(printedArea, rotationDeg));
    for (const probeLanguage of PROBE_LANGUAGES) {
      const words = await readWords(sample, [probeLanguage]);
      const language =
        probeLanguage === 'eng' ? detectLanguage(words.map(word => word.text).join(' ')) : probeLanguage;
      const probe = {rotationDeg, language, legibility: getLegibility(words)};
      if (probe.legibility >= SUFFICIENT_LEGIBILITY) return probe;
      probes.push(probe);
    }
  }
  return getItem(
    probes.toSorted((left, right) => right.legibility - left.legibility),
    0,
  );
}
