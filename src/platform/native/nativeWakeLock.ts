import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { WakeLock } from '../device';

export function createNativeWakeLock(): WakeLock {
  // The library has a single flag and does not count its callers.
  const holders = new Set<symbol>();

  return {
    acquire() {
      const holder = Symbol();
      holders.add(holder);
      activateKeepAwake();
      return () => {
        holders.delete(holder);
        if (holders.size === 0) deactivateKeepAwake();
      };
    },
  };
}
