const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // With the version known, modules import Babel's helpers instead of inlining them.
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: runtimeVersion },
    ],
  ],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
