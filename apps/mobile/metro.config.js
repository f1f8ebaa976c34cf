const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getBuildCacheKey } = require('./buildEnvironment');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm workspaces install dependencies at the repository root.
  watchFolders: [path.resolve(__dirname, '../..')],
  // Metro's transform cache is not keyed on the environment variables that Babel inlines.
  cacheVersion: getBuildCacheKey(),
});
