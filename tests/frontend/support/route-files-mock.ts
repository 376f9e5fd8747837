// `require.context` exists only under Metro. expo-router's testing library has a substitute, but
// importing it compiles all of Reanimated and disconnects link events.

import { readdirSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../../../frontend/app');

const listKeys = () =>
  readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.tsx'))
    .map((name) => `./${name.replaceAll(path.sep, '/')}`);

export const routeFiles = Object.assign(
  (key) => jest.requireActual(path.join(APP_DIRECTORY, key)),
  { keys: listKeys },
);
