import {extractFields} from '../../src/modules/scans/extraction/extractFields';

const CHARACTER_WIDTH_PX = 10;
const TEXT_HEIGHT_PX = 14;
const LINE_HEIGHT_PX = 28;

/** Returns the words of `text` at their positions in a monospaced grid. A trailing ~ marks low confidence. */
export function layOutPage(text, barcodes = []) {
  const words = text.split('\n').flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+/g)].map(({0: word, index}) => ({
      text: word.replace(/~$/, ''),
      confidence: word.endsWith('~') ? 0.6 : 0.96,
      left: index * CHARACTER_WIDTH_PX,
      right: (index + word.length) * CHARACTER_WIDTH_PX,
      top: lineIndex * LINE_HEIGHT_PX,
      bottom: lineIndex * LINE_HEIGHT_PX + TEXT_HEIGHT_PX,
    })),
  );
  return {words, barcodes};
}

export const extractFromText = (text, barcodes) => extractFields(layOutPage(text, barcodes));

export function extractValues(text, barcodes) {
  const entries = Object.entries(extractFromText(text, barcodes));
  return Object.fromEntries(entries.map(([name, field]) => [name, field?.value ?? null]));
}
