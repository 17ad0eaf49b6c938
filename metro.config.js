const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// An export inlines EXPO_PUBLIC_ variables, but Metro's cache key omits them. Without this, a
// bundle can keep the server address of an earlier export.
if (process.env.NODE_ENV === 'production') {
  const variables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion = JSON.stringify(variables.sort());
}

module.exports = config;
