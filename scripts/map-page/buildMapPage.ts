import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {bundleMapPage} from './bundleMapPage';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/shared/map/mapPage.generated.js');
const MANIFEST_PATH = path.join(PROJECT_DIRECTORY, '.cache/map-page.json');

interface Manifest {
  inputPaths: string[];
  hash: string;
}

function hashFiles(relativePaths: string[]): string {
  const filePaths = relativePaths.map(relativePath => path.join(PROJECT_DIRECTORY, relativePath));
  const hash = createHash('sha256');
  for (const filePath of filePaths.filter(fs.existsSync)) hash.update(fs.readFileSync(filePath));
  return hash.digest('hex');
}

function isOutputCurrent(): boolean {
  if (!fs.existsSync(OUTPUT_PATH) || !fs.existsSync(MANIFEST_PATH)) return false;
  const {inputPaths, hash} = JSON.parse(fs.readFileSync(MANIFEST_PATH, 'utf8')) as Manifest;
  return hashFiles(inputPaths) === hash;
}

// The Android and iOS bundles can be built at the same time.
function writeFileAtomically(filePath: string, content: string): void {
  const temporaryPath = `${MANIFEST_PATH}.${process.pid}`;
  fs.mkdirSync(path.dirname(temporaryPath), {recursive: true});
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, filePath);
}

/** Writes the map page as a JavaScript module, unless its inputs are unchanged since the last build. */
export async function buildMapPage(): Promise<void> {
  if (isOutputCurrent()) return;

  const {html, sourcePaths} = await bundleMapPage(PROJECT_DIRECTORY);
  const scriptPaths = fs.readdirSync(import.meta.dirname).map(name => `scripts/map-page/${name}`);
  const inputPaths = [...sourcePaths, ...scriptPaths, 'package-lock.json'];
  const manifest: Manifest = {inputPaths, hash: hashFiles(inputPaths)};
  writeFileAtomically(OUTPUT_PATH, `export const MAP_PAGE_HTML = ${JSON.stringify(html)};\n`);
  writeFileAtomically(MANIFEST_PATH, JSON.stringify(manifest));
}
