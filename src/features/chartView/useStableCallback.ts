import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler with a constant identity that calls the latest `callback`. */
export function useStableCallback<Value>(callback: (value: Value) => void): (value: Value) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback(value => callbackRef.current(value), []);
}
