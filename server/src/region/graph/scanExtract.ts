import {getItem} from '@domain/arrays';
import {createSeededRandom} from '@domain/random';
import {readPbf} from '../osm/readPbf';
import type {OsmWay, Tags} from '../osm/types';
import {isRoad, isRoutableWay, selectNodeRestrictionTags} from './roadTags';
import {getGridCellId} from './timeZoneDatabase';

/** Everything that the rewrite must know in advance. Its size follows the number of restricted nodes. */
export interface ExtractSummary {
  maxNodeId: number;
  maxWayId: number;
  gridCellIds: Set<number>;
  restrictedNodeTags: Map<number, Tags>;
  /** The ways that contain a restricted node. */
  waysToSplit: Map<number, OsmWay>;
  /** The `via` ways of turn restrictions that refer to one of `waysToSplit`. */
  viaWayIds: Set<number>;
  sampledRoads: {nodeId: number; roadName: string | null}[];
}

const SAMPLE_SIZE = 500;
const MAIN_HIGHWAY = /^(primary|secondary|tertiary)$/;

/** Reservoir sampling. */
function createWaySampler() {
  const random = createSeededRandom(1);
  const ways: OsmWay[] = [];
  let wayCount = 0;
  return {
    ways,
    addWay(way: OsmWay): void {
      const index = wayCount < SAMPLE_SIZE ? wayCount : Math.floor(random() * (wayCount + 1));
      if (index < SAMPLE_SIZE) ways[index] = way;
      wayCount++;
    },
  };
}

export async function scanExtract(
  pbfPath: string,
  reportProgress: (fraction: number) => void,
): Promise<ExtractSummary> {
  const gridCellIds = new Set<number>();
  const restrictedNodeTags = new Map<number, Tags>();
  const waysToSplit = new Map<number, OsmWay>();
  const viaWayIds = new Set<number>();
  const mainRoads = createWaySampler();
  const otherRoads = createWaySampler();
  let maxNodeId = 0;
  let maxWayId = 0;

  for await (const block of readPbf(pbfPath)) {
    for (const node of block.readNodes()) {
      maxNodeId = Math.max(maxNodeId, node.id);
      gridCellIds.add(getGridCellId(node));
      const nodeTags = selectNodeRestrictionTags(node.tags);
      if (nodeTags) restrictedNodeTags.set(node.id, nodeTags);
    }
    for (const way of block.readWays()) {
      maxWayId = Math.max(maxWayId, way.id);
      if (way.nodeIds.length < 2 || !isRoutableWay(way.tags)) continue;
      // A way that the extract's boundary cuts refers to nodes that are missing.
      maxNodeId = Math.max(maxNodeId, ...way.nodeIds);
      if (way.nodeIds.some(nodeId => restrictedNodeTags.has(nodeId))) waysToSplit.set(way.id, way);
      if (isRoad(way.tags)) (MAIN_HIGHWAY.test(way.tags.highway ?? '') ? mainRoads : otherRoads).addWay(way);
    }
    for (const {members} of block.readRelations()) {
      const wayMembers = members.filter(member => member.type === 'way');
      if (!wayMembers.some(member => waysToSplit.has(member.id))) continue;
      for (const member of wayMembers) if (member.role === 'via') viaWayIds.add(member.id);
    }
    reportProgress(block.progress);
  }

  const sampledRoads = (mainRoads.ways.length > 0 ? mainRoads : otherRoads).ways.map(({nodeIds, tags}) => ({
    nodeId: getItem(nodeIds, Math.floor(nodeIds.length / 2)),
    roadName: tags.name ?? tags.ref ?? null,
  }));
  return {maxNodeId, maxWayId, gridCellIds, restrictedNodeTags, waysToSplit, viaWayIds, sampledRoads};
}
