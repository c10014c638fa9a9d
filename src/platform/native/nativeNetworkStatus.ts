import NetInfo, { type NetInfoStateType } from '@react-native-community/netinfo';

import type { NetworkStatus } from '../device';

export function createNativeNetworkStatus(): NetworkStatus {
  // On iOS NetInfo would poll a Google URL for isInternetReachable, which the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasConnected = true;
      let previousType: NetInfoStateType | undefined;

      // NetInfo also calls back on subscription and for details such as the signal strength.
      return NetInfo.addEventListener(state => {
        const isConnected = state.isConnected ?? true;
        const hasTypeChanged = previousType !== undefined && previousType !== state.type;
        const hasChanged = isConnected !== wasConnected || hasTypeChanged;
        wasConnected = isConnected;
        previousType = state.type;
        if (hasChanged) listener(isConnected);
      });
    },
  };
}
