import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { TOUR } from './support/tour/stops';

const FRONTEND_DIRECTORY = path.join(import.meta.dirname, '../../frontend');
// A base for other sheets, and a sheet that exists only on iOS.
const EXEMPT_FILES = [
  'components/shared/reason-sheet.tsx',
  'components/shared/date-time/system-picker.tsx',
];
const TOURED_FILES = Object.values(TOUR).flatMap((stops) => stops.map((stop) => stop.file));

const listFilesOutsideTour = (directory: string) =>
  readdirSync(path.join(FRONTEND_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .map((file) => path.posix.join(directory, ...file.split(path.sep)))
    .filter((file) => file.endsWith('.tsx') && !TOURED_FILES.includes(file));

const rendersOverlay = (file: string) =>
  /<(Dialog|BottomSheet|ReasonSheet)\b/.test(
    readFileSync(path.join(FRONTEND_DIRECTORY, file), 'utf8'),
  );

test('the tour has a stop for every screen', () => {
  const missingFiles = listFilesOutsideTour('app').filter((file) => !file.endsWith('_layout.tsx'));
  expect(missingFiles).toEqual([]);
});

test('the tour has a stop for every dialog and sheet', () => {
  const missingFiles = listFilesOutsideTour('components').filter(
    (file) => rendersOverlay(file) && !EXEMPT_FILES.includes(file),
  );
  expect(missingFiles).toEqual([]);
});
