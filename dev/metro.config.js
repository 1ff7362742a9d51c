const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const production = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.resolveRequest = production.resolver.resolveRequest;
// In a browser, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
