import {defineConfig} from '@playwright/test';
import testConfig from '../playwright.config';
import {OPTIONS} from './options';

// Workers inherit the value.
process.env.CAPTURE_START_TIME_MS ??= String(Date.now());

export default defineConfig(testConfig, {
  tsconfig: '../../tsconfig.json',
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results',
  projects: [
    {name: 'capture', testMatch: '*.capture.ts'},
    {name: 'coverage', testMatch: 'coverage.check.ts', dependencies: ['capture']},
  ],
  use: {viewport: OPTIONS.viewport, expectedConsolePattern: /^Failed to load resource/},
});
