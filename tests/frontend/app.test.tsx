// Loading the app takes longer than most tests, and Jest repeats it for each test file. So every
// test that renders is in a *.suite.tsx file, and this one file runs them all.

import { readdirSync } from 'node:fs';
import './support/app';

const SUFFIX = '.suite.tsx';

for (const fileName of readdirSync(__dirname).filter((name) => name.endsWith(SUFFIX))) {
  describe(fileName.replace(SUFFIX, ''), () => {
    jest.requireActual(`./${fileName}`);
  });
}
