import fs from 'node:fs';
import path from 'node:path';
import {build} from 'esbuild';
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
