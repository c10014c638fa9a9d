import { useTranslation } from 'react-i18next';

import { logUnexpectedError, translateError } from '../i18n';
import { showToast } from './toastStore';

/** Returns a rejection handler for an action that has no form to show its error in. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return error => {
    logUnexpectedError(error);
    showToast(translateError(t, error));
  };
}
