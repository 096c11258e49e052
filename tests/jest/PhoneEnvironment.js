const fetchWithoutKeepAlive = require('./fetchWithoutKeepAlive');
const NodeEnvironment = require('./NodeEnvironment');

/** React Native's test environment, keeping Node's network globals for phoneSetup.js to restore. */
module.exports = class PhoneEnvironment extends NodeEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeGlobals = {
      fetch: fetchWithoutKeepAlive,
      URL,
      URLSearchParams,
      TextDecoder,
      performance,
    };
  }
};
