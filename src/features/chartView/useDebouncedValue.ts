import { startTransition, useEffect, useState } from 'react';

/** Follows `value` in an interruptible render, once it has been unchanged for `delayMs`. */
export function useDebouncedValue<Value extends object>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value === debouncedValue) return undefined;
    const timer = setTimeout(() => startTransition(() => setDebouncedValue(value)), delayMs);
    return () => clearTimeout(timer);
  }, [debouncedValue, delayMs, value]);

  return debouncedValue;
}
