import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MidiInput, MidiMessage } from '../../../platform/midi';

/** `lost` follows `connected`, and lasts until a retry succeeds. */
export type ConnectionState = 'disconnected' | 'connected' | 'lost';

export interface PedalConnection {
  store: StoreApi<ConnectionState>;
  /** Makes one attempt, whose result is in `store`. After a success it reconnects until `close`. */
  open(deviceId: string): Promise<void>;
  /** Retries until it is connected. Does nothing if it is already connected or retrying. */
  keepOpen(deviceId: string): void;
  close(): void;
}

export const RECONNECT_DELAY_MS = 1_000;

export function createPedalConnection(
  midiInput: MidiInput,
  onMessage: (message: MidiMessage) => void,
): PedalConnection {
  const store = createStore<ConnectionState>(() => 'disconnected');
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  // The result of an attempt is ignored once `close` or a newer attempt has replaced it.
  let currentAttempt: Promise<void> | null = null;

  async function connectDevice(deviceId: string, onFailure: () => void): Promise<void> {
    clearTimeout(retryTimer);
    const attempt = midiInput.connect(deviceId, {
      onMessage,
      onDisconnect() {
        store.setState('lost');
        scheduleRetry(deviceId);
      },
    });
    currentAttempt = attempt;
    try {
      await attempt;
      if (currentAttempt === attempt) store.setState('connected');
    } catch {
      if (currentAttempt === attempt) onFailure();
    }
  }

  function connectWithRetry(deviceId: string): void {
    void connectDevice(deviceId, () => scheduleRetry(deviceId));
  }

  function scheduleRetry(deviceId: string): void {
    retryTimer = setTimeout(() => connectWithRetry(deviceId), RECONNECT_DELAY_MS);
  }

  function closeConnection(): void {
    currentAttempt = null;
    clearTimeout(retryTimer);
    midiInput.disconnect();
    store.setState('disconnected');
  }

  return {
    store,
    open: deviceId => connectDevice(deviceId, closeConnection),
    keepOpen(deviceId) {
      if (!currentAttempt) connectWithRetry(deviceId);
    },
    close: closeConnection,
  };
}
