import type { AudioEngine } from './audio';
import type {
  AppLifecycle,
  Haptics,
  NetworkStatus,
  ShareSheet,
  SystemAppearance,
  WakeLock,
} from './device';
import type { FileSystem } from './fileSystem';
import type { LocalNetwork } from './localNetwork';
import type { MidiInput } from './midi';
import type { MixerClient } from './mixer';
import type { NotificationScheduler } from './notificationScheduler';
import type { TokenStore } from './tokenStore';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Platform {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  /** BCP 47 tag of the device's language, such as "sk-SK". */
  locale: string;
  appLifecycle: AppLifecycle;
  audioEngine: AudioEngine;
  fileSystem: FileSystem;
  haptics: Haptics;
  localNetwork: LocalNetwork;
  midiInput: MidiInput;
  mixerClient: MixerClient;
  networkStatus: NetworkStatus;
  notificationScheduler: NotificationScheduler;
  shareSheet: ShareSheet;
  systemAppearance: SystemAppearance;
  tokenStore: TokenStore;
  wakeLock: WakeLock;
}
