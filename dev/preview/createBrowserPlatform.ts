import { createStore, del, entries, set } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';

import { showToast } from '../../src/components';
import type { AudioEngine } from '../../src/platform';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import {
  createFakeFileSystem,
  type FakeFileSystem,
  type FileSystemEntry,
} from '../fakes/fakeFileSystem';
import { createFakeLocalNetwork } from '../fakes/fakeLocalNetwork';
import { createFakeNetworkStatus, type FakeNetworkStatus } from '../fakes/fakeNetworkStatus';
import { createFakeShareSheet } from '../fakes/fakeShareSheet';
import { createFakeTokenStore } from '../fakes/fakeTokenStore';
import { createBroadcastLan, getTabIpAddress } from './broadcastLan';
import { createBrowserAudioEngine } from './browserAudioEngine';
import { failRequestsWhileOffline } from './failRequestsWhileOffline';
import { failWebSocketsWhileOffline } from './failWebSocketsWhileOffline';
import { readSessionValue, writeSessionValue } from './sessionValues';

export type BrowserPlatform = Omit<FakePlatform, 'audioEngine'> & { audioEngine: AudioEngine };

async function createPersistentFileSystem(): Promise<FakeFileSystem> {
  const deviceId = readSessionValue('deviceId') ?? createUuid();
  writeSessionValue('deviceId', deviceId);
  const database = createStore(`kvinta-device-${deviceId}`, 'files');

  return createFakeFileSystem({
    initialEntries: await entries<string, FileSystemEntry>(database),
    onChange: (path, entry) =>
      entry === undefined ? del(path, database) : set(path, entry, database),
  });
}

function createPersistentNetworkStatus(): FakeNetworkStatus {
  const networkStatus = createFakeNetworkStatus();

  function applyStoredValue(): void {
    networkStatus.setConnected(readSessionValue('isConnected') ?? true);
  }

  applyStoredValue();
  // The dev panel writes the value from the parent frame, which shares this sessionStorage.
  window.addEventListener('storage', applyStoredValue);
  window.addEventListener('online', () => networkStatus.setConnected(true));
  window.addEventListener('offline', () => networkStatus.setConnected(false));
  networkStatus.subscribe(isConnected => writeSessionValue('isConnected', isConnected));
  return networkStatus;
}

async function copyToClipboard(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
  showToast('Copied. A phone opens its share sheet here.');
}

/** Returns fakes whose state belongs to this browser tab and survives a reload. */
export async function createBrowserPlatform(): Promise<BrowserPlatform> {
  const apiUrl = readSessionValue('apiUrl') ?? import.meta.env.KVINTA_API_URL;
  const networkStatus = createPersistentNetworkStatus();
  // Before the first await, because Socket.IO reads window.WebSocket when its module loads.
  failWebSocketsWhileOffline(networkStatus, apiUrl);
  failRequestsWhileOffline(networkStatus);

  const platform = createFakePlatform({
    apiUrl,
    locale: navigator.language,
    fileSystem: await createPersistentFileSystem(),
    localNetwork: createFakeLocalNetwork(createBroadcastLan(), getTabIpAddress()),
    networkStatus,
    shareSheet: createFakeShareSheet(copyToClipboard),
    tokenStore: createFakeTokenStore({
      initialTokens: readSessionValue('tokens'),
      onChange: tokens => writeSessionValue('tokens', tokens),
    }),
  });

  document.addEventListener('visibilitychange', () => {
    platform.appLifecycle.setForeground(!document.hidden);
  });
  return { ...platform, audioEngine: createBrowserAudioEngine() };
}
