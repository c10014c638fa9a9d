import { usePlatform } from '../platform';
import { useErrorToast } from './useErrorToast';
import { OVERLAY_DISMISSAL_MS } from './useOverlayPresence';

/** Returns a function that opens the system share sheet, and reports a failure in a toast. */
export function useShareText(): (text: string) => void {
  const showError = useErrorToast();
  const { shareSheet } = usePlatform();

  return text => {
    // iOS would present the share sheet on a menu that is closing, and dismiss both.
    setTimeout(() => {
      shareSheet.shareText(text).catch(showError);
    }, OVERLAY_DISMISSAL_MS);
  };
}
