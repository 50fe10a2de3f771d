import sharp from 'sharp';
import {readGrayImage, rotateImage} from '../modules/scans/image/grayImage';
import {preparePage} from '../modules/scans/image/preparePage';
import {decodeBarcodes} from '../modules/scans/ocr/decodeBarcodes';
import {probePage} from '../modules/scans/ocr/probePage';
import type {RecognizedPage} from '../modules/scans/ocr/recognizedPage';
import {createWordReader, type ReadWords} from '../modules/scans/ocr/wordReader';
import type {Language} from '../modules/scans/vocabulary/vocabulary';
import {lowerProcessPriority} from '../processPriority';

/** Messages between processes are JSON, so images are Base64. */
export interface OcrTask {
  imageBase64: string;
  languageDirectory: string;
}

/** Null for an image that cannot be decoded. */
export type OcrTaskResult = {page: RecognizedPage; jpegBase64: string} | null;

const MAX_PHOTO_SIDE_PX = 4096;
const STORED_PHOTO_SIDE_PX = 2400;

/** A second model slows recognition, but the English one lacks diacritics and the Ukrainian one Latin letters. */
const COMBINED_MODELS: Partial<Record<Language, Language[]>> = {eng: ['eng', 'deu'], ukr: ['ukr', 'eng']};

lowerProcessPriority();
sharp.concurrency(1);
sharp.cache(false);

let readWords: ReadWords | undefined;

function openPhoto(image: Buffer, maxSidePx: number) {
  return sharp(image, {autoOrient: true})
    .flatten({background: 'white'})
    .resize(maxSidePx, maxSidePx, {fit: 'inside', withoutEnlargement: true});
}

export default async function runTask({imageBase64, languageDirectory}: OcrTask): Promise<OcrTaskResult> {
  const image = Buffer.from(imageBase64, 'base64');
  const photo = await readGrayImage(openPhoto(image, MAX_PHOTO_SIDE_PX)).catch(() => null);
  if (!photo) return null;

  readWords ??= await createWordReader(languageDirectory);
  const page = await preparePage(photo);
  const barcodes = await decodeBarcodes(page);
  const {rotationDeg, language} = await probePage(page, readWords);
  const words = await readWords(
    await rotateImage(page, rotationDeg),
    COMBINED_MODELS[language] ?? [language],
  );

  const jpeg = await openPhoto(image, STORED_PHOTO_SIDE_PX)
    .rotate(rotationDeg)
    .jpeg({quality: 75})
    .toBuffer();
  return {page: {words, barcodes}, jpegBase64: jpeg.toString('base64')};
}
