import type {RecognizedPage} from '../ocr/recognizedPage';
import type {ScanFields} from '../schemas';
import {extractBarcodes} from './extractBarcodes';
import {extractHazmat} from './extractHazmat';
import {extractWeight} from './extractWeight';
import {extractWindow} from './extractWindow';
import {extractParties} from './parties/extractParties';
import {listSections} from './parties/sections';
import {groupWords} from './segments';

export function extractFields({words, barcodes}: RecognizedPage): ScanFields {
  const segments = groupWords(words);
  const sections = listSections(segments);
  const pickupWindow = extractWindow(segments, sections, 'pickup');
  const deliveryWindow = extractWindow(segments, sections, 'delivery');
  return {
    ...extractParties(segments, sections),
    pickupWindowStart: pickupWindow.start,
    pickupWindowEnd: pickupWindow.end,
    deliveryWindowStart: deliveryWindow.start,
    deliveryWindowEnd: deliveryWindow.end,
    weightKg: extractWeight(segments),
    ...extractHazmat(segments),
    barcodes: extractBarcodes(segments, barcodes),
  };
}
