import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { logUnexpectedError, translateError } from '../i18n';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. Ignored while an earlier call is pending. */
  execute: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
  /** The last failure, in the user's language. */
  errorMessage: string | null;
  clearError: () => void;
}

/** Tracks the pending and error state of an action that a control starts. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
): AsyncAction<Arguments> {
  const { t } = useTranslation();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const clearError = useCallback(() => setError(null), []);

  async function executeAction(...actionArguments: Arguments): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (actionError) {
      logUnexpectedError(actionError);
      setError(actionError);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  const errorMessage = error === null ? null : translateError(t, error);
  return { execute: executeAction, isPending, errorMessage, clearError };
}
