import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';
import type {Dependencies} from './dependencies';
import {ApiError} from './http/apiError';
import {createErrorHandler} from './http/errorHandler';
import {createRequestLogger} from './http/requestLogger';
import {createRouter} from './http/router';
import {operations} from './operations';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.use(createRequestLogger(dependencies.logger), helmet(), compression());
  app.use(createRouter(dependencies, operations));
  app.use(({method, path}) => {
    throw new ApiError(404, 'not_found', `No operation matches ${method} ${path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
