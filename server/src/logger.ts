import {pino, type DestinationStream, type Logger} from 'pino';
import type {Config} from './config';

export type {Logger};

/** Omits the other properties: pg and body-parser attach row values and request bodies to their errors. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return {message: String(error)};
  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  return {type: error.name, message: error.message, stack: error.stack, cause};
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
