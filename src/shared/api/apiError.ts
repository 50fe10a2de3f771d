import {isAxiosError, isCancel} from 'axios';
import {z} from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

type ErrorBody = z.output<typeof errorBodySchema>;

/** A failed call. `code` selects the text `errors.<code>`; `status` is null when no response arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly details: Record<string, unknown>;
  readonly status: number | null;

  constructor({code, message, details = {}}: ErrorBody, status: number | null) {
    super(message);
    this.code = code;
    this.details = details;
    this.status = status;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function throwStorageError(error: unknown): never {
  throw new ApiError({code: 'storage_failed', message: `Storage access failed: ${String(error)}`}, null);
}

/** Converts a failure of axios to an `ApiError`. A cancellation and other errors are returned unchanged. */
export function convertHttpError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError(error)) return error;
  if (!error.response) return new ApiError({code: 'needs_connection', message: error.message}, null);

  // A proxy in front of the server can answer with a body of another format.
  const body = errorBodySchema.safeParse(error.response.data).data;
  return new ApiError(body ?? {code: 'service_unavailable', message: error.message}, error.response.status);
}
