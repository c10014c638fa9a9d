import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveSession } from '../../../realtime';
import { countRemainingMinutes, WARNING_MINUTES } from './plannedEnd';

const CLOCK_INTERVAL_MS = 1000;

/** Returns the warning's text, or null. It reads the device's clock, so it needs no connection. */
export function useEndWarning(session: LiveSession | undefined): string | null {
  const { t } = useTranslation();
  const plannedEnd = session?.state === 'live' ? session.plannedEnd : null;
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const timer = plannedEnd === null ? undefined : setInterval(listener, CLOCK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [plannedEnd],
  );
  const minutes = useSyncExternalStore(subscribeToClock, () =>
    plannedEnd === null ? Infinity : countRemainingMinutes(plannedEnd, Date.now()),
  );

  if (minutes > WARNING_MINUTES) return null;
  if (minutes > 0) return t('live.warning', { minutes });
  return minutes < 0 ? t('live.overrun', { minutes: -minutes }) : t('live.endTime.passed');
}
