import {createHash} from 'node:crypto';
import {createReadStream, existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {createLogger} from '../../logger';
import {createEmbeddedEngine} from '../../modules/routing/engine/embeddedEngine';
import {probeEngine} from '../../modules/routing/engine/probeEngine';
import {createValhallaConfig, getDatasetId} from '../../modules/routing/engine/valhallaConfig';
import {OperatorError} from '../../operatorError';
import type {ProgressReporter} from '../progress';
import type {RoadPoint} from '../repository';
import {buildAdminDatabase} from './adminDatabase';
import {CITY_SPEEDS_CONFIG} from './citySpeeds';
import {GRAPH_FORMAT_VERSION} from './graphFormat';
import {getGraphPaths} from './graphPaths';
import {normalizeExtract} from './normalizeExtract';
import {runValhallaTool} from './runValhallaTool';
import {scanExtract} from './scanExtract';
import {getGridCellBox, writeTimeZoneDatabase} from './timeZoneDatabase';

const GRAPH_ID_LENGTH = 16;

export async function calculateGraphId(pbfPath: string): Promise<string> {
  const hash = createHash('sha256').update(String(GRAPH_FORMAT_VERSION));
  await pipeline(createReadStream(pbfPath), hash).catch((cause: unknown) => {
    throw new OperatorError(`${pbfPath} does not exist or is not a readable file.`, {cause});
  });
  return hash.digest('hex').slice(0, GRAPH_ID_LENGTH);
}

async function verifyGraph(graphDirectory: string, roadPoints: RoadPoint[]): Promise<void> {
  const engine = createEmbeddedEngine(path.dirname(graphDirectory), createLogger('silent'));
  try {
    if (!(await probeEngine(engine, {version: 0, graphId: path.basename(graphDirectory)}, roadPoints)))
      throw new OperatorError('The extract has no road that a car may use.');
  } finally {
    await engine.close();
  }
}

async function writeGraph(
  pbfPath: string,
  graphDirectory: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  const {tileDirectory, waysPath, roadPointsPath} = getGraphPaths(graphDirectory);
  const inputDirectory = path.join(graphDirectory, 'input');
  const normalizedPath = path.join(inputDirectory, 'normalized.osm.pbf');
  const configPath = path.join(inputDirectory, 'valhalla.json');
  const adminPath = path.join(inputDirectory, 'admins.sqlite');
  const timeZonePath = path.join(inputDirectory, 'time-zones.sqlite');
  const speedsPath = path.join(inputDirectory, 'speeds.json');
  await fs.mkdir(inputDirectory);

  const summary = await scanExtract(pbfPath, fraction => reportProgress('Reading the extract', fraction));
  const roadPoints = await normalizeExtract({
    pbfPath,
    summary,
    outputPath: normalizedPath,
    waysPath,
    reportProgress: fraction => reportProgress('Normalizing restrictions', fraction),
  });
  if (roadPoints.length === 0) throw new OperatorError(`${pbfPath} contains no roads.`);
  await fs.writeFile(roadPointsPath, JSON.stringify(roadPoints));

  reportProgress('Building countries and time zones');
  const buildSettings = {
    admin: adminPath,
    timezone: timeZonePath,
    default_speeds_config: speedsPath,
    dataset_id: getDatasetId(path.basename(graphDirectory)),
    concurrency: os.availableParallelism(),
  };
  await fs.writeFile(configPath, JSON.stringify(createValhallaConfig(tileDirectory, buildSettings)));
  await fs.writeFile(speedsPath, JSON.stringify(CITY_SPEEDS_CONFIG));
  await buildAdminDatabase(adminPath, configPath, [...summary.gridCellIds].map(getGridCellBox));
  writeTimeZoneDatabase(timeZonePath, summary.gridCellIds);

  reportProgress('Building the routing graph');
  await runValhallaTool('valhalla_build_tiles', configPath, normalizedPath);
  await verifyGraph(graphDirectory, roadPoints);
  await fs.rm(inputDirectory, {recursive: true});
}

/** Creates `graphDirectory` unless it exists. It appears atomically, so an existing one is complete. */
export async function buildGraph(
  pbfPath: string,
  graphDirectory: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  if (existsSync(graphDirectory)) return;
  // Its name begins with the graph ID, from which the dataset ID is derived.
  const temporaryDirectory = `${graphDirectory}.building-${process.pid}`;
  await fs.rm(temporaryDirectory, {recursive: true, force: true});
  await fs.mkdir(temporaryDirectory, {recursive: true});
  try {
    await writeGraph(pbfPath, temporaryDirectory, reportProgress);
    const serviceConfig = createValhallaConfig(getGraphPaths(graphDirectory).tileDirectory);
    await fs.writeFile(
      getGraphPaths(temporaryDirectory).serviceConfigPath,
      JSON.stringify(serviceConfig, null, 2),
    );
    await fs.rename(temporaryDirectory, graphDirectory).catch((error: unknown) => {
      // Another process may have built the same graph in the meantime.
      if (!existsSync(graphDirectory)) throw error;
    });
  } finally {
    await fs.rm(temporaryDirectory, {recursive: true, force: true});
  }
}
