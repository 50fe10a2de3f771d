import path from 'node:path';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import type {InlineConfig, Plugin} from 'vite';
import {buildMapPage} from '../../scripts/map-page/buildMapPage';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

// Libraries ship their browser code in .web files. The app has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
const MODULE_TYPES = {'.js': 'jsx'} as const;
const APP_SOURCES = /^(?!.*node_modules).*\.tsx?$/;
const WORKLET_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|draggable-flatlist)|@gorhom\/bottom-sheet)\/.*\.[jt]sx?$/;

/** Runs the Worklets Babel plugin, which Reanimated's hooks need to find their dependencies. */
function createWorkletsPlugin(idPattern: RegExp): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {id: idPattern, code: /worklet|react-native-reanimated|react-native-gesture-handler/},
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: {plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript']},
          plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true, disableSourceMaps: true}]],
        });
        return {code: result?.code ?? code, map: null};
      },
    },
  };
}

/** Returns the Vite configuration of the browser preview, which proxies `/api` to `apiUrl`. */
export function createPreviewConfig(apiUrl: string, mode: 'development' | 'production'): InlineConfig {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  const root = path.join(PROJECT_DIRECTORY, 'dev');

  return {
    configFile: false,
    root,
    mode,
    define,
    logLevel: 'error',
    cacheDir: path.join(PROJECT_DIRECTORY, '.cache/node_modules/vite'),
    plugins: [
      {name: 'map-page', config: buildMapPage},
      createWorkletsPlugin(APP_SOURCES),
      {...createWorkletsPlugin(WORKLET_PACKAGES), apply: 'build'},
      react(),
    ],
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        {find: /^react-native$/, replacement: 'react-native-web'},
        {find: '@', replacement: path.join(PROJECT_DIRECTORY, 'src')},
        {find: '@domain', replacement: path.join(PROJECT_DIRECTORY, 'domain')},
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: {extensions: EXTENSIONS},
        transform: {define},
        plugins: [createWorkletsPlugin(WORKLET_PACKAGES)],
      },
    },
    build: {
      outDir: path.join(PROJECT_DIRECTORY, '.cache/preview'),
      emptyOutDir: true,
      minify: false,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        input: [path.join(root, 'index.html'), path.join(root, 'app.html')],
      },
    },
    server: {host: '127.0.0.1', proxy: {'/api/': {target: apiUrl, rewrite: url => url.slice('/api'.length)}}},
  };
}
