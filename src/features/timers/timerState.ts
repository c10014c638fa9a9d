import { formatSeconds, SECOND_MS } from './duration';

export type TimerName = 'countdown' | 'stopwatch';

/** Holds timestamps rather than ticks, because JavaScript timers stop on a locked screen. */
export interface Timer {
  /** The time measured before the last pause. */
  elapsedMs: number;
  /** Null while paused. */
  startedAtMs: number | null;
}

export interface TimersState extends Record<TimerName, Timer> {
  countdownDurationMs: number;
}

export interface TimerReading {
  text: string;
  isRunning: boolean;
  isExpired: boolean;
}

export function getElapsedMs({ elapsedMs, startedAtMs }: Timer, nowMs: number): number {
  return elapsedMs + (startedAtMs === null ? 0 : Math.max(0, nowMs - startedAtMs));
}

export function getRemainingMs(state: TimersState, nowMs: number): number {
  return Math.max(0, state.countdownDurationMs - getElapsedMs(state.countdown, nowMs));
}

export function readTimer(state: TimersState, name: TimerName, nowMs: number): TimerReading {
  const isCountdown = name === 'countdown';
  const seconds = isCountdown
    ? Math.ceil(getRemainingMs(state, nowMs) / SECOND_MS)
    : Math.floor(getElapsedMs(state.stopwatch, nowMs) / SECOND_MS);
  return {
    text: formatSeconds(seconds),
    isRunning: state[name].startedAtMs !== null,
    isExpired: isCountdown && seconds === 0,
  };
}
