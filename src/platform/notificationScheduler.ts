export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** The translated category that Android shows in the app's notification settings. */
  channelName: string;
  /** Epoch milliseconds. A time in the past shows the notification at once. */
  timestampMs: number;
}

/** Silent local notifications. Calls take effect in call order. */
export interface NotificationScheduler {
  /** Replaces the notification with the same id. Asks for permission, and does nothing without it. */
  schedule(notification: ScheduledNotification): Promise<void>;
  /** Removes the notification, whether it is pending or shown. */
  cancel(id: string): Promise<void>;
}
