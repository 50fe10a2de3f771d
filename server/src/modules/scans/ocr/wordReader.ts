import {createWorker, OEM, PSM, type Line} from 'tesseract.js';
import {encodePgm, type GrayImage} from '../image/grayImage';
import type {Language} from '../vocabulary/vocabulary';
import type {Word} from './recognizedPage';

export type ReadWords = (image: GrayImage, languages: readonly Language[]) => Promise<Word[]>;

/** Of the models for the Latin script, the Dutch one has the smallest network. */
export const FASTEST_LANGUAGE: Language = 'nld';
/** The Italian model names a word list that its package lacks. */
const CONFIG_FILE_TEXT = 'user_words_suffix \n';

/** Tesseract's word boxes can extend into adjacent lines, so the metrics of the line limit them. */
function listLineWords({words, baseline, rowAttributes}: Line): Word[] {
  const slope = (baseline.y1 - baseline.y0) / Math.max(1, baseline.x1 - baseline.x0);
  return words.map(({text, confidence, bbox}) => {
    const bottom = Math.round(baseline.y0 + slope * (bbox.x0 - baseline.x0));
    const top = Math.round(Math.max(bbox.y0, bottom - rowAttributes.rowHeight + rowAttributes.descenders));
    return {text, confidence: confidence / 100, left: bbox.x0, right: bbox.x1, top, bottom};
  });
}

/** Starts one Tesseract instance. It reads one image at a time. */
export async function createWordReader(languageDirectory: string): Promise<ReadWords> {
  let loadedLanguages: string = FASTEST_LANGUAGE;
  const worker = await createWorker(loadedLanguages, OEM.LSTM_ONLY, {
    // Without these two options, tesseract.js downloads the models and stores them in the working directory.
    langPath: languageDirectory,
    cacheMethod: 'none',
  });

  return async (image, languages) => {
    if (languages.join('+') !== loadedLanguages) {
      loadedLanguages = languages.join('+');
      await worker.reinitialize(loadedLanguages, OEM.LSTM_ONLY, CONFIG_FILE_TEXT);
    }
    // Sparse text is the only segmentation mode that keeps adjacent address columns apart.
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.SPARSE_TEXT,
      user_defined_dpi: '240',
      tessedit_do_invert: '0',
    });
    // Requesting `debug` keeps Tesseract's diagnostics out of the server's log.
    const {data} = await worker.recognize(encodePgm(image), {}, {text: false, blocks: true, debug: true});
    return (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .flatMap(listLineWords);
  };
}
