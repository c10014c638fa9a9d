export const TIMBRES = ['click', 'wood', 'hiHat', 'drums', 'beep'] as const;

export type Timbre = (typeof TIMBRES)[number];
export type Accent = 'primary' | 'secondary' | 'none';

export interface ClickSound {
  timbre: Timbre;
  accent: Accent;
}

/** Every time is in seconds on the audio clock. */
export interface ClickPlayer {
  getCurrentTime(): number;
  /** A `time` in the past plays at once. */
  scheduleClick(time: number, sound: ClickSound): void;
  /** Cancels the clicks that start later than `time`. */
  cancelClicksAfter(time: number): void;
}

export interface AudioEngine extends ClickPlayer {
  /**
   * Starts the audio clock. Until `stop`, `onInterrupt` reports a phone call or a disconnected
   * output. Call `stop` after a rejection too.
   */
  start(onInterrupt: () => void): Promise<void>;
  /** Cancels every click and releases the output. */
  stop(): Promise<void>;
}
