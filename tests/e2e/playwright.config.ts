import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from '../../dev/server/chromium';

const V8_FLAGS = [
  // Streaming would parse scripts that the process has already compiled.
  '--no-script-streaming',
  // A page lives for seconds, which is too short to repay optimizing compilers.
  '--no-maglev',
  '--no-turbofan',
  // The workers already use every core, and a small heap is collected often.
  '--single-threaded-gc',
  '--initial-old-space-size=512',
];

const CHROMIUM_ARGUMENTS = [
  // The tabs of a context share one renderer process, which ContextPool keeps alive.
  '--process-per-site',
  `--js-flags=${V8_FLAGS.join(' ')}`,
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
