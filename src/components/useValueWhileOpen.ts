import { useEffect, useRef } from 'react';

/** Keeps the last `value` of an open overlay, so that its content does not change as it closes. */
export function useValueWhileOpen<Value>(isOpen: boolean, value: Value): Value {
  const lastValueRef = useRef(value);
  useEffect(() => {
    if (isOpen) {
      lastValueRef.current = value;
    }
  });
  return isOpen ? value : lastValueRef.current;
}
