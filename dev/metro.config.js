const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.cacheVersion = require('../metro.config').cacheVersion;
config.watchFolders = [repositoryRoot];
// The server's virtual environment and media files would only slow down the file watcher.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/](\.\w+|var)[\\/]/].flat();
config.resolver.assetExts.push('wasm');

module.exports = config;
