import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';

import { createNativeNotificationScheduler } from '../native/nativeNotificationScheduler';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const FIELDS = { id: 'warning', title: 'Five minutes left', body: 'Ends at 19:00' };
const NOTIFICATION = { ...FIELDS, channelName: 'Live', timestampMs: Date.UTC(2099, 0) };

function setPermissions({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermissions();
});

it.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('schedules with the alarm permission %s as %s', async (setting, expectedType) => {
  setPermissions({ alarm: AndroidNotificationSetting[setting] });

  await createNativeNotificationScheduler().schedule(NOTIFICATION);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(expect.objectContaining(FIELDS), {
    type: TriggerType.TIMESTAMP,
    timestamp: NOTIFICATION.timestampMs,
    alarmManager: { type: AlarmType[expectedType] },
  });
});

it('uses a silent channel', async () => {
  await createNativeNotificationScheduler().schedule(NOTIFICATION);

  expect(notifee.createChannel).toHaveBeenCalledWith({
    id: notifee.createTriggerNotification.mock.lastCall[0].android.channelId,
    name: 'Live',
    importance: AndroidImportance.LOW,
    vibration: false,
  });
});

it('shows a notification with a past timestamp at once', async () => {
  await createNativeNotificationScheduler().schedule({ ...NOTIFICATION, timestampMs: 0 });

  expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining(FIELDS));
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('prompts for the permission in requestAccess only', async () => {
  const scheduler = createNativeNotificationScheduler();

  await scheduler.schedule(NOTIFICATION);
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  await scheduler.requestAccess();
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

it.each(['DENIED', 'NOT_DETERMINED'])('schedules nothing with the status %s', async status => {
  setPermissions({ authorizationStatus: AuthorizationStatus[status] });

  await createNativeNotificationScheduler().schedule(NOTIFICATION);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('cancels a notification that is still being scheduled', async () => {
  const scheduler = createNativeNotificationScheduler();

  await Promise.all([scheduler.schedule(NOTIFICATION), scheduler.cancel(NOTIFICATION.id)]);

  const [scheduleOrder] = notifee.createTriggerNotification.mock.invocationCallOrder;
  expect(notifee.cancelNotification.mock.invocationCallOrder.at(-1)).toBeGreaterThan(scheduleOrder);
});
