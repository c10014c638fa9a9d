import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MidiDevice, MidiInput } from '../../../platform/midi';

export interface ScanState {
  phase: 'idle' | 'scanning' | 'finished';
  devices: MidiDevice[];
}

export interface PedalScanner {
  store: StoreApi<ScanState>;
  start(): Promise<void>;
  /** Ends the scan and keeps its devices. */
  finish(): void;
  reset(): void;
}

export const SCAN_DURATION_MS = 10_000;

export function createPedalScanner(midiInput: MidiInput): PedalScanner {
  const store = createStore<ScanState>(() => ({ phase: 'idle', devices: [] }));
  let finishTimer: ReturnType<typeof setTimeout> | undefined;

  function finishScan(): void {
    clearTimeout(finishTimer);
    midiInput.stopScan();
    store.setState({ phase: 'finished' });
  }

  function resetScan(): void {
    finishScan();
    store.setState(store.getInitialState());
  }

  async function startScan(): Promise<void> {
    const devicesById = new Map<string, MidiDevice>();
    clearTimeout(finishTimer);
    finishTimer = setTimeout(finishScan, SCAN_DURATION_MS);
    store.setState({ phase: 'scanning', devices: [] });
    try {
      await midiInput.startScan(device => {
        // The name may arrive only with a later advertisement.
        if (devicesById.get(device.id)?.name) return;
        devicesById.set(device.id, device);
        store.setState({ devices: [...devicesById.values()] });
      });
    } catch (error) {
      resetScan();
      throw error;
    }
  }

  return { store, start: startScan, finish: finishScan, reset: resetScan };
}
