const { createNodeProject, createPhoneProject, sharedOptions } = require('./tests/jest/projects');

// A .test.ts file runs in Node. A .test.tsx file and the adapters' tests run under a phone preset.
const ACCEPTANCE_TESTS = '<rootDir>/tests/acceptance/*.test.tsx';
const ADAPTER_TESTS = '<rootDir>/lib/platform/**/*.test.{ts,tsx}';

module.exports = {
  ...sharedOptions,
  projects: [
    createNodeProject(['**/*.test.ts', '!**/lib/platform/**', '!**/tests/integration/**']),
    createPhoneProject('ios', ['**/*.test.tsx', ADAPTER_TESTS]),
    createPhoneProject('android', [ACCEPTANCE_TESTS, ADAPTER_TESTS]),
  ],
};
