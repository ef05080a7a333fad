import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

/** From the bottom up: a folder of src/ may import from its own row and from the rows before it. */
const layers = [
  ['services'],
  ['core'],
  ['storage', 'store', 'theme', 'i18n'],
  ['providers', 'hooks', 'components'],
  ['screens'],
];

const zones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './bench', './scripts'] },
  { target: ['./src/App.tsx'], from: ['./src/platform'] },
  { target: ['./src/navigation'], from: ['./src/platform'] },
  ...layers.map((folders, row) => ({
    target: folders.map((folder) => `./src/${folder}`),
    from: [...layers.slice(row + 1).flat(), 'platform', ...(row < 3 ? ['navigation'] : [])].map(
      (folder) => `./src/${folder}`,
    ),
  })),
];

const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'getRandomValues' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
].map((entry) => ({ ...entry, message: 'Phones lack this, though Node and Chromium have it.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/android', '**/ios', 'test-results', 'playwright-report']),
  expo,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['index', 'sibling']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'process', 'Buffer'],
      'no-restricted-properties': ['error', ...missingInHermes],
    },
  },
  {
    files: ['src/{core,services}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|node:|i18next)', message: 'Core is plain TypeScript.' }] },
      ],
    },
  },
);
