import { createContext } from 'react';
import { useStore } from 'zustand';

import { useCurrentTimeMs } from '../../utils/useCurrentTimeMs';
import { useRequiredContext } from '../../utils/useRequiredContext';
import type { TimersService } from './timersService';
import { readTimer, type TimerName, type TimerReading } from './timerState';

const REFRESH_INTERVAL_MS = 200;

export const TimersContext = createContext<TimersService | null>(null);

export function useTimersService(): TimersService {
  return useRequiredContext(TimersContext);
}

export function useTimerReading(name: TimerName): TimerReading {
  const state = useStore(useTimersService().store);
  const nowMs = useCurrentTimeMs(state[name].startedAtMs === null ? null : REFRESH_INTERVAL_MS);
  return readTimer(state, name, nowMs);
}
