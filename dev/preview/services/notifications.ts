import type { Notifications } from '../../../src/services/device/DeviceServices';

const notificationLog = document.getElementById('notifications')!;

/** A banner fades after 4 s and stays in `#notifications` until cancelled. */
export const notifications: Notifications = {
  async showNotification({ title, body }) {
    const heading = document.createElement('strong');
    heading.textContent = title;
    const banner = document.createElement('p');
    banner.append(heading, body);
    notificationLog.append(banner);
  },
  async cancelAllNotifications() {
    notificationLog.replaceChildren();
  },
};
