import type {Dependencies} from '../../dependencies';
import {createUnavailableError} from './engine/routingEngine';
import type {RouteRequest, RouteResponse} from './schemas';

export function calculateRoute(_dependencies: Dependencies, _request: RouteRequest): Promise<RouteResponse> {
  return Promise.reject(createUnavailableError('No region is imported; run import:region'));
}
