import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

import { createBand, createSong, createUser } from '../../../dev/testing/factories';
import { mockHttp } from '../../../dev/testing/mockHttp';
import { flushPromises } from '../../../dev/testing/renderApp';
import { TOKENS } from '../../../dev/testing/testServices';

// This library installs JSI globals instead of calling a native module.
jest.mock('react-native-audio-api', () => jest.requireActual('react-native-audio-api/mock'));
// Jest does not transform these two libraries, which ship only ES modules.
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fileSystem = jest.requireActual('../../../dev/fakes/fakeFileSystem').createFakeFileSystem();
  return {
    ...fileSystem,
    DocumentDirectoryPath: fileSystem.documentsDirectory,
    CachesDirectoryPath: fileSystem.cachesDirectory,
    mkdir: fileSystem.createDirectory,
    readdir: fileSystem.listDirectory,
    unlink: fileSystem.deletePath,
  };
});

/** The adapters and the JavaScript of their libraries run unmocked on top of these. */
function mockNativeModules() {
  const eventMethods = { addListener: jest.fn(), removeListeners: jest.fn() };
  Object.assign(NativeModules, {
    BleManager: { onDidUpdateState: () => ({ remove: jest.fn() }) },
    NotifeeApiModule: eventMethods,
    RNCNetInfo: {
      ...eventMethods,
      configure: jest.fn(),
      getCurrentState: async () => ({ type: 'wifi', isConnected: true, isInternetReachable: true }),
    },
    RNHapticFeedback: {},
    RNKeychainManager: {
      getConstants: () => ({}),
      getGenericPasswordForOptions: async () => ({ password: JSON.stringify(TOKENS) }),
    },
    RNShare: { getConstants: () => ({}) },
    RNZeroconf: { scan: jest.fn(), stop: jest.fn() },
    TcpSockets: eventMethods,
  });
}

// The libraries look up their native modules on import, so index.js must load after the mocks.
mockNativeModules();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../index');

it('starts through index.js and shows the songs of the signed-in user', async () => {
  jest.useFakeTimers();
  const songs = [createSong({ title: 'Milosť' })];
  mockHttp({
    'GET /users/me': { body: createUser() },
    'GET /bands': { body: { items: [createBand()] } },
    'GET /songs': { body: { items: songs, deletedIds: [], revision: 1, hasMore: false } },
  });
  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();

  render(<Root />);
  await flushPromises();

  expect(appName).toBe('Kvinta');
  expect(await screen.findByText('Milosť')).toBeOnTheScreen();
});
