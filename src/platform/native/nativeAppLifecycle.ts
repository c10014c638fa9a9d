import { AppState } from 'react-native';

import type { AppLifecycle } from '../device';

export function createNativeAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      let wasForeground = AppState.currentState === 'active';

      const subscription = AppState.addEventListener('change', status => {
        // "inactive" counts as background, because iOS can end the app from the app switcher.
        const isForeground = status === 'active';
        if (isForeground === wasForeground) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
  };
}
