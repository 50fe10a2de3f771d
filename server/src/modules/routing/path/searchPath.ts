import {getItem} from '@domain/arrays';
import {getDistanceM} from '@domain/geometry';
import {decodePolyline, encodePolyline} from '@domain/polyline';
import {hashText} from '../../../hash';
import {listWays} from '../../../region/repository';
import {EngineRefusalError} from '../engine/routingEngine';
import {traceShape, type ShapeMatch} from '../engine/traceShape';
import type {ValhallaLeg, ValhallaRoute, ValhallaTrace} from '../engine/valhallaResponse';
import type {RoutingContext} from '../routingContext';
import {createRoadPath} from './createRoadPath';
import {MAX_ROUNDING_ERROR_M, type RoadPath} from './roadPath';

type SearchAction = 'route' | 'trace_route';

export type SearchRequest = Record<string, unknown>;

const OUTPUT_OPTIONS = {directions_type: 'maneuvers', turn_lanes: true};
// Distance limit, unconnected regions, no road nearby, and no path.
const NO_PATH_CODES = [154, 170, 171, 442];
const UNMATCHED_COST_FACTOR_CODES = [173, 233];
const REPLACED_OPTION_WARNING_CODE = 500;
// Walking the edges is exact and fast, but it can end early without an error.
const SHAPE_MATCHES: ShapeMatch[] = ['walk_or_snap', 'map_snap'];

async function requestLeg(
  context: RoutingContext,
  action: SearchAction,
  request: SearchRequest,
): Promise<ValhallaLeg | null> {
  const {routingEngine} = context.dependencies;
  try {
    const {trip} = await routingEngine.runAction<ValhallaRoute>(context.region, action, {
      ...request,
      ...OUTPUT_OPTIONS,
    });
    // Valhalla replaces an out-of-range dimension with a default and only emits a warning.
    const warning = trip.warnings?.find(({code}) => code === REPLACED_OPTION_WARNING_CODE);
    if (warning) throw new RangeError(`Valhalla replaced a costing option: ${warning.text}`);
    return getItem(trip.legs, 0);
  } catch (error) {
    if (!(error instanceof EngineRefusalError)) throw error;
    if (action === 'trace_route' || NO_PATH_CODES.includes(error.valhallaCode)) return null;
    // Cost factors are preferences, so a shape that does not match the graph must not prevent a route.
    if (request.linear_cost_factors && UNMATCHED_COST_FACTOR_CODES.includes(error.valhallaCode))
      return requestLeg(context, action, {...request, linear_cost_factors: undefined});
    throw error;
  }
}

/** A leg from a junction can repeat its first point, and Valhalla cannot walk the edges of such a shape. */
function removeRepeatedStart(shape: string): string {
  const points = decodePolyline(shape);
  const isRepeated =
    points.length > 2 && getDistanceM(getItem(points, 0), getItem(points, 1)) <= MAX_ROUNDING_ERROR_M;
  return isRepeated ? encodePolyline(points.slice(1)) : shape;
}

/** Returns the graph edges under `leg`. A leg that cannot be traced cannot be verified, and is not used. */
async function traceLeg(
  {dependencies, region}: RoutingContext,
  leg: ValhallaLeg,
  shapeMatch: ShapeMatch,
): Promise<ValhallaTrace | null> {
  try {
    return await traceShape(dependencies.routingEngine, region, removeRepeatedStart(leg.shape), shapeMatch);
  } catch (error) {
    if (!(error instanceof EngineRefusalError)) throw error;
    dependencies.logger.warn({err: error}, 'Discarded a leg that trace_attributes cannot match');
    return null;
  }
}

async function requestPath(
  context: RoutingContext,
  action: SearchAction,
  request: SearchRequest,
): Promise<RoadPath | null> {
  const leg = await requestLeg(context, action, request);
  if (!leg) return null;
  for (const shapeMatch of SHAPE_MATCHES) {
    const trace = await traceLeg(context, leg, shapeMatch);
    if (!trace) return null;
    const wayIds = new Set(trace.edges.map(edge => edge.way_id));
    const ways = await listWays(context.dependencies.db, context.region.version, [...wayIds]);
    const path = createRoadPath(leg, trace, ways, context);
    if (path) return path;
  }
  return null;
}

/**
 * Returns the path for a Valhalla request, or null when there is none. Only the search is cached:
 * verification and traffic run on every use, so no entry ever needs to be invalidated.
 */
export async function searchPath(
  context: RoutingContext,
  action: SearchAction,
  request: SearchRequest,
  cacheName: 'fromStops' | 'fromVehicles',
): Promise<RoadPath | null> {
  const {dependencies, region, vehicle, hazmat} = context;
  const cache = dependencies.pathCache[cacheName];
  const cacheKey = hashText(JSON.stringify([region.version, vehicle, hazmat, request])).toString('base64');
  const cacheEntry = cache.get(cacheKey) ?? {
    path: await requestPath(context, action, request),
  };
  cache.set(cacheKey, cacheEntry);
  return cacheEntry.path;
}
