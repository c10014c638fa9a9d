import type { TFunction } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { Platform } from '../../platform';
import type { UserStorage } from '../../storage';
import { MINUTE_MS } from './duration';
import {
  getElapsedMs,
  getRemainingMs,
  type Timer,
  type TimerName,
  type TimersState,
} from './timerState';

export interface TimersService {
  store: StoreApi<TimersState>;
  /** Starts or pauses the timer. An expired countdown is reset. */
  toggleTimer(name: TimerName): void;
  resetTimer(name: TimerName): void;
  setCountdownDuration(durationMs: number): void;
  stop(): void;
}

const NOTIFICATION_ID = 'countdown';
const RESET_TIMER: Timer = { elapsedMs: 0, startedAtMs: null };

export async function createTimersService(
  { haptics, notificationScheduler }: Platform,
  storage: UserStorage,
  t: TFunction,
): Promise<TimersService> {
  const store = await storage.loadPersistedStore<TimersState>('timers', {
    countdown: RESET_TIMER,
    stopwatch: RESET_TIMER,
    countdownDurationMs: 5 * MINUTE_MS,
  });
  let alertTimer: ReturnType<typeof setTimeout> | undefined;

  // The toolbar shows the expiry too, so a failed notification needs no message.
  const ignoreFailure = (): void => undefined;

  function cancelAlert(): void {
    clearTimeout(alertTimer);
    notificationScheduler.cancel(NOTIFICATION_ID).catch(ignoreFailure);
  }

  function scheduleAlert(state: TimersState): void {
    cancelAlert();
    const remainingMs = getRemainingMs(state, Date.now());
    if (state.countdown.startedAtMs === null || remainingMs === 0) {
      return;
    }
    alertTimer = setTimeout(() => haptics.trigger('alert'), remainingMs);
    const title = t('timers.countdown.title');
    notificationScheduler
      .schedule({
        id: NOTIFICATION_ID,
        title,
        body: t('timers.timeUp'),
        channelName: title,
        timestampMs: Date.now() + remainingMs,
      })
      .catch(ignoreFailure);
  }

  function resetTimer(name: TimerName): void {
    store.setState({ [name]: RESET_TIMER });
  }

  function toggleTimer(name: TimerName): void {
    const nowMs = Date.now();
    const state = store.getState();
    if (name === 'countdown' && getRemainingMs(state, nowMs) === 0) {
      return resetTimer(name);
    }
    const startedAtMs = state[name].startedAtMs === null ? nowMs : null;
    if (name === 'countdown' && startedAtMs !== null) {
      void notificationScheduler.requestAccess();
    }
    store.setState({ [name]: { elapsedMs: getElapsedMs(state[name], nowMs), startedAtMs } });
  }

  store.subscribe(scheduleAlert);
  scheduleAlert(store.getState());

  return {
    store,
    toggleTimer,
    resetTimer,
    setCountdownDuration: countdownDurationMs =>
      store.setState({ countdownDurationMs, countdown: RESET_TIMER }),
    stop: cancelAlert,
  };
}
