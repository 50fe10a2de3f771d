import sharp from 'sharp';
import {afterAll, describe, expect, it, vi} from 'vitest';
import {createSeededRandom} from '@domain/random';
import {degradePage} from '../../benchmarks/scan/degradePage';
import {createLogger} from '../../src/logger';
import {extractFields} from '../../src/modules/scans/extraction/extractFields';
import {createOcrEngine} from '../../src/modules/scans/ocr/ocrEngine';
import {renderPage} from './renderPage';

const engine = createOcrEngine(createLogger('silent'), {maxProcessCount: 1, maxQueueLength: 1});
const recognizeImage = (image, signal = new AbortController().signal) => engine.recognizeImage(image, signal);
const createBlankImage = (width, height) =>
  sharp({create: {width, height, channels: 3, background: 'white'}})
    .jpeg()
    .toBuffer();

const POLISH_PAGE = await renderPage(
  ['Faktura', 'Adres dostawy', 'Meble Nowak', 'ul. Źródlana 12', '61-001 Poznań'],
  '20840184000175',
);

afterAll(() => engine.close());

describe('the process pool', () => {
  it('starts no process before the first image', () => {
    expect(engine.listProcessIds()).toEqual([]);
  });

  it('refuses an image while the queue is full', async () => {
    const controller = new AbortController();
    const acceptedTasks = Promise.allSettled(
      [1, 2].map(() => recognizeImage(POLISH_PAGE, controller.signal)),
    );
    await vi.waitUntil(() => engine.listProcessIds()[0], {timeout: 30_000});

    await expect(recognizeImage(POLISH_PAGE)).rejects.toMatchObject({status: 503, code: 'scan_busy'});

    controller.abort();
    await acceptedTasks;
  });

  it('ends the process when its task is cancelled', async () => {
    const controller = new AbortController();
    const task = recognizeImage(POLISH_PAGE, controller.signal);
    const processId = await vi.waitUntil(() => engine.listProcessIds()[0], {timeout: 30_000});

    controller.abort();

    await expect(task).rejects.toMatchObject({code: 'request_cancelled'});
    await vi.waitFor(() => expect(() => process.kill(processId, 0)).toThrow('ESRCH'), {timeout: 30_000});
  });

  it('reads the next image after a process is killed', async () => {
    const task = recognizeImage(POLISH_PAGE);
    process.kill(await vi.waitUntil(() => engine.listProcessIds()[0], {timeout: 30_000}), 'SIGKILL');
    await expect(task).rejects.toMatchObject({status: 503, code: 'service_unavailable'});

    const {page} = await recognizeImage(POLISH_PAGE);

    expect(page.barcodes).toEqual(['20840184000175']);
  });
});

describe('recognition', () => {
  it('reads the diacritics of a rotated, shadowed and blurred page', async () => {
    const {page} = await recognizeImage(await degradePage(POLISH_PAGE, createSeededRandom(1)));

    expect(extractFields(page).deliveryAddress.value).toBe('ul. Źródlana 12, 61-001 Poznań');
  });

  it('reads a Cyrillic page that lies on its side', async () => {
    const image = await renderPage([
      'Видаткова накладна',
      'Адреса доставки',
      'Меблі Карпат',
      'вул. Городоцька 15',
      '79007 Львів',
    ]);

    const {page} = await recognizeImage(await sharp(image).rotate(90).toBuffer());

    expect(extractFields(page).deliveryAddress.value).toBe('вул. Городоцька 15, 79007 Львів');
  });

  it('finds no word on a blank page', async () => {
    expect((await recognizeImage(await createBlankImage(600, 800))).page.words).toEqual([]);
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', () => Buffer.alloc(0), 'scan_image_invalid'],
    ['a PDF', () => Buffer.from('%PDF-1.7'), 'scan_image_invalid'],
    [
      'an SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900"/>'),
      'scan_image_invalid',
    ],
    ['a truncated JPEG', () => POLISH_PAGE.subarray(0, POLISH_PAGE.length / 2), 'scan_image_invalid'],
    ['a thumbnail', () => createBlankImage(200, 280), 'scan_image_too_small'],
    ['65 megapixels', () => createBlankImage(10_000, 6500), 'scan_image_too_large'],
  ])('refuses %s', async (_description, createImage, code) => {
    await expect(recognizeImage(await createImage())).rejects.toMatchObject({code});
  });
});
