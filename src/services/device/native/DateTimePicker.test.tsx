import { render } from '@testing-library/react-native';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from '../DeviceServices';
import { DateTimePicker } from './DateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

const onConfirm = jest.fn();

function renderPicker(props: Partial<DateTimePickerProps>) {
  render(
    <DateTimePicker
      isVisible
      mode="date"
      value="2027-01-11"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
      {...props}
    />,
  );
  return jest.mocked(ModalDateTimePicker).mock.lastCall?.[0];
}

it.each([
  ['date', '2027-01-11', new Date(2027, 0, 11, 12)],
  ['time', '18:45', new Date(2001, 0, 1, 18, 45)],
] as const)("shows %s %s in the phone's time zone", (mode, value, expected) => {
  expect(renderPicker({ mode, value })?.date).toEqual(expected);
});

it.each([
  ['date', '2027-01-11', '2027-03-09'],
  ['time', '18:45', '23:55'],
] as const)('confirms the %s that the user saw', (mode, value, expected) => {
  renderPicker({ mode, value })?.onConfirm(new Date(2027, 2, 9, 23, 55));

  expect(onConfirm).toHaveBeenCalledWith(expected);
});

it('includes both boundary dates in the range', () => {
  expect(
    renderPicker({ minimumDate: '2027-01-11', maximumDate: '2027-01-12' }),
  ).toMatchObject({
    minimumDate: new Date(2027, 0, 11, 0, 0),
    maximumDate: new Date(2027, 0, 12, 23, 59),
  });
});
