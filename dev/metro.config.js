const { dirname } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of a dev entry point, whose imports reach the whole project. */
module.exports = function createMetroConfig(entryDirectory) {
  return { ...getDefaultConfig(entryDirectory), watchFolders: [dirname(__dirname)] };
};
