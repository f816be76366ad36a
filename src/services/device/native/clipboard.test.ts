import NativeClipboard from '@react-native-clipboard/clipboard';

import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

it('writes text to the system clipboard', () => {
  clipboard.copyText('JBSWY3DP');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('JBSWY3DP');
});
