import fs from 'node:fs';
import {createRequire} from 'node:module';
import os from 'node:os';
import path from 'node:path';
import {LANGUAGES} from '../vocabulary/vocabulary';

const require = createRequire(import.meta.url);

/** tesseract.js reads all languages from one directory, but each is a package of its own. The caller removes it. */
export function createLanguageDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'gabarit-ocr-'));
  for (const language of LANGUAGES) {
    const fileName = `${language}.traineddata.gz`;
    const modelPath = require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}`);
    fs.symlinkSync(modelPath, path.join(directory, fileName));
  }
  return directory;
}
