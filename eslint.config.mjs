import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const APP = 'apps/mobile';
const TEST_FILES = ['**/*.test.*', '**/testing/**', 'e2e/**', 'dev/scripts/screenshots/**'];

/** The other layers that each layer may import. */
const ALLOWED_LAYERS = {
  app: ['modules', 'shared', 'data', 'services', 'domain'],
  modules: ['shared', 'data', 'services', 'domain'],
  shared: ['services', 'domain'],
  data: ['services', 'domain'],
  services: ['domain'],
  domain: [],
};
const LAYERS = Object.keys(ALLOWED_LAYERS);
const MODULES = readdirSync(new URL(`${APP}/modules`, import.meta.url));

// Matches the start of an `@/` import or of a relative import that leaves its directory.
const PATH_PREFIX = '^(@/|(\\.\\./)+)';

const APP_PATTERNS = [
  { regex: `${PATH_PREFIX}(.*/)?(dev|testing)(/|$)`, message: 'Only tests import this.' },
  {
    regex: '^lucide-react-native(/icons)?$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the barrel adds 2 MB to the bundle.',
  },
];

const DOMAIN_PATTERN = {
  regex: '^@?(react|expo|nativewind|zustand|lucide)',
  message: 'domain/ imports no React, React Native or Expo.',
};

function buildModulePattern(moduleNames) {
  const names = `(${moduleNames.join('|')})`;
  return {
    regex: `^(@/modules/${names}/|(\\.\\./)+${names}(/|$))`,
    message: "Import another module through its index.ts, as '@/modules/<name>'.",
  };
}

function restrictImports(directory, layer, extraPatterns = []) {
  const allowedLayers = [layer, ...ALLOWED_LAYERS[layer]];
  const layerPatterns = LAYERS.filter((name) => !allowedLayers.includes(name)).map((name) => ({
    regex: `${PATH_PREFIX}${name}(/|$)`,
    message: `${layer}/ must not import ${name}/.`,
  }));
  const patterns = [...APP_PATTERNS, ...layerPatterns, ...extraPatterns];
  return {
    files: [`${APP}/${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/{.expo,.venv,dist,android,ios}/', 'output/', `${APP}/data/api/schema.ts`]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // Config files are CommonJS, and Jest's mock factories cannot use imports.
    files: ['**/*.{js,mjs}', ...TEST_FILES],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [`${APP}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: APP_PATTERNS }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'RelativeTimeFormat',
          'ListFormat',
          'PluralRules',
          'Segmenter',
        ].map((property) => ({ property, message: 'Hermes does not implement it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value="web"], Property[key.name="web"]',
          message: 'Browser stand-ins belong in dev/mobile.',
        },
      ],
    },
  },
  {
    files: [`${APP}/**/*.web.*`],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Browser stand-ins belong in dev/mobile.' },
      ],
    },
  },
  ['shared', 'data', 'services'].map((layer) => restrictImports(layer, layer)),
  restrictImports('domain', 'domain', [DOMAIN_PATTERN]),
  restrictImports('app', 'app', [buildModulePattern(MODULES)]),
  MODULES.map((name) =>
    restrictImports(`modules/${name}`, 'modules', [
      buildModulePattern(MODULES.filter((otherName) => otherName !== name)),
    ]),
  ),
);
