const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

// Packages of the Admin SDK, and those of the client SDK that have no React Native build.
const NODE_PACKAGE_PATTERN = /^(firebase|@firebase\/(?!auth|firestore$)|@grpc\/|protobufjs)/;

module.exports = (request, options) => {
  if (NODE_PACKAGE_PATTERN.test(request) || request === 'uuid') {
    return resolveReactNative(request, { ...options, conditions: ['node', 'require', 'default'] });
  }
  if (`${options.basedir} ${request}`.includes('react-native-worklets')) {
    const extensions = options.extensions?.filter((extension) => !extension.includes('native'));
    return resolveReactNative(request, { ...options, extensions });
  }
  return resolveReactNative(request, options);
};
