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
  /** May show the system's prompt, so call it only from a user's action. Never rejects. */
  requestAccess(): Promise<void>;
  /** Replaces the notification with the same id. Does nothing without the permission. */
  schedule(notification: ScheduledNotification): Promise<void>;
  /** Removes the notification, whether it is pending or shown. */
  cancel(id: string): Promise<void>;
}
