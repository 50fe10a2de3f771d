import {defineConfig} from '@playwright/test';
import testConfig from '../playwright.config';
import {OPTIONS} from './options';

export default defineConfig(testConfig, {
  tsconfig: '../../tsconfig.json',
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results',
  testMatch: '*.capture.ts',
  use: {viewport: OPTIONS.viewport},
});
