import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from '../../dev/server/chromium';

const CHROMIUM_ARGUMENTS = [
  // The tabs of a context share one renderer process, which ContextPool keeps alive.
  '--process-per-site',
  // Streaming would parse scripts that the process has already compiled.
  '--js-flags=--no-script-streaming',
  // An emulated GPU is slower than software rendering.
  '--disable-gpu',
];

export default defineConfig({
  globalSetup: ['../backend/support/global-setup.ts', './support/export-app.ts'],
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { ...findChromium(), args: CHROMIUM_ARGUMENTS },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
