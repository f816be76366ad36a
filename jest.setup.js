/* eslint-env jest */

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
// The library's own mock renders a closed sheet's content, so load its source.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
// The test renderer has no native views, and the sheet warns about each missing handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

beforeEach(() => {
  jest.clearAllMocks();
  require('@react-native-async-storage/async-storage/jest').clearAllMockStorages();
});

// The first render of the whole app compiles every screen.
jest.setTimeout(60_000);
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 15_000,
});
require('@shopify/flash-list/jestSetup');
