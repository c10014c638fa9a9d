import { useTranslation } from 'react-i18next';

import { translateError } from '../i18n';
import { usePlatform } from '../platform';
import { showToast } from './toastStore';
import { OVERLAY_DISMISSAL_MS } from './useOverlayPresence';

/** Returns a function that opens the system share sheet, and reports a failure in a toast. */
export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { shareSheet } = usePlatform();

  return text => {
    // iOS would present the share sheet on a menu that is closing, and dismiss both.
    setTimeout(() => {
      shareSheet.shareText(text).catch((error: unknown) => showToast(translateError(t, error)));
    }, OVERLAY_DISMISSAL_MS);
  };
}
