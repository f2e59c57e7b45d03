import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

function forbidImports(files, directories) {
  const patterns = [...directories, 'dev', 'test', 'bench'].map((directory) => ({
    regex: `^(\\.\\./)+${directory}/`,
    message: `${files} must not import from ${directory}/.`,
  }));
  return { files: [files], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  { ignores: ['dist'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  forbidImports('src/**', []),
  forbidImports('src/availability/**', ['routes', 'middleware']),
  forbidImports('src/{db,providers,routing}/**', ['routes', 'middleware', 'availability']),
);
