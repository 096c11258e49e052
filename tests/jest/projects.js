const { join } = require('node:path');

const rootDir = join(__dirname, '../..');

/** Name prefixes of the dependencies that ship ES modules, JSX or Flow. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@firebase/firestore/',
  '@gorhom',
  '@rnmapbox',
  '@sentry/react-native',
  '@shopify/flash-list',
  'react-error-boundary',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'htmlparser2',
  'entities',
  'dom(handler|utils|elementtype|-serializer)',
];

const projectOptions = {
  rootDir,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/cache/', '<rootDir>/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

exports.sharedOptions = { rootDir, testTimeout: 120_000, workerIdleMemoryLimit: '1500MB' };

exports.createNodeProject = (testMatch) => ({
  ...projectOptions,
  displayName: 'Node',
  testEnvironment: '<rootDir>/tests/jest/NodeEnvironment.js',
  resolver: '<rootDir>/tests/jest/nodeResolver.js',
  testMatch,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform: 'web', isServer: true } },
    ],
  },
});

exports.createPhoneProject = (platform, testMatch) => ({
  ...projectOptions,
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch,
  testEnvironment: '<rootDir>/tests/jest/PhoneEnvironment.js',
  resolver: '<rootDir>/tests/jest/phoneResolver.js',
  setupFilesAfterEnv: ['<rootDir>/tests/jest/phoneSetup.js'],
});
