import {EventEmitter, once} from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import {Tinypool} from 'tinypool';
import {MINUTE_MS} from '@domain/time';
import {ApiError} from '../../../http/apiError';
import type {Logger} from '../../../logger';
import {getWorkerPath} from '../../../paths';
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
const MAX_PROCESS_COUNT = Math.min(4, Math.ceil(os.availableParallelism() / 2));
const DEFAULT_POOL_LIMITS = {maxProcessCount: MAX_PROCESS_COUNT, maxQueueLength: 2 * MAX_PROCESS_COUNT};

/** Runs Tesseract in child processes, which start on demand and end when idle. */
export function createOcrEngine(
  logger: Logger,
  {maxProcessCount, maxQueueLength} = DEFAULT_POOL_LIMITS,
): OcrEngine {
  let languageDirectory: string | undefined;
  let pendingTaskCount = 0;
  let runningTaskCount = 0;
  const events = new EventEmitter();
  const pool = new Tinypool({
    filename: getWorkerPath('ocr'),
    runtime: 'child_process',
    minThreads: 0,
    maxThreads: maxProcessCount,
    idleTimeout: 5 * MINUTE_MS,
  });
  pool.on('error', (error: unknown) => logger.warn({err: error}, 'Idle OCR process exited'));

  // Tasks wait here because Tinypool starts no process for its own queue after one is cancelled or killed.
  async function runQueuedTask(task: OcrTask, signal: AbortSignal): Promise<OcrTaskResult> {
    while (runningTaskCount >= maxProcessCount) await once(events, 'taskEnd', {signal});
    runningTaskCount++;
    try {
      return (await pool.run(task, {signal})) as OcrTaskResult;
    } finally {
      runningTaskCount--;
      events.emit('taskEnd');
    }
  }

  async function runTask(task: OcrTask, signal: AbortSignal): Promise<OcrTaskResult> {
    if (pendingTaskCount >= maxProcessCount + maxQueueLength)
      throw new ApiError(503, 'scan_busy', `OCR queue is full at maxQueueLength ${maxQueueLength}`);
    const timeoutSignal = AbortSignal.timeout(TASK_TIMEOUT_MS);
    pendingTaskCount++;
    try {
      return await runQueuedTask(task, AbortSignal.any([signal, timeoutSignal]));
    } catch (error) {
      if (signal.aborted) throw new ApiError(499, 'request_cancelled', 'OCR was cancelled by the client');
      if (timeoutSignal.aborted)
        throw new ApiError(422, 'scan_unreadable', `OCR exceeded ${TASK_TIMEOUT_MS} ms`);
      logger.error({err: error}, 'OCR process failed');
      throw new ApiError(503, 'service_unavailable', 'OCR process failed');
    } finally {
      pendingTaskCount--;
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

    listProcessIds: () => pool.threads.map(worker => worker.threadId),

    async close() {
      await pool.destroy();
      if (languageDirectory) await fs.rm(languageDirectory, {recursive: true, force: true});
    },
  };
}
