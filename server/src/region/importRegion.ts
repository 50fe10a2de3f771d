import fs from 'node:fs/promises';
import path from 'node:path';
import type {Database} from '../db/database';
import {buildGraph, calculateGraphId} from './graph/buildGraph';
import {getGraphPaths} from './graph/graphPaths';
import {importPlaces} from './places/importPlaces';
import type {ProgressReporter} from './progress';
import {
  activateRegion,
  deleteOtherRegions,
  findActiveRegion,
  insertRegion,
  insertWays,
  type Region,
  type RoadPoint,
} from './repository';

export interface RegionImport {
  pbfPath: string;
  regionDirectory: string;
  reportProgress: ProgressReporter;
}

const WAY_BATCH_SIZE = 10_000;

async function importWays(db: Database, regionVersion: number, waysPath: string): Promise<void> {
  const file = await fs.open(waysPath);
  const lines: string[] = [];
  for await (const line of file.readLines()) {
    lines.push(line);
    if (lines.length === WAY_BATCH_SIZE) await insertWays(db, regionVersion, lines.splice(0));
  }
  await insertWays(db, regionVersion, lines);
  await db.execute('ANALYZE region_ways');
}

/**
 * Builds the graph, then stores and activates the region in one transaction. The replaced region is kept
 * until the next import, because requests in progress still read it.
 */
export async function importRegion(
  db: Database,
  {pbfPath, regionDirectory, reportProgress}: RegionImport,
): Promise<Region> {
  const graphId = await calculateGraphId(pbfPath);
  const graphDirectory = path.join(regionDirectory, graphId);
  await buildGraph(pbfPath, graphDirectory, reportProgress);
  const {waysPath, roadPointsPath} = getGraphPaths(graphDirectory);
  const roadPoints = JSON.parse(await fs.readFile(roadPointsPath, 'utf8')) as RoadPoint[];

  const {newRegion, unusedGraphIds} = await db.runTransaction(async transaction => {
    await transaction.execute("SELECT pg_advisory_xact_lock(hashtext('importRegion'))");
    const previousRegion = await findActiveRegion(transaction);
    const region = await insertRegion(transaction, {sourceName: path.basename(pbfPath), graphId, roadPoints});
    reportProgress('Storing restrictions');
    await importWays(transaction, region.version, waysPath);
    await importPlaces(transaction, pbfPath, region.version, fraction =>
      reportProgress('Indexing addresses', fraction),
    );
    await activateRegion(transaction, region.version);

    const retainedRegions = previousRegion ? [region, previousRegion] : [region];
    const deletedRegions = await deleteOtherRegions(
      transaction,
      retainedRegions.map(({version}) => version),
    );
    const retainedGraphIds = retainedRegions.map(retainedRegion => retainedRegion.graphId);
    const deletedGraphIds = deletedRegions.map(deletedRegion => deletedRegion.graphId);
    return {newRegion: region, unusedGraphIds: deletedGraphIds.filter(id => !retainedGraphIds.includes(id))};
  });

  for (const unusedGraphId of unusedGraphIds)
    await fs.rm(path.join(regionDirectory, unusedGraphId), {recursive: true, force: true});
  return newRegion;
}
