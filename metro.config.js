const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser preview loads the sql.js WebAssembly binary as an asset.
config.resolver.assetExts.push('wasm');

// Generated images would otherwise trigger a refresh of the page that they are taken from.
config.resolver.blockList.push(/[\\/](screenshots|test-results)[\\/]/);

module.exports = config;
