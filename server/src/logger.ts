import {pino, type DestinationStream, type Logger} from 'pino';
import type {Config} from './config';

export type {Logger};

/** Omits the other properties: pg and body-parser attach row values and request bodies to their errors. */
function serializeError(error: unknown): object {
  if (typeof error !== 'object' || error === null) return {message: String(error)};
  // An error from a worker process arrives as a plain object.
  const {name, message, stack, cause} = error as Partial<Error>;
  return {type: name, message, stack, cause: cause === undefined ? undefined : serializeError(cause)};
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
