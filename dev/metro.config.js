const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

// The app's source is outside this directory.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
