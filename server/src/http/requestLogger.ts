import type {RequestHandler} from 'express';
import type {Logger} from '../logger';

/** Logs no header, query or body, because they hold tokens, passwords, addresses and positions. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({method, path}, response, next) => {
    const startTimeMs = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info({method, path, status: response.statusCode, durationMs}, 'Request completed');
    });
    next();
  };
}
