import { screen, waitFor } from '@testing-library/react-native';

import { addAppointment } from '../../../dev/testing/appointments';
import { pressControl, renderSignedIn } from '../../../dev/testing/renderApp';

function isHiddenFromTalkBack(text: string): boolean {
  let element = screen.getByText(text, { includeHiddenElements: true }).parent;
  while (element !== null) {
    if (element.props.importantForAccessibility === 'no-hide-descendants') {
      return true;
    }
    element = element.parent;
  }
  return false;
}

beforeEach(async () => {
  addAppointment();
  await renderSignedIn('frontdesk');
  await pressControl(/Token 1/);
  await screen.findByText('Open record');
});

it('hides the screen beneath it from TalkBack', () => {
  expect(isHiddenFromTalkBack('Walk-in')).toBe(true);
});

it('reveals the screen again when it closes', async () => {
  await pressControl('Close');

  await waitFor(() => expect(isHiddenFromTalkBack('Walk-in')).toBe(false));
});
