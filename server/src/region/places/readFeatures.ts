import {getItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';
import {addToGroup} from '../../grouping';
import {readPbf} from '../osm/readPbf';
import type {OsmMember, OsmWay, Tags} from '../osm/types';
import {NodeLocations} from './nodeLocations';

interface TaggedElement {
  osmType: OsmMember['type'];
  osmId: number;
  tags: Tags;
}

export interface Feature extends TaggedElement {
  /** A node's location, or a sample of the nodes of a way. Never empty. */
  points: LatLon[];
}

type TagFilter = (tags: Tags) => boolean;

const MAX_ROAD_NODE_COUNT = 12;
const MAX_OUTLINE_NODE_COUNT = 4;

function sampleNodeIds({nodeIds, tags}: OsmWay): number[] {
  const isClosed = nodeIds.length > 1 && nodeIds[0] === nodeIds.at(-1);
  const nodeCount = isClosed ? nodeIds.length - 1 : nodeIds.length;
  const sampleCount = Math.min(nodeCount, tags.highway ? MAX_ROAD_NODE_COUNT : MAX_OUTLINE_NODE_COUNT);
  return Array.from({length: sampleCount}, (_item, index) =>
    getItem(nodeIds, Math.floor((index * nodeCount) / sampleCount)),
  );
}

/** Returns the selected multipolygons by the ID of their first outer way, which locates them. */
async function readMultipolygons(
  pbfPath: string,
  isSelected: TagFilter,
): Promise<Map<number, TaggedElement[]>> {
  const elementsByWayId = new Map<number, TaggedElement[]>();
  for await (const block of readPbf(pbfPath)) {
    for (const {id, tags, members} of block.readRelations()) {
      const outerWay = members.find(member => member.type === 'way' && member.role === 'outer');
      if (!outerWay || tags.type !== 'multipolygon' || !isSelected(tags)) continue;
      addToGroup(elementsByWayId, outerWay.id, {osmType: 'relation', osmId: id, tags});
    }
  }
  return elementsByWayId;
}

/**
 * Yields the selected nodes, ways and multipolygons of each block. It reads the file three times, so that
 * only the nodes that locate a feature are held in memory. Nodes must precede ways, as in every extract.
 */
export async function* readFeatures(
  pbfPath: string,
  isSelected: TagFilter,
): AsyncGenerator<{features: Feature[]; progress: number}> {
  const multipolygonsByWayId = await readMultipolygons(pbfPath, isSelected);
  const listElements = ({id, tags}: OsmWay): TaggedElement[] => [
    ...(isSelected(tags) ? [{osmType: 'way' as const, osmId: id, tags}] : []),
    ...(multipolygonsByWayId.get(id) ?? []),
  ];

  const nodeIdChunks: Float64Array[] = [];
  for await (const block of readPbf(pbfPath)) {
    const ways = block.readWays().filter(way => listElements(way).length > 0);
    nodeIdChunks.push(Float64Array.from(ways.flatMap(sampleNodeIds)));
  }
  const locations = new NodeLocations(nodeIdChunks.splice(0));

  for await (const block of readPbf(pbfPath)) {
    const features: Feature[] = [];
    for (const node of block.readNodes()) {
      locations.storeNode(node);
      if (isSelected(node.tags))
        features.push({osmType: 'node', osmId: node.id, tags: node.tags, points: [node]});
    }
    for (const way of block.readWays()) {
      for (const element of listElements(way)) {
        const points = sampleNodeIds(way).flatMap(nodeId => locations.findLocation(nodeId) ?? []);
        if (points.length > 0) features.push({...element, points});
      }
    }
    yield {features, progress: block.progress};
  }
}
