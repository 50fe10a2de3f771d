const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// The Worklets Babel plugin mis-transforms the CommonJS builds of these packages, so Jest loads the sources that Metro loads.
const SOURCE_PACKAGES = /^(react-native-(gesture-handler|draggable-flatlist)|@gorhom\/bottom-sheet)/;

function preferSourceEntry(manifest) {
  return {...manifest, main: manifest['react-native'] ?? manifest.main};
}

module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    packageFilter: SOURCE_PACKAGES.test(request) ? preferSourceEntry : undefined,
    defaultResolver: (path, workletOptions) =>
      resolveWithPreset(path, {...workletOptions, defaultResolver: options.defaultResolver}),
  });
