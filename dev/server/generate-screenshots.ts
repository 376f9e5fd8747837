// `npm run screenshots`: renders the README's picture from the web build, over the demo city.

import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { findChromium } from './chromium';
import { createTemporaryDatabase } from './databases';
import { seedDemoCity } from './demo/city';
import { startDevServer } from './dev-server';
import { exportDevApp } from './expo';
import { captureScreens } from './screenshots/capture';
import { composeStrip } from './screenshots/strip';

const OUTPUT_FILE = path.join(import.meta.dirname, '../../docs/images/screens.webp');
const MONDAY_MORNING = new Date('2027-03-01T06:10:00-08:00');

const webRoot = process.env.WEB_BUILD ?? path.join(import.meta.dirname, '../dist');
if (!process.env.WEB_BUILD) await exportDevApp(webRoot);

const browser = await chromium.launch(findChromium());
const database = await createTemporaryDatabase();
const server = await startDevServer({ databaseUrl: database.url, webRoot });
try {
  server.clock.set(MONDAY_MORNING);
  const screens = await captureScreens(browser, server.url, await seedDemoCity(server));
  await mkdir(path.dirname(OUTPUT_FILE), { recursive: true });
  const { size } = await sharp(await composeStrip(browser, screens))
    .webp({ quality: 85, smartSubsample: true })
    .toFile(OUTPUT_FILE);
  console.log(`Wrote ${OUTPUT_FILE} (${Math.round(size / 1000)} KB)`);
} finally {
  await browser.close();
  await server.stop();
  await database.release();
}
