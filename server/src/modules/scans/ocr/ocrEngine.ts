import fs from 'node:fs/promises';
import {MINUTE_MS} from '@domain/time';
import {ApiError} from '../../../http/apiError';
import type {Logger} from '../../../logger';
import {createProcessPool, DEFAULT_MAX_PROCESS_COUNT, QueueFullError} from '../../../processPool';
import type {OcrTask, OcrTaskResult} from '../../../workers/ocr';
import {createLanguageDirectory} from './languageData';
import type {RecognizedPage} from './recognizedPage';
import {createInvalidImageError, validateImage} from './validateImage';

export interface OcrResult {
  page: RecognizedPage;
  /** The photo, upright, reduced and without metadata. */
  jpeg: Buffer;
}

export interface OcrEngine {
  /** Aborting `signal` removes the image from the queue, or ends the process that is reading it. */
  recognizeImage(image: Buffer, signal: AbortSignal): Promise<OcrResult>;
  listProcessIds(): number[];
  close(): Promise<void>;
}

const TASK_TIMEOUT_MS = MINUTE_MS;

/** A process takes up to 550 MB. A longer queue would outlast the app's timeout. */
const DEFAULT_POOL_LIMITS = {
  maxProcessCount: DEFAULT_MAX_PROCESS_COUNT,
  maxQueueLength: 2 * DEFAULT_MAX_PROCESS_COUNT,
};

/** Runs Tesseract in child processes. */
export function createOcrEngine(logger: Logger, poolLimits = DEFAULT_POOL_LIMITS): OcrEngine {
  let languageDirectory: string | undefined;
  const pool = createProcessPool<OcrTask, OcrTaskResult>(
    {workerName: 'ocr', idleTimeoutMs: 5 * MINUTE_MS, ...poolLimits},
    logger,
  );

  async function runTask(task: OcrTask, signal: AbortSignal): Promise<OcrTaskResult> {
    const timeoutSignal = AbortSignal.timeout(TASK_TIMEOUT_MS);
    try {
      return await pool.runTask(task, AbortSignal.any([signal, timeoutSignal]));
    } catch (error) {
      if (error instanceof QueueFullError) throw new ApiError(503, 'scan_busy', error.message);
      if (signal.aborted) throw new ApiError(499, 'request_cancelled', 'OCR was cancelled by the client');
      if (timeoutSignal.aborted)
        throw new ApiError(422, 'scan_unreadable', `OCR exceeded ${TASK_TIMEOUT_MS} ms`);
      logger.error({err: error}, 'OCR process failed');
      throw new ApiError(503, 'service_unavailable', 'OCR process failed');
    }
  }

  return {
    async recognizeImage(image, signal) {
      await validateImage(image);
      languageDirectory ??= createLanguageDirectory();
      const result = await runTask({imageBase64: image.toString('base64'), languageDirectory}, signal);
      if (!result) throw createInvalidImageError();
      return {page: result.page, jpeg: Buffer.from(result.jpegBase64, 'base64')};
    },

    listProcessIds: pool.listProcessIds,

    async close() {
      await pool.close();
      if (languageDirectory) await fs.rm(languageDirectory, {recursive: true, force: true});
    },
  };
}
