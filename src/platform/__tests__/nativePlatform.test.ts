import NetInfo from '@react-native-community/netinfo';
import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import Share from 'react-native-share';

import { createNativePlatform } from '../native';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({
  HapticFeedbackTypes: { notificationWarning: 'notificationWarning' },
  trigger: jest.fn(),
}));
jest.mock('react-native-audio-api', () => ({}));
jest.mock('react-native-ble-manager', () => ({}));
jest.mock('react-native-udp', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('react-native-zeroconf', () => ({}));

const WIFI = { type: 'wifi', isConnected: true };
const CELLULAR = { type: 'cellular', isConnected: true };
const DISCONNECTED = { type: 'none', isConnected: false };
const UNKNOWN = { type: 'unknown', isConnected: null };

beforeEach(() => jest.clearAllMocks());

it('gets apiUrl at bundle time, without a trailing slash', () => {
  expect(createNativePlatform().apiUrl).toMatch(/^https?:\/\/.*[^/]$/);
});

it.each([
  ['nothing while the connection stays the same', [WIFI, WIFI], []],
  ['nothing for an unknown connection', [UNKNOWN], []],
  ['a start without a connection', [DISCONNECTED], [false]],
  ['a lost and restored connection', [WIFI, DISCONNECTED, WIFI], [false, true]],
  ['a switch from Wi-Fi to cellular', [WIFI, CELLULAR], [true]],
])('networkStatus reports %s', (_name, states, expectedValues) => {
  const listener = jest.fn();
  createNativePlatform().networkStatus.subscribe(listener);

  states.forEach(jest.mocked(NetInfo.addEventListener).mock.lastCall[0]);

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});

it.each([
  [
    ['inactive', 'background', 'active'],
    [false, true],
  ],
  [['inactive', 'active'], []],
])('appLifecycle reports the states %j as %j', (statuses, expectedValues) => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  createNativePlatform().appLifecycle.subscribe(listener);

  const emitStatus = jest.mocked(AppState.addEventListener).mock.lastCall[1];
  statuses.forEach(emitStatus);

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('systemAppearance sets the theme %s as the color scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createNativePlatform().systemAppearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

it('haptics maps an effect to a feedback type', () => {
  createNativePlatform().haptics.trigger('alert');

  expect(trigger).toHaveBeenCalledWith('notificationWarning');
});

it('wakeLock stays active until every holder has released it', () => {
  const { wakeLock } = createNativePlatform();
  const releaseFirst = wakeLock.acquire();
  const releaseSecond = wakeLock.acquire();

  releaseFirst();
  releaseFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('shares text without treating a dismissal as a failure', async () => {
  await createNativePlatform().shareSheet.shareText('7KQM 42XD');

  expect(Share.open).toHaveBeenCalledWith({ message: '7KQM 42XD', failOnCancel: false });
});
