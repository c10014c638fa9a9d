import type { NotificationScheduler, ScheduledNotification } from '../../src/platform';

export interface FakeNotificationScheduler extends NotificationScheduler {
  /** Returns the notifications that were scheduled and not cancelled. */
  listNotifications(): ScheduledNotification[];
}

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const notificationsById = new Map<string, ScheduledNotification>();

  return {
    requestAccess: () => Promise.resolve(),
    async schedule(notification) {
      notificationsById.set(notification.id, notification);
    },
    async cancel(id) {
      notificationsById.delete(id);
    },
    listNotifications: () => [...notificationsById.values()],
  };
}
