// Runs every test under the Android preset, and those that can differ by platform under iOS too.

const path = require('node:path');
const babelConfig = require('../../frontend/babel.config');

const ROOT_DIRECTORY = path.dirname(require.resolve('../../package.json'));
const TRANSFORMER_PATH = require.resolve('./support/babel-transformer');
const [[presetName, presetOptions]] = babelConfig.presets;

// Plain CommonJS that the preset would compile again.
const PRECOMPILED_PATTERNS = [
  '/node_modules/react-native-[^/]+/lib/commonjs/.+\\.js$',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
  '/node_modules/expo/virtual/streams\\.js$',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    // Reanimated is mocked, and its plugin is slow.
    presets: [[presetName, { ...presetOptions, reanimated: false, worklets: false }]],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    ...preset,
    displayName: platform,
    rootDir: ROOT_DIRECTORY,
    clearMocks: true,
    roots: ['<rootDir>/tests/frontend'],
    // A *.test.ts file renders nothing and has no platform branch, so one preset is enough.
    testMatch: platform === 'android' ? ['**/*.test.ts?(x)'] : ['**/*.test.tsx'],
    transform: { ...preset.transform, '\\.[jt]sx?$': [TRANSFORMER_PATH, babelOptions] },
    transformIgnorePatterns: [...preset.transformIgnorePatterns, ...PRECOMPILED_PATTERNS],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/frontend/$1',
      // React Native's networking is native code, so the tests use Node's.
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
    },
    setupFilesAfterEnv: ['<rootDir>/tests/frontend/support/setup.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/support/start-backend.js',
  globalTeardown: '<rootDir>/support/stop-backend.js',
  testTimeout: 180_000,
  maxWorkers: 2,
};
