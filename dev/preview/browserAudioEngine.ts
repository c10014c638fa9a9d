import { type AudioEngine, createAudioEngine } from '../../src/platform/audio';

export function createBrowserAudioEngine(): AudioEngine {
  return createAudioEngine(() => new AudioContext());
}
