import {sumBy} from '@domain/arrays';
import {createPipeline, readGrayImage, resizeImage, rotateImage, type GrayImage} from '../image/grayImage';
import {countRowsForStrokes, countRowStrokes, cropRows, ignoreBarcodeRows} from '../image/rows';
import {isTextVertical} from '../image/textDirection';
import {detectLanguage, type Language} from '../vocabulary/vocabulary';
import type {Word} from './recognizedPage';
import {FASTEST_LANGUAGE, type ReadWords} from './wordReader';

export interface PageProbe {
  /** The clockwise rotation that makes the page upright. */
  rotationDeg: number;
  language: Language;
  /** The fraction of the letters that belong to confidently read words. */
  legibility: number;
}

/** One model for each script. */
const PROBE_LANGUAGES: Language[] = [FASTEST_LANGUAGE, 'ukr'];
const PROBE_LONG_SIDE_PX = 2000;
/** About 200 characters. */
const PROBE_STROKE_COUNT = 5000;
const MIN_LEGIBLE_CONFIDENCE = 0.8;
const MIN_LETTER_COUNT = 20;
const SUFFICIENT_LEGIBILITY = 0.4;
/** Text that is upside down reaches this by chance. */
const MAX_CHANCE_LEGIBILITY = 0.2;

function countLetters(words: readonly Word[]): number {
  return sumBy(words, word => /\p{L}{3,}/u.exec(word.text)?.[0].length ?? 0);
}

function getLegibility(words: readonly Word[]): number {
  const legibleWords = words.filter(word => word.confidence >= MIN_LEGIBLE_CONFIDENCE);
  return countLetters(legibleWords) / Math.max(MIN_LETTER_COUNT, countLetters(words));
}

function cropTop(image: GrayImage): GrayImage {
  return cropRows(
    image,
    0,
    countRowsForStrokes(ignoreBarcodeRows(countRowStrokes(image)), PROBE_STROKE_COUNT),
  );
}

/**
 * Finds the orientation and the language by reading the top of the page, in the likeliest orientation first.
 * Returns null when it is illegible in every orientation.
 */
export async function probePage(page: GrayImage, readWords: ReadWords): Promise<PageProbe | null> {
  const printedArea = await readGrayImage(
    createPipeline(await resizeImage(page, PROBE_LONG_SIDE_PX)).trim({background: 'white', threshold: 100}),
  );
  if (countRowStrokes(printedArea).every(strokeCount => strokeCount === 0)) return null;

  const probes: PageProbe[] = [];
  for (const rotationDeg of (await isTextVertical(page)) ? [90, 270, 0, 180] : [0, 180, 90, 270]) {
    const sample = cropTop(await rotateImage(printedArea, rotationDeg));
    for (const probeLanguage of PROBE_LANGUAGES) {
      const words = await readWords(sample, [probeLanguage]);
      const language =
        probeLanguage === 'ukr' ? 'ukr' : detectLanguage(words.map(word => word.text).join(' '));
      const probe = {rotationDeg, language, legibility: getLegibility(words)};
      if (probe.legibility >= SUFFICIENT_LEGIBILITY) return probe;
      probes.push(probe);
    }
  }
  const [bestProbe] = probes
    .filter(probe => probe.legibility > MAX_CHANCE_LEGIBILITY)
    .sort((left, right) => right.legibility - left.legibility);
  return bestProbe ?? null;
}
