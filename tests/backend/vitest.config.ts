import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../../.cache/vitest',
  test: {
    globalSetup: ['support/global-setup.ts'],
    setupFiles: ['support/setup.ts'],
    // Far from Stockton, so that any use of the server's own zone shows.
    env: { TZ: 'Asia/Tokyo' },
    // Each file runs a server or two, and a stock PostgreSQL takes only 100 connections.
    maxWorkers: 2,
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
