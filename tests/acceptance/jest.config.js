const { createPhoneProject, sharedOptions } = require('../jest/projects');

module.exports = {
  ...sharedOptions,
  projects: ['ios', 'android'].map((platform) =>
    createPhoneProject(platform, ['<rootDir>/tests/acceptance/*.test.tsx']),
  ),
};
