// Valhalla ignores limits on nodes. Each restricted node therefore gets a very short way of its own, so
// that addresses on both sides of it stay reachable.
import {getItem, getLastItem} from '@domain/arrays';
import {getDistanceM, interpolatePoint, type LatLon} from '@domain/geometry';
import type {OsmNode, OsmRelation, OsmWay, Tags} from '../osm/types';
import type {ExtractSummary} from './scanExtract';

export interface WayPart extends OsmWay {
  nodeTags: Tags;
}

export interface SplitResult {
  addedNodes: OsmNode[];
  /** The parts of each split way in its direction. The first keeps the way's ID. */
  partsByWayId: Map<number, WayPart[]>;
}

const RESTRICTED_PART_LENGTH_M = 3;
// Leaves room for the part of a restricted node at the other end of the segment.
const MAX_SEGMENT_FRACTION = 0.4;

export function splitWays(summary: ExtractSummary, positions: ReadonlyMap<number, LatLon>): SplitResult {
  const addedNodes: OsmNode[] = [];
  let lastWayId = summary.maxWayId;

  /** Returns the ID of a new node close to `nodeId`, on the segment to `neighborId`. */
  function addNodeBeside(nodeId: number, neighborId: number): number {
    const position = positions.get(nodeId);
    const neighborPosition = positions.get(neighborId);
    if (!position || !neighborPosition) return neighborId;
    const fraction = Math.min(
      MAX_SEGMENT_FRACTION,
      RESTRICTED_PART_LENGTH_M / getDistanceM(position, neighborPosition),
    );
    const id = summary.maxNodeId + addedNodes.length + 1;
    addedNodes.push({id, ...interpolatePoint(position, neighborPosition, fraction), tags: {}});
    return id;
  }

  function splitWay(way: OsmWay): WayPart[] {
    const parts: WayPart[] = [];
    let nodeIds: number[] = [];

    function appendNode(nodeId: number): void {
      if (nodeIds.at(-1) !== nodeId) nodeIds.push(nodeId);
    }

    function endPartAt(nodeId: number, nodeTags: Tags): void {
      appendNode(nodeId);
      if (nodeIds.length > 1)
        parts.push({id: parts.length === 0 ? way.id : ++lastWayId, nodeIds, tags: way.tags, nodeTags});
      nodeIds = [nodeId];
    }

    way.nodeIds.forEach((nodeId, index) => {
      const nodeTags = summary.restrictedNodeTags.get(nodeId);
      if (nodeTags && index > 0) {
        endPartAt(addNodeBeside(nodeId, getItem(way.nodeIds, index - 1)), {});
        endPartAt(nodeId, nodeTags);
        return;
      }
      appendNode(nodeId);
      if (nodeTags) endPartAt(addNodeBeside(nodeId, getItem(way.nodeIds, 1)), nodeTags);
    });
    endPartAt(getLastItem(way.nodeIds), {});
    return parts;
  }

  const partsByWayId = new Map([...summary.waysToSplit].map(([wayId, way]) => [wayId, splitWay(way)]));
  return {addedNodes, partsByWayId};
}

/** Points a turn restriction at the parts of its split ways. `ways` holds the split ways and the `via` ways. */
export function remapTurnRestriction(
  relation: OsmRelation,
  partsByWayId: SplitResult['partsByWayId'],
  ways: ReadonlyMap<number, OsmWay>,
): OsmRelation {
  const viaNodeIds = relation.members
    .filter(member => member.role === 'via')
    .flatMap(member => (member.type === 'node' ? member.id : (ways.get(member.id)?.nodeIds ?? [])));

  const members = relation.members.flatMap(member => {
    const parts = member.type === 'way' ? partsByWayId.get(member.id) : undefined;
    if (!parts) return member;
    if (member.role === 'via') return parts.map(part => ({...member, id: part.id}));
    const adjacentPart = parts.find(part => part.nodeIds.some(nodeId => viaNodeIds.includes(nodeId)));
    return {...member, id: adjacentPart?.id ?? member.id};
  });
  return {...relation, members};
}
