import fs from 'node:fs';
import path from 'node:path';
import {build} from 'esbuild';
import {APP_ASSET_SOURCES, BUILT_ASSET_DIRECTORY} from '../src/appAssets';
import {SERVER_DIRECTORY} from '../src/paths';

fs.rmSync(path.join(SERVER_DIRECTORY, 'dist'), {recursive: true, force: true});

await build({
  absWorkingDir: SERVER_DIRECTORY,
  entryPoints: ['src/main.ts', 'src/cli/*.ts', 'src/workers/*.ts'],
  outdir: 'dist',
  bundle: true,
  // Shared modules become chunks directly in dist/, where paths.ts expects to be.
  splitting: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
});

for (const [kind, sourceDirectory] of Object.entries(APP_ASSET_SOURCES))
  fs.cpSync(sourceDirectory, path.join(BUILT_ASSET_DIRECTORY, kind), {recursive: true});
