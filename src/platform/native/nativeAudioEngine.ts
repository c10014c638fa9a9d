import { Platform } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import { createTaskQueue } from '../../utils/taskQueue';
import { type AudioEngine, createAudioEngine } from '../audio';
import type { Unsubscribe } from '../device';

const OUTPUT_POLL_INTERVAL_MS = 150;

/** The library emits no `routeChange` on Android, where it moves the sound to the speaker. */
function pollForRemovedOutput(onRemove: () => void): Unsubscribe {
  let previousIds: string[] = [];
  let isPolling = true;

  async function compareOutputs(): Promise<void> {
    const devices = await AudioManager.getDevicesInfo().catch(() => null);
    if (!devices || !isPolling) return;
    const outputIds = devices.availableOutputs.map(output => output.id);
    const hasRemovedOutput = previousIds.some(id => !outputIds.includes(id));
    previousIds = outputIds;
    if (hasRemovedOutput) onRemove();
  }

  const timer = setInterval(compareOutputs, OUTPUT_POLL_INTERVAL_MS);
  return () => {
    isPolling = false;
    clearInterval(timer);
  };
}

function observeRemovedOutput(onRemove: () => void): Unsubscribe {
  if (Platform.OS === 'android') return pollForRemovedOutput(onRemove);
  const subscription = AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') onRemove();
  });
  return () => subscription.remove();
}

function observeInterruptions(onInterrupt: () => void): Unsubscribe {
  // Android reports a call only to a holder of audio focus. This type lets other audio continue.
  AudioManager.observeAudioInterruptions('gainTransientMayDuck');
  const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') onInterrupt();
  });
  return () => {
    subscription.remove();
    AudioManager.observeAudioInterruptions(false);
  };
}

export function createNativeAudioEngine(): AudioEngine {
  const engine = createAudioEngine(() => new AudioContext());
  // A stop that finished after the next start would deactivate the new audio session.
  const enqueueTask = createTaskQueue();
  let unsubscribers: Unsubscribe[] = [];

  async function startSession(onInterrupt: () => void): Promise<void> {
    // The `playback` category ignores the silent switch.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
      iosOptions: ['mixWithOthers'],
    });
    await AudioManager.setAudioSessionActivity(true);
    unsubscribers = [observeInterruptions(onInterrupt), observeRemovedOutput(onInterrupt)];
    await engine.start(onInterrupt);
  }

  async function stopSession(): Promise<void> {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    unsubscribers = [];
    await engine.stop();
    await AudioManager.setAudioSessionActivity(false);
  }

  return {
    ...engine,
    start: onInterrupt => enqueueTask(() => startSession(onInterrupt)),
    stop: () => enqueueTask(stopSession),
  };
}
