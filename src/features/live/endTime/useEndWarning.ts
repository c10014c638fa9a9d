import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveSession } from '../../../realtime';
import { countRemainingMinutes, WARNING_MINUTES } from './plannedEnd';

const CLOCK_INTERVAL_MS = 1000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the warning's text, or null. It reads the device's clock, so it needs no connection. */
export function useEndWarning({ plannedEnd, state }: LiveSession): string | null {
  const { t } = useTranslation();
  const minutes = useSyncExternalStore(subscribeToClock, () =>
    plannedEnd === null ? Infinity : countRemainingMinutes(plannedEnd, Date.now()),
  );
  if (state !== 'live' || minutes > WARNING_MINUTES) return null;
  return minutes > 0 ? t('live.warning', { minutes }) : t('live.endTime.passed');
}
