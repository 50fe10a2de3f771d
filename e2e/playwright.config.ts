import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from './support/chromium';

const STEP_TIMEOUT_MS = process.env.CI ? 90_000 : 30_000;

export default defineConfig({
  tsconfig: '../tsconfig.json',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  reporter: 'list',
  // Tests share one database, and software WebGL uses every core.
  workers: 1,
  timeout: 300_000,
  expect: {timeout: STEP_TIMEOUT_MS},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    // The map then renders one frame per change instead of an animation.
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: STEP_TIMEOUT_MS,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
