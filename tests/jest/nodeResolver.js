// The tests use the Firestore build of a phone. Its Node build uses gRPC streams, which the emulator
// corrupts (https://github.com/firebase/firebase-tools/issues/8654).
module.exports = (request, options) =>
  options.defaultResolver(
    request,
    request === '@firebase/firestore' ? { ...options, conditions: ['react-native'] } : options,
  );
