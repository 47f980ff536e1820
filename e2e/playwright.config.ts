import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {launchOptions} from './support/chromium';

export default defineConfig({
  testDir: '.',
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(3, Math.max(2, availableParallelism() - 1)),
  // A test that passes only the second time is still reported, as flaky.
  retries: 1,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {launchOptions, actionTimeout: 20_000},
});
