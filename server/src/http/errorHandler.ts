import type {ErrorRequestHandler} from 'express';
import type {ZodError} from 'zod';
import {DatabaseUnavailableError} from '../db/unavailableError';
import type {Logger} from '../logger';
import {ApiError} from './apiError';

const MAX_REPORTED_ISSUE_COUNT = 20;

export function createValidationError(error: ZodError): ApiError {
  const reportedIssues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  const message = reportedIssues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('; ');
  const issues = reportedIssues.map(issue =>
    issue.code === 'custom'
      ? {path: issue.path, code: issue.message, params: issue.params}
      : {path: issue.path, code: issue.code},
  );
  return new ApiError(400, 'validation_failed', message, {issues});
}

/** Express and body-parser mark the errors that a client caused with a 4xx `status`. */
function isClientError(error: unknown): error is Error & {status: number} {
  return (
    error instanceof Error && 'status' in error && Number(error.status) >= 400 && Number(error.status) < 500
  );
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError)
    return new ApiError(503, 'service_unavailable', 'PostgreSQL is unavailable');
  if (!isClientError(error)) return new ApiError(500, 'internal_error', 'Unexpected server error');
  return error.status === 413
    ? new ApiError(413, 'payload_too_large', 'Request body exceeds the size limit')
    : new ApiError(400, 'malformed_request', 'Request path or body cannot be decoded');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express identifies an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const {status, code, message, details} = convertToApiError(error);
    if (status >= 500)
      logger.error({err: error, method: request.method, path: request.path}, 'Request failed');
    if (response.headersSent) response.destroy();
    else response.status(status).type('json').json({code, message, details});
  };
}
