module.exports = {
  // ML Kit has no arm64 simulator slice; iOS scans with VisionCamera's useObjectOutput.
  dependencies: {'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}}},
};
