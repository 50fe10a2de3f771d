module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias: {'@': './src', '@domain': './domain', '@test': './test'}}],
    ['transform-inline-environment-variables', {include: ['GABARIT_API_URL']}],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
