import type {LatLon} from '@domain/geometry';
import type {Region} from '../../../region/repository';
import {EngineRefusalError, type RoutingEngine} from './routingEngine';

/** Returns whether the engine routes at one of `roadPoints`. Valhalla reports missing tiles in no other way. */
export async function probeEngine(
  engine: RoutingEngine,
  region: Region,
  roadPoints: readonly LatLon[],
): Promise<boolean> {
  for (const {lat, lon} of roadPoints) {
    try {
      const location = {lat, lon};
      await engine.runAction(region, 'route', {
        locations: [location, location],
        costing: 'auto',
        directions_type: 'none',
      });
      return true;
    } catch (error) {
      if (!(error instanceof EngineRefusalError)) throw error;
    }
  }
  return false;
}
