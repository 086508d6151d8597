const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const rootConfig = require('../metro.config');

/** Returns the app's Metro configuration for an Expo project below the repository root. */
module.exports = function createMetroConfig(projectDirectory) {
    const config = getDefaultConfig(projectDirectory);
    config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;
    config.resolver.resolveRequest = rootConfig.resolver.resolveRequest;
    config.watchFolders = [path.join(__dirname, '..')];
    // A browser runs SQLite as WebAssembly.
    config.resolver.assetExts.push('wasm');
    return config;
};
