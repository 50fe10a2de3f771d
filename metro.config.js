const {execFileSync} = require('node:child_process');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Gradle and Xcode start Metro without an npm script, so the map page is built here.
execFileSync(process.execPath, ['--import', 'tsx', 'scripts/map-page/main.ts'], {
  cwd: __dirname,
  stdio: 'inherit',
});

const defaultConfig = getDefaultConfig(__dirname);

/** Metro calls this before each bundle, so it is where a release without an HTTPS server is refused. */
function getTransformOptions(entryPoints, options, getDependencies) {
  const apiUrl = process.env.GABARIT_API_URL;
  if (!options.dev && !apiUrl?.startsWith('https://'))
    throw new Error(`GABARIT_API_URL must be an https URL in a release build, got ${apiUrl}`);
  return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependencies);
}

module.exports = mergeConfig(defaultConfig, {
  transformer: {getTransformOptions},
  resolver: {blockList: [/[\\/]server[\\/](node_modules|\.cache)[\\/]/]},
  // Babel inlines this variable, so a change must invalidate the transform cache.
  cacheVersion: process.env.GABARIT_API_URL ?? '',
});
