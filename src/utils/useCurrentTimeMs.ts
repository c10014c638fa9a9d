import { useEffect, useState } from 'react';

/** Returns epoch milliseconds, updated every `intervalMs`. A null `intervalMs` stops the updates. */
export function useCurrentTimeMs(intervalMs: number | null): number {
  const [timeMs, setTimeMs] = useState(Date.now);

  useEffect(() => {
    if (intervalMs === null) {
      return undefined;
    }
    const timer = setInterval(() => setTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return timeMs;
}
