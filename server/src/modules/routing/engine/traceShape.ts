import type {Region} from '../../../region/repository';
import {createUnavailableError, type RoutingEngine} from './routingEngine';
import {getDatasetId} from './valhallaConfig';
import {UNRESTRICTED_COSTING} from './valhallaRequest';
import {TRACE_ATTRIBUTES, type ValhallaTrace} from './valhallaResponse';

export type ShapeMatch = 'walk_or_snap' | 'map_snap';

/** Returns the graph edges under the `shape` of a route. */
export async function traceShape(
  engine: RoutingEngine,
  region: Region,
  shape: string,
  shapeMatch: ShapeMatch = 'walk_or_snap',
): Promise<ValhallaTrace> {
  const trace = await engine.runAction<ValhallaTrace>(region, 'trace_attributes', {
    encoded_polyline: shape,
    shape_match: shapeMatch,
    filters: {action: 'include', attributes: TRACE_ATTRIBUTES},
    ...UNRESTRICTED_COSTING,
  });
  // The way IDs of another graph would be verified against the wrong tags.
  if (trace.osm_changeset !== getDatasetId(region.graphId))
    throw createUnavailableError(`Valhalla does not serve graph ${region.graphId} of the active region`);
  return trace;
}
