const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: [/[\\/]server[\\/](node_modules|\.cache)[\\/]/]},
  // Babel inlines this variable, so a change must invalidate the transform cache.
  cacheVersion: process.env.GABARIT_API_URL ?? '',
});
