import { quantizeLevel } from './levels';
import type { SendLevel } from './mixerClient';

/** A set is not acknowledged. It is repeated at once, because a late retry would be a jump. */
const TRANSMISSION_COUNT = 3;
/** Replies carry no request id. For this long after a set, a different level may predate it. */
const SETTLE_TIME_MS = 1_000;
const MAX_LEVEL_AGE_MS = 3_000;
const UNKNOWN_LEVEL: SendLevel = { level: null, isConfirmed: false };

/** Tracks the level of one send. */
export interface SendTracker {
  getState(): SendLevel;
  setLevel(level: number): void;
  handleReply(level: number): void;
  /** Forgets the level and discards the unsent set. */
  invalidate(): void;
  /** Expires a stale level and transmits the latest set. */
  flush(): void;
}

interface SendTrackerOptions {
  writeLevel(level: number): void;
  requestLevel(): void;
}

export function createSendTracker({ writeLevel, requestLevel }: SendTrackerOptions): SendTracker {
  let state = UNKNOWN_LEVEL;
  let replyTimeMs = 0;
  let settleTimeMs = 0;
  let pendingTransmissionCount = 0;

  const isSettling = (): boolean => Date.now() < settleTimeMs;

  function isStale(): boolean {
    return state.isConfirmed ? Date.now() - replyTimeMs > MAX_LEVEL_AGE_MS : !isSettling();
  }

  function invalidateLevel(): void {
    state = UNKNOWN_LEVEL;
    pendingTransmissionCount = 0;
  }

  return {
    getState: () => state,
    invalidate: invalidateLevel,
    setLevel(level) {
      if (state.level === null || isStale() || !Number.isFinite(level)) return;
      state = { level: quantizeLevel(level), isConfirmed: false };
      settleTimeMs = Date.now() + SETTLE_TIME_MS;
      pendingTransmissionCount = TRANSMISSION_COUNT;
    },
    handleReply(reportedLevel) {
      if (pendingTransmissionCount > 0 || !Number.isFinite(reportedLevel)) return;
      const level = quantizeLevel(reportedLevel);
      replyTimeMs = Date.now();
      state = isSettling()
        ? { ...state, isConfirmed: level === state.level }
        : { level, isConfirmed: true };
    },
    flush() {
      if (isStale()) invalidateLevel();
      if (state.level === null || pendingTransmissionCount === 0) return;
      writeLevel(state.level);
      pendingTransmissionCount -= 1;
      if (pendingTransmissionCount === 0) requestLevel();
    },
  };
}
