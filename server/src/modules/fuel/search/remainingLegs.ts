import {getItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';
import {getLegStartOffsetM} from '@domain/guidance/course';
import {measureLine, sliceLine, type MeasuredLine} from '@domain/measuredLine';
import {decodePolyline} from '@domain/polyline';
import type {Route, RoutePlan} from '@domain/route';
import type {RouteStop} from '@domain/stop';
import type {Dependencies} from '../../../dependencies';
import {projectOntoLine} from './corridor';
import {createDirectionsFinder} from './findDirections';

export type PlannedRoute = Route & {plan: RoutePlan};
export type VehiclePosition = LatLon & {headingDeg?: number};

export interface RemainingLeg {
  /** The stop at the end of the leg. */
  stop: RouteStop;
  line: MeasuredLine;
}

const MAX_ON_ROUTE_DISTANCE_M = 100;

function listPendingLegs({stops, plan: {directions, stopIds}}: PlannedRoute): RemainingLeg[] {
  const routeLine = measureLine(decodePolyline(directions.polyline));
  return stopIds.flatMap((stopId, index) => {
    const stop = stops.find(({id}) => id === stopId);
    if (stop?.status !== 'pending') return [];
    const {endOffsetM} = getItem(directions.legs, index);
    return {stop, line: measureLine(sliceLine(routeLine, getLegStartOffsetM(directions, index), endOffsetM))};
  });
}

/** Guidance reroutes without changing the stored plan, so a vehicle that has left the plan is routed again. */
async function findPathToStop(
  dependencies: Dependencies,
  {plan, preference}: PlannedRoute,
  {stop, line}: RemainingLeg,
  position: VehiclePosition,
): Promise<LatLon[]> {
  const {offsetM, distanceM} = projectOntoLine(position, line);
  const plannedPath = sliceLine(line, offsetM, line.lengthM);
  if (distanceM <= MAX_ON_ROUTE_DISTANCE_M) return plannedPath;

  const findDirections = createDirectionsFinder(dependencies, plan, preference);
  const directions = await findDirections([position, {lat: stop.lat, lon: stop.lon}]);
  return directions ? decodePolyline(directions.polyline) : plannedPath;
}

/** Returns the legs that are still to be driven. On an active route, the first one starts at `position`. */
export async function listRemainingLegs(
  dependencies: Dependencies,
  route: PlannedRoute,
  position: VehiclePosition | null,
): Promise<RemainingLeg[]> {
  const legs = listPendingLegs(route);
  const [currentLeg] = legs;
  if (!currentLeg || !position || route.status !== 'active') return legs;
  const line = measureLine(await findPathToStop(dependencies, route, currentLeg, position));
  return legs.with(0, {...currentLeg, line});
}
