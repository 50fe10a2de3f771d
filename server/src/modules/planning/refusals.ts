import {ApiError} from '../../http/apiError';

export function isRoutingRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 422;
}

/** Replaces the `stopIndex` of a routing refusal with the `stopId` at that index, which is null for the start. */
export function nameRefusedStop(error: unknown, stopIds: readonly (string | null)[]): unknown {
  if (!isRoutingRefusal(error)) return error;
  const stopId = stopIds[Number(error.details?.stopIndex)] ?? null;
  return new ApiError(error.status, error.code, error.message, {stopId});
}
