const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./scripts/buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the build settings, so a changed value must invalidate the transform cache.
  cacheVersion: JSON.stringify(readBuildSettings()),
});
