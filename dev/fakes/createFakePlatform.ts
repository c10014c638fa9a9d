import type { Platform } from '../../src/platform';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeAudioEngine, type FakeAudioEngine } from './fakeAudioEngine';
import { createFakeFileSystem, type FakeFileSystem } from './fakeFileSystem';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeLocalNetwork, type FakeLocalNetwork } from './fakeLocalNetwork';
import { createFakeMidiInput, type FakeMidiInput } from './fakeMidiInput';
import { createFakeMixerClient, type FakeMixerClient } from './fakeMixerClient';
import { createFakeNetworkStatus, type FakeNetworkStatus } from './fakeNetworkStatus';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './fakeNotificationScheduler';
import { createFakeShareSheet, type FakeShareSheet } from './fakeShareSheet';
import { createFakeTokenStore, type FakeTokenStore } from './fakeTokenStore';
import { createFakeWakeLock, type FakeWakeLock } from './fakeWakeLock';

export interface FakePlatform extends Platform {
  appLifecycle: FakeAppLifecycle;
  audioEngine: FakeAudioEngine;
  fileSystem: FakeFileSystem;
  haptics: FakeHaptics;
  localNetwork: FakeLocalNetwork;
  midiInput: FakeMidiInput;
  mixerClient: FakeMixerClient;
  networkStatus: FakeNetworkStatus;
  notificationScheduler: FakeNotificationScheduler;
  shareSheet: FakeShareSheet;
  tokenStore: FakeTokenStore;
  wakeLock: FakeWakeLock;
}

export function createFakePlatform(overrides: Partial<FakePlatform> = {}): FakePlatform {
  return {
    apiUrl: 'http://127.0.0.1:8000',
    locale: 'en-US',
    appLifecycle: createFakeAppLifecycle(),
    audioEngine: createFakeAudioEngine(),
    fileSystem: createFakeFileSystem(),
    haptics: createFakeHaptics(),
    localNetwork: createFakeLocalNetwork(),
    midiInput: createFakeMidiInput(),
    mixerClient: createFakeMixerClient(),
    networkStatus: createFakeNetworkStatus(),
    notificationScheduler: createFakeNotificationScheduler(),
    shareSheet: createFakeShareSheet(),
    systemAppearance: { setTheme: () => undefined },
    tokenStore: createFakeTokenStore(),
    wakeLock: createFakeWakeLock(),
    ...overrides,
  };
}
