const { getDefaultConfig } = require('expo/metro-config');
const { resolve } = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [resolve(__dirname, '../..')];
// expo-sqlite is WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
