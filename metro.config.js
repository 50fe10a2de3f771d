const {execFileSync} = require('node:child_process');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Gradle and Xcode start Metro without an npm script, so the map page is built here.
execFileSync(process.execPath, ['--import', 'tsx', 'scripts/map-page/main.ts'], {
  cwd: __dirname,
  stdio: 'inherit',
});

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: [/[\\/]server[\\/](node_modules|\.cache)[\\/]/]},
  // Babel inlines this variable, so a change must invalidate the transform cache.
  cacheVersion: process.env.GABARIT_API_URL ?? '',
});
