import {getItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';
import type {Region} from '../../../region/repository';
import {EngineRefusalError, type RoutingEngine} from './routingEngine';
import {traceShape} from './traceShape';
import type {ValhallaRoute} from './valhallaResponse';

/** Returns whether the engine routes at one of `roadPoints`. Valhalla reports missing tiles in no other way. */
export async function probeEngine(
  engine: RoutingEngine,
  region: Region,
  roadPoints: readonly LatLon[],
): Promise<boolean> {
  for (const {lat, lon} of roadPoints) {
    try {
      const location = {lat, lon};
      const {trip} = await engine.runAction<ValhallaRoute>(region, 'route', {
        locations: [location, location],
        costing: 'auto',
        directions_type: 'none',
      });
      await traceShape(engine, region, getItem(trip.legs, 0).shape);
      return true;
    } catch (error) {
      if (!(error instanceof EngineRefusalError)) throw error;
    }
  }
  return false;
}
