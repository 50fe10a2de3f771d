import type {Directions, RoutePreference} from '@domain/directions';
import type {Dependencies} from '../../../dependencies';
import {ApiError} from '../../../http/apiError';
import {calculateRoute} from '../../routing/calculateRoute';
import type {RoutingProfile} from '../../routing/routingContext';
import type {RequestStop} from '../../routing/schemas';

/** Resolves to null when no legal route exists. */
export type DirectionsFinder = (stops: RequestStop[]) => Promise<Directions | null>;

export function createDirectionsFinder(
  dependencies: Dependencies,
  {vehicle, hazmat}: RoutingProfile,
  preference: RoutePreference,
): DirectionsFinder {
  return async stops => {
    try {
      return await calculateRoute(dependencies, {stops, vehicle, ...hazmat, preference});
    } catch (error) {
      if (error instanceof ApiError && error.status === 422) return null;
      throw error;
    }
  };
}
