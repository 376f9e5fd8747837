// Loading the app takes longer than most tests, and Jest repeats it for each test file. So every
// test that renders is in a *.suite.tsx file, and this one file runs them all.

import { readdirSync } from 'node:fs';
import { Platform } from 'react-native';
import './support/app';

const SUFFIX = '.suite.tsx';
// Flows with no platform-specific step. The screens suite renders their screens on iOS too.
const ANDROID_ONLY_SUITES = [
  'chat',
  'driver',
  'notices',
  'offline',
  'rider',
  'rides',
  'safety',
  'settings',
  'sign-out',
];

const suiteNames = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith(SUFFIX))
  .map((fileName) => fileName.replace(SUFFIX, ''))
  .filter((suiteName) => Platform.OS === 'android' || !ANDROID_ONLY_SUITES.includes(suiteName));

for (const suiteName of suiteNames) {
  describe(suiteName, () => {
    jest.requireActual(`./${suiteName}${SUFFIX}`);
  });
}
