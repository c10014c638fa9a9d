import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';

import { createTaskQueue } from '../../utils/taskQueue';
import type { NotificationScheduler, ScheduledNotification } from '../notificationScheduler';

const CHANNEL_ID = 'live-session';
// Notifee throws if the timestamp has passed by the time that it validates the trigger.
const MIN_TRIGGER_DELAY_MS = 1_000;
const GRANTED_STATUSES = [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL];

/** Without the alarm permission Android never schedules an exact alarm. */
function getAlarmType({ android }: NotificationSettings): AlarmType {
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function requestPermission(): Promise<void> {
  // A failure has the same effect as a refusal, which `scheduleNotification` detects.
  await notifee.requestPermission({ badge: false, sound: false }).catch(() => undefined);
}

async function scheduleNotification({
  channelName,
  timestampMs,
  ...fields
}: ScheduledNotification): Promise<void> {
  const settings = await notifee.getNotificationSettings();
  if (!GRANTED_STATUSES.includes(settings.authorizationStatus)) return;

  await notifee.cancelNotification(fields.id);
  // LOW is the highest importance that makes no sound.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
    vibration: false,
  });
  const notification: Notification = {
    ...fields,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    // The system's banner would cover the chart, and the app shows its own.
    ios: {
      foregroundPresentationOptions: {
        alert: false,
        banner: false,
        list: true,
        badge: false,
        sound: false,
      },
    },
  };

  if (timestampMs < Date.now() + MIN_TRIGGER_DELAY_MS) {
    await notifee.displayNotification(notification);
    return;
  }
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: timestampMs,
    alarmManager: { type: getAlarmType(settings) },
  });
}

export function createNativeNotificationScheduler(): NotificationScheduler {
  const enqueueTask = createTaskQueue();
  // Notifee requires a handler. A press only opens the app.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    requestAccess: () => enqueueTask(requestPermission),
    schedule: notification => enqueueTask(() => scheduleNotification(notification)),
    cancel: id => enqueueTask(() => notifee.cancelNotification(id)),
  };
}
