const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines KVINTA_API_URL, and Metro's cache key does not cover the environment.
  cacheVersion: process.env.KVINTA_API_URL ?? 'default',
  // These directories hold thousands of files that Metro need not watch.
  resolver: { blockList: [/[\\/](\.venv|\.mypy_cache|test-results)[\\/]/] },
});
