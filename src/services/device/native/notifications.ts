import notifee, { AndroidImportance } from '@notifee/react-native';

import { colors } from '../../../styles/theme';
import type { Notifications } from '../DeviceServices';

export const notifications: Notifications = {
  async showNotification({ id, title, body }) {
    // Idempotent on Android; a no-op on iOS.
    const channelId = await notifee.createChannel({
      id: 'bookings',
      name: 'New bookings',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title,
      body,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: colors.primary,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },

  cancelAllNotifications: () => notifee.cancelDisplayedNotifications(),
};
