import fs from 'node:fs/promises';
import {getItem} from '@domain/arrays';
import {getDistanceM, type LatLon} from '@domain/geometry';
import {readPbf} from '../osm/readPbf';
import type {OsmWay} from '../osm/types';
import {writePbf, type PbfChunk} from '../osm/writePbf';
import type {RoadPoint, WayRow} from '../repository';
import {normalizeTags} from './normalizeTags';
import {normalizeTurnRestriction} from './normalizeTurnRestriction';
import {isRoutableWay, selectStoredTags} from './roadTags';
import type {ExtractSummary} from './scanExtract';
import {remapTurnRestriction, splitWays, type SplitResult, type WayPart} from './splitWays';

interface Normalization {
  pbfPath: string;
  summary: ExtractSummary;
  outputPath: string;
  waysPath: string;
  reportProgress(fraction: number): void;
}

const ROAD_POINT_COUNT = 60;

/** Copies all nodes, and adds the positions that later steps need to `positions`. */
async function* copyNodes(job: Normalization, positions: Map<number, LatLon>): AsyncGenerator<PbfChunk> {
  const requiredNodeIds = new Set([
    ...[...job.summary.waysToSplit.values()].flatMap(way => way.nodeIds),
    ...job.summary.sampledRoads.map(road => road.nodeId),
  ]);
  for await (const block of readPbf(job.pbfPath)) {
    const nodes = block.readNodes();
    if (nodes.length === 0) continue;
    for (const {id, lat, lon} of nodes) if (requiredNodeIds.has(id)) positions.set(id, {lat, lon});
    const hasOnlyNodes = block.readWays().length + block.readRelations().length === 0;
    yield hasOnlyNodes ? block.encoded : {nodes};
    job.reportProgress(block.progress);
  }
}

/** Appends the original tags of `parts` to `waysPath`, and returns the parts with normalized tags. */
async function convertWays(parts: WayPart[], waysPath: string): Promise<PbfChunk> {
  const lines = parts
    .map(({id, tags, nodeTags}): WayRow => ({wayId: id, tags: selectStoredTags(tags), nodeTags}))
    .filter(row => Object.keys(row.tags).length + Object.keys(row.nodeTags).length > 0)
    .map(row => `${JSON.stringify(row)}\n`);
  await fs.appendFile(waysPath, lines.join(''));
  return {ways: parts.map(part => ({...part, tags: normalizeTags(part)}))};
}

/** Keeps the routable ways, and adds the `via` ways of the summary to `restrictionWays`. */
async function* rewriteWays(
  job: Normalization,
  {partsByWayId}: SplitResult,
  restrictionWays: Map<number, OsmWay>,
): AsyncGenerator<PbfChunk> {
  for await (const block of readPbf(job.pbfPath)) {
    const ways = block.readWays().filter(way => isRoutableWay(way.tags));
    if (ways.length === 0) continue;
    for (const way of ways) if (job.summary.viaWayIds.has(way.id)) restrictionWays.set(way.id, way);
    yield convertWays(
      ways.map(way => partsByWayId.get(way.id)?.[0] ?? {...way, nodeTags: {}}),
      job.waysPath,
    );
    job.reportProgress(block.progress);
  }
  // These have the highest IDs, and Valhalla requires ascending order.
  yield convertWays(
    [...partsByWayId.values()].flatMap(parts => parts.slice(1)),
    job.waysPath,
  );
}

async function* rewriteExtract(job: Normalization, positions: Map<number, LatLon>): AsyncGenerator<PbfChunk> {
  yield* copyNodes(job, positions);
  const splitResult = splitWays(job.summary, positions);
  yield {nodes: splitResult.addedNodes};

  const restrictionWays = new Map(job.summary.waysToSplit);
  yield* rewriteWays(job, splitResult, restrictionWays);

  for await (const block of readPbf(job.pbfPath)) {
    const relations = block
      .readRelations()
      .flatMap(normalizeTurnRestriction)
      .map(relation => remapTurnRestriction(relation, splitResult.partsByWayId, restrictionWays));
    yield {relations};
  }
}

function selectCentralPoints(points: RoadPoint[]): RoadPoint[] {
  if (points.length === 0) return [];
  const getMedian = (values: number[]) =>
    getItem(
      values.toSorted((left, right) => left - right),
      Math.floor(values.length / 2),
    );
  const center = {lat: getMedian(points.map(({lat}) => lat)), lon: getMedian(points.map(({lon}) => lon))};
  return points
    .toSorted((left, right) => getDistanceM(center, left) - getDistanceM(center, right))
    .slice(0, ROAD_POINT_COUNT);
}

/** Streams the input of the graph to `outputPath` and the original tags to `waysPath`. Returns road points. */
export async function normalizeExtract(job: Normalization): Promise<RoadPoint[]> {
  const positions = new Map<number, LatLon>();
  await writePbf(job.outputPath, rewriteExtract(job, positions));
  return selectCentralPoints(
    job.summary.sampledRoads.flatMap(({nodeId, roadName}) => {
      const position = positions.get(nodeId);
      return position ? {...position, roadName} : [];
    }),
  );
}
