import {ApiError} from './apiError';
import {REQUEST_TIMEOUT_MS} from './client';

interface InactivityOptions {
  timeout: 0;
  signal: AbortSignal;
  onUploadProgress: () => void;
  onDownloadProgress: () => void;
}

/**
 * Lets a long transfer run for as long as it makes progress, and rejects with `needs_connection` after
 * `REQUEST_TIMEOUT_MS` without any. `sendRequest` must pass `options` to the API client.
 */
export async function sendWithInactivityTimeout<Result>(
  sendRequest: (options: InactivityOptions) => Promise<Result>,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let timer = startTimer();
  if (cancelSignal?.aborted) controller.abort();
  cancelSignal?.addEventListener('abort', () => controller.abort());

  function restartTimer(): void {
    clearTimeout(timer);
    timer = startTimer();
  }

  try {
    const {signal} = controller;
    return await sendRequest({
      timeout: 0,
      signal,
      onUploadProgress: restartTimer,
      onDownloadProgress: restartTimer,
    });
  } catch (error) {
    if (!controller.signal.aborted || cancelSignal?.aborted) throw error;
    throw new ApiError({code: 'needs_connection', message: `No progress for ${REQUEST_TIMEOUT_MS} ms`}, null);
  } finally {
    clearTimeout(timer);
  }
}
