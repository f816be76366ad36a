const esModulePackages = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@sentry',
  '@shopify/flash-list',
  'gifted-charts-core',
  'uuid',
  'otpauth',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  // gifted-charts leaks a real timer, which crashes a worker after teardown.
  fakeTimers: {
    enableGlobally: true,
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest.preload.js'],
  setupFilesAfterEnv: ['./jest.setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${esModulePackages.join('|')})/)`,
  ],
};
