import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Beat, MetronomeSettings } from './beatScheduler';
import { type Playback, type PlaybackPlatform, startPlayback } from './playback';

export interface MetronomeState extends MetronomeSettings {
  isPlaying: boolean;
  /** The beat that sounded last, or null while none has. */
  beat: Beat | null;
}

interface MetronomePlayer {
  store: StoreApi<MetronomeState>;
  start(onStartError: () => void): void;
  stop(): void;
  changeSettings(changes: Partial<MetronomeSettings>, options?: { restartsBar: boolean }): void;
}

/** Holds the settings, and at most one playback of them. */
export function createMetronomePlayer(
  platform: PlaybackPlatform,
  settings: MetronomeSettings,
): MetronomePlayer {
  const store = createStore<MetronomeState>(() => ({ ...settings, isPlaying: false, beat: null }));
  let playback: Playback | null = null;

  function stopPlayback(): void {
    playback?.stop();
    playback = null;
    store.setState({ isPlaying: false, beat: null });
  }

  return {
    store,
    start(onStartError) {
      store.setState({ isPlaying: true });
      playback = startPlayback(platform, {
        getSettings: store.getState,
        onBeat: beat => store.setState({ beat }),
        onInterrupt: stopPlayback,
        onStartError() {
          stopPlayback();
          onStartError();
        },
      });
    },
    stop: stopPlayback,
    changeSettings(changes, options = { restartsBar: false }) {
      store.setState(changes);
      playback?.refreshSettings(options);
    },
  };
}
