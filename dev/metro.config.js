const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro ignores files outside the project root unless they are watched.
config.watchFolders = ['assets', 'node_modules', 'src', 'test'].map((directory) =>
  path.resolve(__dirname, '..', directory),
);

module.exports = config;
