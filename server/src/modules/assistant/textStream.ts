import type {Response} from 'express';

export interface TextStream {
  /** Aborted when the client disconnects. */
  signal: AbortSignal;
  writeText(text: string): void;
  /** Returns all text written so far. */
  getText(): string;
}

export const KEEP_ALIVE_INTERVAL_MS = 5000;

// no-transform keeps the compression middleware from buffering, and X-Accel-Buffering does so for nginx.
const STREAM_HEADERS = {
  'Content-Type': 'text/plain; charset=utf-8',
  'Cache-Control': 'no-store, no-transform',
  'X-Accel-Buffering': 'no',
};

/**
 * Sends the headers with the first write, so that an earlier failure is an ordinary error response. Until the first
 * text, line feeds keep the client's inactivity timeout from expiring.
 */
export async function streamText(
  response: Response,
  produceText: (stream: TextStream) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  if (response.closed) controller.abort();
  response.on('close', () => controller.abort());
  let writtenText = '';

  function sendText(text: string): void {
    if (!response.headersSent) response.set(STREAM_HEADERS);
    response.write(text);
  }

  const keepAliveTimer = setInterval(() => sendText('\n'), KEEP_ALIVE_INTERVAL_MS);
  try {
    await produceText({
      signal: controller.signal,
      getText: () => writtenText,
      writeText(text) {
        clearInterval(keepAliveTimer);
        writtenText += text;
        sendText(text);
      },
    });
    response.end();
  } finally {
    clearInterval(keepAliveTimer);
  }
}
