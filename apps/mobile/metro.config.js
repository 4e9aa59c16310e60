const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser build runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// These are written into the code, and Metro's cache would keep an earlier build's.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

module.exports = config;
