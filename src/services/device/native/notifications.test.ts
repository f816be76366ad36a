import notifee from '@notifee/react-native';

import { notifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  default: {
    createChannel: jest.fn(async ({ id }) => id),
    displayNotification: jest.fn(),
    cancelDisplayedNotifications: jest.fn(),
  },
}));

it('shows a notification that opens the app, on the bookings channel', async () => {
  const notification = { id: '1', title: 'New booking', body: 'Token 4' };

  await notifications.showNotification(notification);

  expect(
    jest.mocked(notifee.displayNotification).mock.lastCall?.[0],
  ).toMatchObject({
    ...notification,
    android: { channelId: 'bookings', pressAction: { id: 'default' } },
  });
});

it('cancels the displayed notifications', async () => {
  await notifications.cancelAllNotifications();

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
});
