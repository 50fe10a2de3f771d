import {spawn, spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {OperatorError} from '../../operatorError';
import {SERVER_DIRECTORY} from '../../paths';
import {readPbf} from '../osm/readPbf';
import {openMbtiles} from './mbtiles';
import {createTilemakerConfig} from './tilemakerConfig';

export interface TileBuild {
  pbfPath: string;
  tilesPath: string;
  /** Stored in the file. A build replaces only a tile set of the same name. */
  name: string;
  description: string;
}

const PROFILE_PATH = path.join(SERVER_DIRECTORY, 'tilemaker/profile.lua');

/** Builds MBTiles with tilemaker. `tilesPath` is replaced atomically, and only after a successful build. */
export async function buildTiles({pbfPath, tilesPath, name, description}: TileBuild): Promise<void> {
  if (existsSync(tilesPath) && findTileSetName(tilesPath) !== name) {
    throw new OperatorError(
      `${tilesPath} was not written by this command and is not replaced. Set TILES_PATH to another file.`,
    );
  }
  if (spawnSync('tilemaker', ['--help']).error) {
    throw new OperatorError(
      'tilemaker is not on PATH. Install version 2.2, the package "tilemaker" of Debian 12.',
    );
  }
  const bounds = await readBounds(pbfPath);

  // A rename is atomic only within one file system.
  await fs.mkdir(path.dirname(tilesPath), {recursive: true});
  const buildDirectory = await fs.mkdtemp(`${tilesPath}.build-`);
  try {
    const configPath = path.join(buildDirectory, 'config.json');
    const outputPath = path.join(buildDirectory, 'output.mbtiles');
    await fs.writeFile(configPath, JSON.stringify(createTilemakerConfig(name, description, randomUUID())));
    await runTilemaker({
      input: pbfPath,
      output: outputPath,
      config: configPath,
      process: PROFILE_PATH,
      bbox: bounds.join(','),
    });
    if (findTileSetName(outputPath) !== name)
      throw new OperatorError('tilemaker wrote no readable MBTiles file.');
    await fs.rename(outputPath, tilesPath);
  } finally {
    await fs.rm(buildDirectory, {recursive: true});
  }
}

function findTileSetName(tilesPath: string): string | null {
  try {
    const mbtiles = openMbtiles(tilesPath);
    mbtiles.close();
    return mbtiles.metadata.name ?? null;
  } catch {
    return null;
  }
}

/** Returns west, south, east and north. tilemaker needs them, and a PBF header need not state them. */
async function readBounds(pbfPath: string): Promise<number[]> {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for await (const block of readPbf(pbfPath)) {
    for (const {lat, lon} of block.readNodes()) {
      west = Math.min(west, lon);
      south = Math.min(south, lat);
      east = Math.max(east, lon);
      north = Math.max(north, lat);
    }
  }
  if (west > east) throw new OperatorError(`${pbfPath} contains no nodes.`);
  return [west, south, east, north];
}

async function runTilemaker(options: Record<string, string>): Promise<void> {
  const args = Object.entries(options).map(([option, value]) => `--${option}=${value}`);
  const child = spawn('tilemaker', args, {stdio: ['ignore', 'inherit', 'inherit']});
  await once(child, 'close');
  if (child.exitCode !== 0) {
    throw new OperatorError(`tilemaker failed with ${child.signalCode ?? `exit code ${child.exitCode}`}.`);
  }
}
