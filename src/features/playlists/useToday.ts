import { useEffect, useState } from 'react';

import { getCalendarDate } from '../../i18n';
import { usePlatform } from '../../platform';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the device's calendar date, and follows midnight and a change of time zone. */
export function useToday(): string {
  const { appLifecycle } = usePlatform();
  const [today, setToday] = useState(() => getCalendarDate(new Date()));

  useEffect(() => {
    const refreshToday = (): void => setToday(getCalendarDate(new Date()));
    const timer = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    const unsubscribe = appLifecycle.subscribe(refreshToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle]);

  return today;
}
