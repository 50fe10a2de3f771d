const {mergeConfig} = require('@react-native/metro-config');
const appConfig = require('../metro.config');

// A debug build always requests /index.bundle, so this configuration answers with dev/index.js.
module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: url => url.replace(/^(\w+:\/\/[^/]+)?\/index\.(bundle|map)/, '$1/dev/index.$2'),
  },
});
