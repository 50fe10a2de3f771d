import {ApiError} from '../../http/apiError';

export function isRoutingRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 422;
}

/** Replaces the `stopIndex` of a routing refusal with the `stopId` at that index, which is null for the start. */
export async function nameRefusedStop<Result>(
  calculation: Promise<Result>,
  stopIds: readonly (string | null)[],
): Promise<Result> {
  try {
    return await calculation;
  } catch (error) {
    if (!isRoutingRefusal(error)) throw error;
    const stopId = stopIds[Number(error.details?.stopIndex)] ?? null;
    throw new ApiError(error.status, error.code, error.message, {stopId});
  }
}
