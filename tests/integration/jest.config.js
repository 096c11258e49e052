const { createNodeProject, sharedOptions } = require('../jest/projects');

module.exports = { ...sharedOptions, ...createNodeProject(['<rootDir>/tests/integration/*.test.ts']) };
