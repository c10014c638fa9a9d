import { createStore } from 'zustand/vanilla';

import type { NetworkStatus } from '../../src/platform';

export interface FakeNetworkStatus extends NetworkStatus {
  isConnected(): boolean;
  /** Notifies the listeners if the value changes. The initial value is true. */
  setConnected(isConnected: boolean): void;
}

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const store = createStore<boolean>(() => true);

  return {
    subscribe: listener => store.subscribe(isConnected => listener(isConnected)),
    isConnected: store.getState,
    setConnected: isConnected => store.setState(isConnected),
  };
}
