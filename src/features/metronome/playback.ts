import type { AppLifecycle } from '../../platform';
import type { AudioEngine } from '../../platform/audio';
import {
  type Beat,
  type BeatScheduler,
  createBeatScheduler,
  type MetronomeSettings,
} from './beatScheduler';

export interface PlaybackPlatform {
  appLifecycle: AppLifecycle;
  audioEngine: AudioEngine;
}

interface PlaybackOptions {
  getSettings: () => MetronomeSettings;
  onBeat: (beat: Beat) => void;
  /** Reports a phone call, a disconnected output or a move to the background. */
  onInterrupt: () => void;
  onStartError: () => void;
}

export interface Playback {
  /** Reads `getSettings` again. */
  refreshSettings(options: { restartsBar: boolean }): void;
  stop(): void;
}

/** Limits how late the beat is displayed. The timing of the sound does not depend on it. */
const POLL_INTERVAL_MS = 20;

export function startPlayback(
  { appLifecycle, audioEngine }: PlaybackPlatform,
  { getSettings, onBeat, onInterrupt, onStartError }: PlaybackOptions,
): Playback {
  let scheduler: BeatScheduler | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;
  let reportedBeat: Beat | null = null;
  let isStopped = false;

  function pollScheduler(): void {
    scheduler?.scheduleBeats();
    const beat = scheduler?.getCurrentBeat();
    if (!beat || beat === reportedBeat) return;
    reportedBeat = beat;
    onBeat(beat);
  }

  async function startScheduler(): Promise<void> {
    await audioEngine.start(onInterrupt);
    if (isStopped) return;
    scheduler = createBeatScheduler(audioEngine, getSettings());
    scheduler.scheduleBeats();
    timer = setInterval(pollScheduler, POLL_INTERVAL_MS);
  }

  const unsubscribe = appLifecycle.subscribe(isForeground => {
    if (!isForeground) onInterrupt();
  });
  startScheduler().catch(() => {
    if (!isStopped) onStartError();
  });

  return {
    refreshSettings: ({ restartsBar }) => scheduler?.applySettings(getSettings(), restartsBar),
    stop() {
      isStopped = true;
      clearInterval(timer);
      unsubscribe();
      // Releasing the output can fail during a call. The clicks are cancelled before that step.
      audioEngine.stop().catch(() => undefined);
    },
  };
}
