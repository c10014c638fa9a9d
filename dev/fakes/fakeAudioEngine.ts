import type { AudioEngine, ClickSound } from '../../src/platform/audio';

interface RecordedClick extends ClickSound {
  time: number;
}

export interface FakeAudioEngine extends AudioEngine {
  isRunning(): boolean;
  /** Lists the clicks that have sounded so far, each with the time at which it did. */
  listPlayedClicks(): RecordedClick[];
  /** Acts as a phone call or unplugged earphones. */
  emitInterruption(): void;
  /** While false, `start` rejects. */
  setAvailable(isAvailable: boolean): void;
}

/** The audio clock follows `Date.now`, so fake timers control it. */
export function createFakeAudioEngine(): FakeAudioEngine {
  const creationTimeMs = Date.now();
  let clicks: RecordedClick[] = [];
  let interruptListener: (() => void) | null = null;
  let isOutputAvailable = true;

  const getCurrentTime = (): number => (Date.now() - creationTimeMs) / 1_000;

  function cancelClicksAfter(time: number): void {
    clicks = clicks.filter(click => click.time <= time);
  }

  return {
    getCurrentTime,
    cancelClicksAfter,
    scheduleClick(time, sound) {
      clicks.push({ ...sound, time: Math.max(time, getCurrentTime()) });
    },
    async start(onInterrupt) {
      if (!isOutputAvailable) throw new Error('Cannot start audio: isAvailable=false');
      interruptListener = onInterrupt;
    },
    async stop() {
      interruptListener = null;
      cancelClicksAfter(getCurrentTime());
    },
    isRunning: () => interruptListener !== null,
    listPlayedClicks: () => clicks.filter(click => click.time <= getCurrentTime()),
    emitInterruption: () => interruptListener?.(),
    setAvailable(isAvailable) {
      isOutputAvailable = isAvailable;
    },
  };
}
