const { TestEnvironment } = require('jest-environment-node');

const StreamingXmlHttpRequest = require('./StreamingXmlHttpRequest');

/** Closing a Firestore stream starts a timer of this length, which the SDK never clears. */
const STREAM_WATCHDOG_DELAY_MS = 45_000;

/** Node's test environment, with what the React Native build of Firestore needs. */
module.exports = class NodeEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.XMLHttpRequest = StreamingXmlHttpRequest;
    this.global.setTimeout = (callback, delayMs, ...args) => {
      const timer = setTimeout(callback, delayMs, ...args);
      return delayMs === STREAM_WATCHDOG_DELAY_MS ? timer.unref() : timer;
    };
  }
};
