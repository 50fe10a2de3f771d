// Runs the steps of a phone build that need no SDK: autolinking, codegen, Metro and the Hermes compiler.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/phone');
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|e2e|server|benchmarks)\/|node_modules\/(react-native-web|react-dom)\//;

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

function runReactNativeCli(...commandArguments: string[]): string {
  return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native'), commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: {GABARIT_API_URL: 'https://api.example.com', ...process.env},
    encoding: 'utf8',
  });
}

function countLinkedLibraries(platform: string): number {
  const {dependencies} = JSON.parse(runReactNativeCli('config', '--platform', platform)) as AutolinkingConfig;
  return Object.values(dependencies).filter(dependency => dependency.platforms[platform]).length;
}

/** Returns the paths of the bundled modules, relative to the project. */
function buildReleaseBundle(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')) as {sources: string[]};
  return sources.map(source => path.relative(PROJECT_DIRECTORY, source));
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const binaryDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const compilerPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    binaryDirectory,
    'hermesc',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return fs.statSync(bytecodePath).size;
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const platform of PLATFORMS) {
  const libraryCount = countLinkedLibraries(platform);
  assert.ok(libraryCount > 0, `Autolinking found no library for ${platform}`);
  runReactNativeCli(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${path.join(OUTPUT_DIRECTORY, platform)}`,
  );

  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourcePaths = buildReleaseBundle(platform, bundlePath);
  assert.ok(sourcePaths.includes('src/app/App.tsx'), `The ${platform} bundle lacks src/app/App.tsx`);
  assert.deepEqual(
    sourcePaths.filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath)),
    [],
  );

  const megabyteCount = (compileBytecode(bundlePath) / 1e6).toFixed(1);
  console.log(
    `${platform}: ${libraryCount} linked libraries, ${sourcePaths.length} modules, ${megabyteCount} MB of bytecode`,
  );
}
