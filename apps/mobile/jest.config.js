const path = require('node:path');

process.env.TZ = 'UTC';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const setupFiles = ['<rootDir>/testing/mockExpoModules.ts'];

const babelTransform = [
  'babel-jest',
  {
    configFile: path.join(__dirname, 'babel.config.js'),
    caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
  },
];

/** Prefixes of the packages that ship ES modules, Flow or JSX. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  'gifted-charts-core',
  '@backpackapp-io',
  '@shopify/flash-list',
];

module.exports = {
  // A screen test also loads the routes, which takes long while Jest's transform cache is cold.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      rootDir: __dirname,
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
      setupFiles,
      transform: {
        '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
    },
    {
      displayName: 'screens',
      rootDir: __dirname,
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      moduleNameMapper: { '\\.css$': '<rootDir>/testing/emptyModule.ts', ...moduleNameMapper },
      transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
      transformIgnorePatterns: [
        `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
        '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
      ],
      setupFiles,
      setupFilesAfterEnv: ['<rootDir>/testing/setupScreenTests.ts'],
      clearMocks: true,
    },
  ],
};
