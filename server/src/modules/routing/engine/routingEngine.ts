import {ApiError} from '../../../http/apiError';
import type {Region} from '../../../region/repository';

export type EngineAction = 'route' | 'trace_route' | 'trace_attributes' | 'locate' | 'sources_to_targets';

export interface RoutingEngine {
  /**
   * Returns Valhalla's JSON response. Rejects with `EngineRefusalError` when Valhalla refuses the request,
   * and with a 503 `ApiError` when it is unavailable.
   */
  runAction<Response>(region: Region, action: EngineAction, request: object): Promise<Response>;
  close(): Promise<void>;
}

/** Valhalla has processed the request and has no result, for example because no path exists. */
export class EngineRefusalError extends Error {
  constructor(
    readonly valhallaCode: number,
    message: string,
  ) {
    super(`Valhalla error ${valhallaCode}: ${message}`);
  }
}

export function createUnavailableError(message: string, cause?: unknown): ApiError {
  return Object.assign(new ApiError(503, 'service_unavailable', message), {cause});
}

export function getActionTimeoutMs(action: EngineAction): number {
  return action === 'sources_to_targets' ? 120_000 : 20_000;
}
