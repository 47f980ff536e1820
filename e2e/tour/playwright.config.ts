import {defineConfig} from '@playwright/test';
import base from '../playwright.config';

export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: '*.tour.ts',
  outputDir: '../../test-results/tour-runs',
  workers: 1,
  timeout: 600_000,
});
