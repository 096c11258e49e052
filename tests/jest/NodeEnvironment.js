const { TestEnvironment } = require('jest-environment-node');

const EmulatorXmlHttpRequest = require('./EmulatorXmlHttpRequest');
const fetchWithoutKeepAlive = require('./fetchWithoutKeepAlive');

/**
 * Node's test environment, with the XMLHttpRequest that Firestore needs. As under jsdom, a file's timers end
 * with it: Firestore and Sentry leave some running. resourceRelease.test.tsx checks the app's own.
 */
module.exports = class NodeEnvironment extends TestEnvironment {
  #timers = [];

  constructor(config, context) {
    super(config, context);
    this.global.fetch = fetchWithoutKeepAlive;
    this.global.XMLHttpRequest = EmulatorXmlHttpRequest;
    this.global.setTimeout = (...args) => this.#trackTimer(setTimeout(...args));
    this.global.setInterval = (...args) => this.#trackTimer(setInterval(...args));
  }

  async teardown() {
    this.#timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }

  #trackTimer(timer) {
    this.#timers.push(timer);
    return timer;
  }
};
