import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from '../../dev/server/chromium';

export default defineConfig({
  globalSetup: ['../backend/support/global-setup.ts', './support/export-apps.ts'],
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // The tabs of a context share one renderer process, which ContextPool keeps alive.
    launchOptions: { ...findChromium(), args: ['--process-per-site', '--disable-gpu'] },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
