const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite loads SQLite as WebAssembly on the web.
config.resolver.assetExts.push('wasm');
// The web build inlines the app's configuration, and Metro would keep an old address in its cache.
config.cacheVersion += getConfig(__dirname).exp.extra.ratesUrl;

module.exports = config;
