import {getDistanceM} from '@domain/geometry';
import {decodePolyline, encodePolyline} from '@domain/polyline';
import {getDatasetId} from '../../src/modules/routing/engine/valhallaConfig';
import {activateRegion, insertRegion} from '../../src/region/repository';

const SPEED_KMH = 60;
const MANEUVERS = [
  {type: 1, begin_shape_index: 0},
  {type: 4, begin_shape_index: 1},
];

function createCell(from, to) {
  const distance = getDistanceM(from, to) / 1000;
  return {distance, time: (distance / SPEED_KMH) * 3600};
}

function createEdge(roadClass) {
  return {
    way_id: 1,
    forward: true,
    traversability: 'both',
    road_class: roadClass,
    use: 'road',
    speed: SPEED_KMH,
    end_heading: 0,
    begin_shape_index: 0,
    end_shape_index: 1,
    end_node: {admin_index: 0, elapsed_time: 0, transition_time: 0},
  };
}

/** Answers as Valhalla would if a straight road of `getRoadClass(from, to)` connected every two points at 60 km/h. */
export function createFakeRoutingEngine(getRoadClass) {
  const actions = {
    locate: ({locations}) => locations.map(() => ({edges: [{}]})),
    route: ({locations}) => ({trip: {legs: [{shape: encodePolyline(locations), maneuvers: MANEUVERS}]}}),
    trace_attributes: ({encoded_polyline: shape}, region) => ({
      shape,
      osm_changeset: getDatasetId(region.graphId),
      edges: [createEdge(getRoadClass(...decodePolyline(shape)))],
    }),
    sources_to_targets: ({sources, targets}) => ({
      sources_to_targets: sources.map(source => targets.map(target => createCell(source, target))),
    }),
  };
  return {
    runAction: async (region, action, request) => actions[action](request, region),
    close: async () => undefined,
  };
}

/** Puts a region without a graph into service. */
export async function activateFakeRegion(db) {
  const {version} = await insertRegion(db, {sourceName: 'fake', graphId: '0123456789abcdef', roadPoints: []});
  await activateRegion(db, version);
}
