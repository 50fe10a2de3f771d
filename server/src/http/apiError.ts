/** A refusal that is sent as `{code, message, details}`. The app translates `code` as `errors.<code>`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

/** Also used for a row of another team, so that a response does not reveal whether an ID exists. */
export function createNotFoundError(parameterName: string, value: string): ApiError {
  return new ApiError(404, 'not_found', `${parameterName} ${value} does not exist`);
}
