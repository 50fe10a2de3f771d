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

const TRUNCATED_PAGE = POLISH_PAGE.subarray(0, POLISH_PAGE.length / 2);

/** Resolves once one task is running, one is waiting and one has been refused. */
async function overfillQueue() {
  // A truncated image starts the process without the cost of recognition.
  await recognizeImage(TRUNCATED_PAGE).catch(() => undefined);
  const controller = new AbortController();
  const outcomes = Array.from({length: 3}, () =>
    recognizeImage(POLISH_PAGE, controller.signal).then(
      () => 'recognized',
      error => error.code,
    ),
  );
  await Promise.race(outcomes);
  return {outcomes, controller, processId: engine.listProcessIds()[0]};
}

afterAll(() => engine.close());

describe('the process pool', () => {
  it('starts no process before the first image', () => {
    expect(engine.listProcessIds()).toEqual([]);
  });

  it('refuses an image while the queue is full', async () => {
    const {outcomes, controller} = await overfillQueue();

    expect(await Promise.race(outcomes)).toBe('scan_busy');

    controller.abort();
    await Promise.all(outcomes);
  });

  it('ends the process when its task is cancelled', async () => {
    const {controller, processId} = await overfillQueue();

    controller.abort();

    await vi.waitFor(() => expect(() => process.kill(processId, 0)).toThrow('ESRCH'), {timeout: 30_000});
  });

  it('reads a waiting image after the process is killed', async () => {
    const {outcomes, processId} = await overfillQueue();

    process.kill(processId, 'SIGKILL');

    expect((await Promise.all(outcomes)).sort()).toEqual(['recognized', 'scan_busy', 'service_unavailable']);
  });
});

describe('recognition', () => {
  it('reads a rotated, shadowed and blurred page', async () => {
    const {page} = await recognizeImage(await degradePage(POLISH_PAGE, createSeededRandom(1)));

    expect(extractFields(page)).toMatchObject({
      deliveryAddress: {value: 'ul. Źródlana 12, 61-001 Poznań'},
      barcodes: {value: ['20840184000175']},
    });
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
    ['a truncated JPEG', () => TRUNCATED_PAGE, 'scan_image_invalid'],
    ['a thumbnail', () => createBlankImage(200, 280), 'scan_image_too_small'],
    ['65 megapixels', () => createBlankImage(10_000, 6500), 'scan_image_too_large'],
  ])('refuses %s', async (_description, createImage, code) => {
    await expect(recognizeImage(await createImage())).rejects.toMatchObject({code});
  });
});
