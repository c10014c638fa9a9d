import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../../src/platform';

export interface FakeAppLifecycle extends AppLifecycle {
  /** Notifies the listeners if the value changes. The initial value is true. */
  setForeground(isForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const store = createStore<boolean>(() => true);

  return {
    subscribe: listener => store.subscribe(isForeground => listener(isForeground)),
    setForeground: isForeground => store.setState(isForeground),
  };
}
