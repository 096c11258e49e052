/* global jest */

// The Firestore emulator occasionally corrupts a gRPC stream (firebase/firebase-tools#8654). Simulated
// phones recover from it in dev/simulated/emulatorBackend.ts, so the SDK's two reports are dropped.
const CORRUPT_STREAM_PATTERN = /Received message larger than max|Using maximum backoff delay/;

const printError = console.error;
console.error = (...values) => {
  const isCorruptStream = values.some(
    (value) => typeof value === 'string' && CORRUPT_STREAM_PATTERN.test(value),
  );
  if (!isCorruptStream) printError(...values);
};

// A one-time read that is in flight on that stream still fails.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });
