import type {OsmData, OsmMember, Tags} from '../../../src/region/osm/types';
import type {Point} from '../geometry/point';
import {convertToLatLon} from '../layout/extent';
import type {MapModel} from './mapModel';
import {getSections} from './network';

/** Numbers each kind of entity from 1. Tagged nodes come first, so their IDs do not depend on the streets. */
export function convertToOsm(map: MapModel): {data: OsmData; getNodeId: (point: Point) => number} {
  const data: OsmData = {nodes: [], ways: [], relations: []};
  const nodeIds = new Map<Point, number>();

  function getNodeId(point: Point): number {
    let id = nodeIds.get(point);
    if (id === undefined) {
      id = data.nodes.length + 1;
      nodeIds.set(point, id);
      data.nodes.push({id, ...convertToLatLon(point), tags: map.nodeTags.get(point) ?? {}});
    }
    return id;
  }

  function addWay(points: Point[], tags: Tags): number {
    const id = data.ways.length + 1;
    data.ways.push({id, nodeIds: points.map(getNodeId), tags});
    return id;
  }

  function addMember(ring: Point[], role: string): OsmMember {
    return {type: 'way', id: addWay(ring, {}), role};
  }

  for (const point of map.nodeTags.keys()) getNodeId(point);
  for (const {points, tags} of map.network.lines.flatMap(getSections)) addWay(points, tags);
  for (const {outer, holes, tags} of map.areas) {
    if (holes.length === 0) {
      addWay(outer, tags);
      continue;
    }
    const members = [addMember(outer, 'outer'), ...holes.map(hole => addMember(hole, 'inner'))];
    data.relations.push({id: data.relations.length + 1, members, tags: {type: 'multipolygon', ...tags}});
  }
  return {data, getNodeId};
}
