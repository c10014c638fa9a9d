import type { Platform } from '../platform';
import { createNativeAppLifecycle } from './nativeAppLifecycle';
import { createNativeAudioEngine } from './nativeAudioEngine';
import { createNativeFileSystem } from './nativeFileSystem';
import { createNativeHaptics } from './nativeHaptics';
import { createNativeLocalNetwork } from './nativeLocalNetwork';
import { createNativeMidiInput } from './nativeMidiInput';
import { createNativeMixerClient } from './nativeMixerClient';
import { createNativeNetworkStatus } from './nativeNetworkStatus';
import { createNativeNotificationScheduler } from './nativeNotificationScheduler';
import { createNativeShareSheet } from './nativeShareSheet';
import { createNativeSystemAppearance } from './nativeSystemAppearance';
import { createNativeTokenStore } from './nativeTokenStore';
import { createNativeWakeLock } from './nativeWakeLock';

/** babel.config.js replaces it at bundle time with the environment variable of the same name. */
declare const KVINTA_API_URL: string;

export function createNativePlatform(): Platform {
  return {
    apiUrl: KVINTA_API_URL,
    // iOS chooses among the languages in CFBundleLocalizations of Info.plist.
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    appLifecycle: createNativeAppLifecycle(),
    audioEngine: createNativeAudioEngine(),
    fileSystem: createNativeFileSystem(),
    haptics: createNativeHaptics(),
    localNetwork: createNativeLocalNetwork(),
    midiInput: createNativeMidiInput(),
    mixerClient: createNativeMixerClient(),
    networkStatus: createNativeNetworkStatus(),
    notificationScheduler: createNativeNotificationScheduler(),
    shareSheet: createNativeShareSheet(),
    systemAppearance: createNativeSystemAppearance(),
    tokenStore: createNativeTokenStore(),
    wakeLock: createNativeWakeLock(),
  };
}
