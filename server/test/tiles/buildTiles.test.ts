import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';
import {SAMPLE_TILES_PATH} from '../../dev/sample-region/paths';
import {writePbf} from '../../src/region/osm/writePbf';
import {buildTiles} from '../../src/region/tiles/buildTiles';
import {openMbtiles} from '../../src/region/tiles/mbtiles';
import {writeMbtiles} from './writeMbtiles';

const NODES = [
  {id: 1, lat: 48.5, lon: 12.5, tags: {}},
  {id: 2, lat: 48, lon: 13.4, tags: {}},
];

let directory;
let build;

beforeEach(async () => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'gabarit-build-tiles-'));
  build = {
    pbfPath: path.join(directory, 'region.osm.pbf'),
    tilesPath: path.join(directory, 'output/tiles.mbtiles'),
    name: 'Test tiles',
    description: '',
  };
  await writePbf(build.pbfPath, [{nodes: NODES}]);
  fs.mkdirSync(path.dirname(build.tilesPath));
  writeMbtiles(build.tilesPath, {version: 'previous'});
  vi.stubEnv('PATH', directory);
});

afterEach(() => {
  vi.unstubAllEnvs();
  fs.rmSync(directory, {recursive: true});
});

/** The fake records its arguments, writes tiles of version "next" and exits with `exitCode`. */
function installFakeTilemaker(exitCode) {
  writeMbtiles(path.join(directory, 'next.mbtiles'), {version: 'next'});
  const script = `#!/bin/sh
    echo "$@" > "${directory}/arguments"
    for argument; do
      case $argument in --output=*) /bin/cp "${directory}/next.mbtiles" "\${argument#*=}";; esac
    done
    exit ${exitCode}`;
  fs.writeFileSync(path.join(directory, 'tilemaker'), script, {mode: 0o755});
}

function readMetadata() {
  const mbtiles = openMbtiles(build.tilesPath);
  mbtiles.close();
  return mbtiles.metadata;
}

describe('buildTiles', () => {
  it('replaces the tiles after a successful build', async () => {
    installFakeTilemaker(0);

    await buildTiles(build);

    expect(readMetadata().version).toBe('next');
  });

  it('passes the bounds of the nodes to tilemaker', async () => {
    installFakeTilemaker(0);

    await buildTiles(build);

    expect(fs.readFileSync(path.join(directory, 'arguments'), 'utf8')).toContain('--bbox=12.5,48,13.4,48.5');
  });

  it('leaves only the previous tiles when tilemaker fails', async () => {
    installFakeTilemaker(3);

    await expect(buildTiles(build)).rejects.toThrow('tilemaker failed with exit code 3');

    expect(readMetadata().version).toBe('previous');
    expect(fs.readdirSync(path.dirname(build.tilesPath))).toEqual(['tiles.mbtiles']);
  });

  it('names tilemaker when it is not installed', async () => {
    await expect(buildTiles(build)).rejects.toThrow('tilemaker is not on PATH');
  });

  it('refuses to replace the sample tiles', async () => {
    installFakeTilemaker(0);
    fs.copyFileSync(SAMPLE_TILES_PATH, build.tilesPath);

    await expect(buildTiles(build)).rejects.toThrow('Set TILES_PATH to another file');

    expect(readMetadata().name).toBe('Gabarit sample region');
  });

  it('refuses an extract without nodes', async () => {
    installFakeTilemaker(0);
    await writePbf(build.pbfPath, []);

    await expect(buildTiles(build)).rejects.toThrow('contains no nodes');
  });
});
