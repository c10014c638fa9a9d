import type { ClickPlayer, Timbre } from '../../platform/audio';
import { getAccent, getBeatsPerBar, type Tempo } from './timeSignature';

export interface MetronomeSettings extends Tempo {
  timbre: Timbre;
  hasAccent: boolean;
}

export interface Beat {
  /** Seconds on the audio clock. */
  time: number;
  /** Counts from the start of playback. */
  index: number;
  indexInBar: number;
}

export interface BeatScheduler {
  /** Schedules the beats that have entered the lookahead window since the last call. */
  scheduleBeats(): void;
  /** Takes effect on the next beat, which begins a bar if `restartsBar` is true. */
  applySettings(settings: MetronomeSettings, restartsBar: boolean): void;
  /** Returns the beat that sounded last, or null before the first. */
  getCurrentBeat(): Beat | null;
}

/** The JS thread can be blocked for this long without a missed beat. */
const LOOKAHEAD_SECONDS = 2;
/** The audio thread may reach a nearer click before a request to start or cancel it arrives. */
const MIN_LEAD_SECONDS = 0.05;
export const START_DELAY_SECONDS = 0.1;

export function createBeatScheduler(
  player: ClickPlayer,
  initialSettings: MetronomeSettings,
): BeatScheduler {
  let settings = initialSettings;
  let origin = { time: player.getCurrentTime() + START_DELAY_SECONDS, index: 0 };
  let nextIndex = 0;
  let downbeatIndex = 0;
  /** The current beat, then the pending ones. */
  let beats: Beat[] = [];

  // Each time is computed from the origin, so rounding errors do not accumulate.
  const getNextBeat = (): Beat => ({
    time: origin.time + ((nextIndex - origin.index) * 60) / settings.bpm,
    index: nextIndex,
    indexInBar: (nextIndex - downbeatIndex) % getBeatsPerBar(settings),
  });
  const listBeatsUntil = (time: number): Beat[] => beats.filter(beat => beat.time <= time);

  function scheduleBeat(beat: Beat): void {
    const { timbre, hasAccent } = settings;
    const accent = hasAccent ? getAccent(settings, beat.indexInBar) : 'none';
    player.scheduleClick(beat.time, { timbre, accent });
    beats.push(beat);
  }

  function fillLookahead(currentTime: number): void {
    beats = beats.slice(Math.max(0, listBeatsUntil(currentTime).length - 1));
    let beat = getNextBeat();
    while (beat.time < currentTime + LOOKAHEAD_SECONDS) {
      // Late beats would all sound at once. Skipping them preserves the position in the bar.
      if (beat.time >= currentTime + MIN_LEAD_SECONDS) scheduleBeat(beat);
      nextIndex += 1;
      beat = getNextBeat();
    }
  }

  function applySettings(newSettings: MetronomeSettings, restartsBar: boolean): void {
    const currentTime = player.getCurrentTime();
    const cutoffTime = currentTime + MIN_LEAD_SECONDS;
    player.cancelClicksAfter(cutoffTime);
    beats = listBeatsUntil(cutoffTime);
    settings = newSettings;

    const lastBeat = beats.at(-1) ?? { time: -Infinity, index: -1 };
    nextIndex = lastBeat.index + 1;
    origin = { time: Math.max(lastBeat.time + 60 / settings.bpm, cutoffTime), index: nextIndex };
    if (restartsBar) downbeatIndex = nextIndex;
    fillLookahead(currentTime);
  }

  return {
    scheduleBeats: () => fillLookahead(player.getCurrentTime()),
    applySettings,
    getCurrentBeat: () => listBeatsUntil(player.getCurrentTime()).at(-1) ?? null,
  };
}
