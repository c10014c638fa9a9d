import { AppState } from 'react-native';

import type { AppLifecycle } from '../device';

export function createNativeAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      let wasForeground = AppState.currentState !== 'background';

      const subscription = AppState.addEventListener('change', status => {
        // iOS reports "inactive" under Control Center, which must not stop the metronome.
        const isForeground = status !== 'background';
        if (isForeground === wasForeground) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
  };
}
