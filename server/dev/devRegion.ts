import fs from 'node:fs';
import path from 'node:path';
import type {Dependencies} from '../src/dependencies';
import {resolveUserPath} from '../src/paths';
import {calculateGraphId} from '../src/region/graph/buildGraph';
import {importRegion} from '../src/region/importRegion';
import {createProgressPrinter} from '../src/region/progress';
import {findActiveRegion} from '../src/region/repository';
import {readDevEnvironment} from './environment';
import {SAMPLE_PBF_PATH} from './sample-region/paths';

export function getDevPbfPath(): string {
  return resolveUserPath(readDevEnvironment().REGION_PBF ?? SAMPLE_PBF_PATH);
}

/** Imports `REGION_PBF` or the sample region, unless it is already in service. */
export async function importDevRegion({db, config}: Dependencies): Promise<void> {
  const pbfPath = getDevPbfPath();
  const graphId = await calculateGraphId(pbfPath);
  const isActive = (await findActiveRegion(db))?.graphId === graphId;
  if (isActive && fs.existsSync(path.join(config.REGION_DIRECTORY, graphId))) return;

  console.log(`Importing ${path.basename(pbfPath)}`);
  await importRegion(db, {
    pbfPath,
    regionDirectory: config.REGION_DIRECTORY,
    reportProgress: createProgressPrinter(),
  });
}
