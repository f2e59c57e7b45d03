import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

const testFiles = ['mobile/test/**', '**/*.test.{ts,tsx}'];

/** Node and Chromium have these APIs, so no test would notice that a phone does not. */
const apisMissingFromHermes = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto' },
  ...['formatRange', 'formatRangeToParts', 'formatToParts', 'toSorted'].map((property) => ({
    property,
  })),
  { property: 'throwIfAborted' },
  // Luxon builds these on Intl.RelativeTimeFormat, Intl.ListFormat and timeZoneName.
  ...['toRelative', 'toRelativeCalendar', 'toHuman', 'offsetNameShort', 'offsetNameLong'].map(
    (property) => ({ property }),
  ),
].map((api) => ({ ...api, message: 'Hermes lacks this API on at least one platform.' }));

function forbidImports(files, directories, packagePatterns = []) {
  const directoryPatterns = [...directories, 'dev', 'test'].map((directory) => ({
    regex: `^(@/|\\./|(\\.\\./)+)${directory}(/|$)`,
    message: `${files} must not import from ${directory}/.`,
  }));
  const patterns = [...directoryPatterns, ...packagePatterns];
  return {
    files: [files],
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['backend', '**/dist', '**/.expo', 'dev/output', 'mobile/{ios,android}'] },
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: typescriptConfigs.strict.at(-1).rules },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...testFiles, 'mobile/api/generated.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  // The generator types an endpoint without parameters as void.
  {
    files: ['mobile/api/generated.ts'],
    rules: { '@typescript-eslint/no-invalid-void-type': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: testFiles, languageOptions: { globals: globals.jest } },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-properties': ['error', ...apisMissingFromHermes],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='timeZoneName']",
          message: 'Hermes formats timeZoneName incorrectly on iOS.',
        },
      ],
    },
  },
  forbidImports('mobile/**', []),
  forbidImports('mobile/{app,components,hooks}/**', ['services/device']),
  forbidImports('mobile/components/**', ['app', 'services/device']),
  forbidImports('mobile/hooks/**', ['app', 'components', 'services/device']),
  forbidImports('mobile/store/**', ['app', 'components', 'hooks', 'services/device']),
  forbidImports('mobile/{api,services}/**', ['app', 'components', 'hooks', 'store']),
  forbidImports(
    'mobile/lib/**',
    ['app', 'components', 'hooks', 'store', 'services/device'],
    [{ regex: '^(react|expo)($|-|/)', message: 'mobile/lib/ must not depend on React or Expo.' }],
  ),
);
