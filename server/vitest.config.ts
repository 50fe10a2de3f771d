import path from 'node:path';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vite',
  resolve: {alias: {'@domain': path.resolve(import.meta.dirname, '../domain')}},
  test: {
    // Child processes inherit execArgv, so workers run from their TypeScript sources.
    execArgv: ['--import', 'tsx'],
    // Each worker loads the server's modules once. Use vi.spyOn, because vi.mock misses modules that are already loaded.
    isolate: false,
    globalSetup: ['test/support/globalSetup.ts'],
    setupFiles: ['test/support/setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 180_000,
    projects: [
      {
        extends: true,
        test: {name: 'server', include: ['test/**/*.test.ts'], exclude: ['test/{conformance,production}/**']},
      },
      {extends: true, test: {name: 'conformance', include: ['test/conformance/**/*.test.ts']}},
      {extends: true, test: {name: 'production', include: ['test/production/**/*.test.ts']}},
    ],
  },
});
