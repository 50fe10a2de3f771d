import sharp from 'sharp';
import {openPhoto} from '../images';
import {readGrayImage, rotateImage} from '../modules/scans/image/grayImage';
import {preparePage} from '../modules/scans/image/preparePage';
import {decodeBarcodes} from '../modules/scans/ocr/decodeBarcodes';
import {probePage} from '../modules/scans/ocr/probePage';
import {readPage} from '../modules/scans/ocr/readPage';
import type {RecognizedPage} from '../modules/scans/ocr/recognizedPage';
import {createWordReader, type ReadWords} from '../modules/scans/ocr/wordReader';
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

lowerProcessPriority();
sharp.concurrency(1);
sharp.cache(false);

let readersPromise: Promise<[ReadWords, ReadWords]> | undefined;

export default async function runTask({imageBase64, languageDirectory}: OcrTask): Promise<OcrTaskResult> {
  const image = Buffer.from(imageBase64, 'base64');
  const photo = await readGrayImage(openPhoto(image, MAX_PHOTO_SIDE_PX)).catch(() => null);
  if (!photo) return null;

  // Tesseract starts in its own threads while this one prepares the page.
  readersPromise ??= Promise.all([createWordReader(languageDirectory), createWordReader(languageDirectory)]);
  const page = await preparePage(photo);
  const readers = await readersPromise;
  const probe = await probePage(page, readers[0]);
  const rotationDeg = probe?.rotationDeg ?? 0;
  const uprightPage = await rotateImage(page, rotationDeg);
  const [words, jpeg, barcodes] = await Promise.all([
    probe ? readPage(uprightPage, probe.language, readers) : [],
    openPhoto(image, STORED_PHOTO_SIDE_PX).rotate(rotationDeg).jpeg({quality: 75}).toBuffer(),
    decodeBarcodes(page),
  ]);
  return {page: {words, barcodes}, jpegBase64: jpeg.toString('base64')};
}
