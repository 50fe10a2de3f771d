import {build, type BuildOptions, type OutputFile} from 'esbuild';
import {createCities, createCountries} from './europe';

// The policy names no host, so the page cannot make a network request.
const CONTENT_SECURITY_POLICY = "default-src 'unsafe-inline' blob: data:";

function getOutputText(outputFiles: OutputFile[], extension: string): string {
  return outputFiles
    .filter(file => file.path.endsWith(extension))
    .map(file => file.text)
    .join('');
}

/** Bundles map-page/, MapLibre, its worker, the fonts and the map of Europe into one HTML document. */
export async function bundleMapPage(
  projectDirectory: string,
): Promise<{html: string; sourcePaths: string[]}> {
  const options = {
    absWorkingDir: projectDirectory,
    tsconfig: 'tsconfig.tools.json',
    outdir: 'dist',
    bundle: true,
    minify: true,
    write: false,
    metafile: true,
    format: 'iife',
    target: ['safari15', 'chrome100'],
    loader: {'.woff2': 'dataurl', '.svg': 'dataurl'},
    logLevel: 'error',
  } satisfies BuildOptions;

  const worker = await build({...options, entryPoints: ['maplibre-gl/dist/maplibre-gl-worker.mjs']});
  const constants = {
    WORKER_SOURCE: getOutputText(worker.outputFiles, '.js'),
    COUNTRIES_GEOJSON: JSON.stringify(createCountries()),
    CITIES_GEOJSON: JSON.stringify(createCities()),
  };
  const page = await build({
    ...options,
    entryPoints: ['map-page/main.ts'],
    define: Object.fromEntries(Object.entries(constants).map(([name, text]) => [name, JSON.stringify(text)])),
  });

  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no, viewport-fit=cover">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${getOutputText(page.outputFiles, '.css')}</style>
</head>
<body><div id="map"></div><script>${getOutputText(page.outputFiles, '.js')}</script></body>
</html>`;
  const sourcePaths = Object.keys(page.metafile.inputs).filter(
    inputPath => !inputPath.includes('node_modules'),
  );
  return {html, sourcePaths};
}
