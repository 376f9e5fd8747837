import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

// A backend module may import only from the rows above its own in this list.
const MODULE_ROWS = [
  ['users', 'places'],
  ['auth', 'notices', 'search'],
  ['chat', 'rides', 'alerts'],
  ['requests'],
  ['routes'],
  ['safety', 'subscriptions'],
  ['staff'],
  ['account'],
  ['pages'],
];
const APP_LAYERS = ['utils', 'services', 'contexts', 'hooks', 'components', 'app'];

const moduleZones = MODULE_ROWS.flatMap((row, index) =>
  row.map((name) => ({
    target: `backend/src/modules/${name}`,
    from: 'backend/src/modules',
    except: [name, ...MODULE_ROWS.slice(0, index).flat()],
  })),
);
// Within a module, imports run from controller to services to repositories to rules.
const MODULE_LAYERS = ['*rules.ts', '*repository.ts', '*service.ts', 'controller.ts'].map(
  (fileName) => `backend/src/modules/**/${fileName}`,
);

const moduleLayerZones = MODULE_LAYERS.slice(0, -1).map((target, index) => ({
  target,
  from: MODULE_LAYERS.slice(index + 1),
}));

const appZones = APP_LAYERS.slice(0, -1).map((layer, index) => ({
  target: `frontend/${layer}`,
  from: APP_LAYERS.slice(index + 1).map((higher) => `frontend/${higher}`),
}));
const workspaceZones = [
  { target: ['frontend', 'backend', 'contract'], from: ['dev', 'tests', 'bench'] },
  { target: ['frontend', 'contract'], from: 'backend' },
  { target: ['backend', 'contract'], from: 'frontend' },
  { target: 'backend/src/infrastructure', from: 'backend/src/modules' },
];

const MISSING_FROM_HERMES = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['toSorted', 'isWellFormed', 'toWellFormed', 'groupBy'].map((property) => ({ property })),
].map((entry) => ({ ...entry, message: 'Hermes does not implement it, and the tests run on V8.' }));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/dist-native/',
    '**/.expo/',
    '**/.cache/',
    '**/expo-env.d.ts',
    '**/database/schema.ts',
  ]),
  expo,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: {
          project: ['frontend', 'dev', 'tests/frontend'].map((dir) => `${dir}/tsconfig.json`),
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...workspaceZones, ...moduleZones, ...moduleLayerZones, ...appZones],
        },
      ],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{frontend,backend,contract,dev,bench}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{frontend,contract,dev/client}/**'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES] },
  },
  {
    files: ['{backend,bench,dev/server,tests/backend,tests/e2e}/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Playwright and Vitest require a fixture to destructure its first parameter, even if unused.
    files: ['tests/e2e/**', 'tests/backend/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
);
