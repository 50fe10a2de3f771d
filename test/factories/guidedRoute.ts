import type {Directions} from '@domain/directions';
import {getPointAtOffset, measureLine} from '@domain/measuredLine';
import {decodePolyline} from '@domain/polyline';
import type {Route} from '@domain/route';
import type {RouteStop} from '@domain/stop';
import type {Vehicle} from '@domain/vehicle';
import {buildPlan, buildRoute, buildRouteStop} from './route';
import {buildVehicle} from './vehicle';

type GuidedRouteOptions = Partial<Omit<Route, 'stops'>> & {stops?: Partial<RouteStop>[]; vehicle?: Vehicle};

/** Returns a route planned along `directions`, with a stop at the end of each leg. */
export function buildGuidedRoute(
  directions: Directions,
  {stops: stopOverrides = [], vehicle = buildVehicle(), ...overrides}: GuidedRouteOptions = {},
): Route {
  const line = measureLine(decodePolyline(directions.polyline));
  const stops = directions.legs.map(({endOffsetM}, index) =>
    buildRouteStop({
      ...getPointAtOffset(line, endOffsetM),
      name: `Stop ${index + 1}`,
      ...stopOverrides[index],
    }),
  );
  const route = buildRoute({vehicle, stops, ...overrides});
  return {...route, plan: buildPlan(route, {vehicle, directions}), ...overrides};
}
