import compression from 'compression';
import express, {type Express, type RequestHandler} from 'express';
import helmet from 'helmet';
import type {Dependencies} from './dependencies';
import {ApiError} from './http/apiError';
import {createErrorHandler} from './http/errorHandler';
import {createRequestLogger} from './http/requestLogger';
import {createRouter} from './http/router';
import {operations} from './operations';

/** A phone's HTTP cache is shared by all of its users. An operation with public data overrides the header. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.use(createRequestLogger(dependencies.logger), helmet(), compression(), disableCaching);
  app.use(createRouter(dependencies, operations));
  app.use(({method, path}) => {
    throw new ApiError(404, 'not_found', `No operation matches ${method} ${path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
