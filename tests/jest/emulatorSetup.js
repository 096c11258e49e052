/* global jest */

// The Firestore emulator occasionally corrupts a gRPC stream. Simulated phones recover from it in
// dev/simulated/emulatorBackend.ts, so the SDK's reports of it are dropped.
const CORRUPT_STREAM_PATTERN = /Received message larger than max|Using maximum backoff delay/;

function isCorruptStreamReport(value) {
  return typeof value === 'string' && CORRUPT_STREAM_PATTERN.test(value);
}

for (const level of ['warn', 'error']) {
  const printMessage = console[level];
  console[level] = (...values) => {
    if (!values.some(isCorruptStreamReport)) printMessage(...values);
  };
}

// A read or write that coincides with it can still fail. A test's first failure is always logged.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
