import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Platform } from '../../platform';
import {
  invalidateLevels,
  type Mixer,
  type MixerConnection,
  type MixState,
} from '../../platform/mixer';
import type { UserStorage } from '../../storage';

interface MixerSelection {
  mixer: Mixer | null;
  busNumber: number | null;
}

export interface MixerSearch {
  /** The address that the user entered, or null for the whole network. */
  host: string | null;
  /** Null until the first attempt has ended. */
  mixers: Mixer[] | null;
}

interface MixerState {
  isAccessDenied: boolean;
  /** Null while the selected mixer is shown. */
  search: MixerSearch | null;
  mix: MixState | null;
}

export interface MixerService {
  selection: StoreApi<MixerSelection>;
  store: StoreApi<MixerState>;
  /** Packets are sent only between `start` and `stop`, and only in the foreground. */
  start(): void;
  stop(): void;
  retry(): void;
  searchMixers(host: string | null): void;
  selectMixer(mixer: Mixer): void;
  selectBus(busNumber: number): void;
  setSend: MixerConnection['setSend'];
}

const INITIAL_STATE: MixerState = { isAccessDenied: false, search: null, mix: null };

/** Ignores the address: DHCP changes it, and mixers in different venues often share one. */
function isSameMixer(left: Mixer | null, right: Mixer): boolean {
  return left?.name === right.name && left.model === right.model;
}

export async function createMixerService(
  { appLifecycle, localNetwork, mixerClient, networkStatus }: Platform,
  storage: UserStorage,
): Promise<MixerService> {
  const selection = await storage.loadPersistedStore<MixerSelection>('mixer', {
    mixer: null,
    busNumber: null,
  });
  const store = createStore(() => INITIAL_STATE);
  let controller = new AbortController();
  let connection: MixerConnection | null = null;
  let subscriptions: (() => void)[] = [];
  let isActive = false;

  function handleMixState(mix: MixState): void {
    if (isSameMixer(selection.getState().mixer, mix.mixer)) store.setState({ mix });
    else selectMixer(mix.mixer);
  }

  async function runSearch(host: string | null, signal: AbortSignal): Promise<void> {
    store.setState({ search: { host, mixers: null } });
    if (host !== null) return probeUntilReply(host, signal);
    const mixers = await mixerClient.discover(signal);
    if (!signal.aborted) store.setState({ search: { host, mixers } });
  }

  async function probeUntilReply(host: string, signal: AbortSignal): Promise<void> {
    const mixer = await mixerClient.probeHost(host, signal);
    if (signal.aborted) return;
    if (mixer) return selectMixer(mixer);
    store.setState({ search: { host, mixers: [] } });
    return probeUntilReply(host, signal);
  }

  async function searchOrConnect(signal: AbortSignal): Promise<void> {
    // The iOS prompt has to be answered before the timeout starts.
    const isAccessGranted = await localNetwork.requestAccess();
    if (signal.aborted) return;
    store.setState({ isAccessDenied: !isAccessGranted });
    if (!isAccessGranted) return;

    const { mixer, busNumber } = selection.getState();
    const { search } = store.getState();
    if (search || !mixer) return runSearch(search?.host ?? null, signal);
    connection = mixerClient.connect(mixer, busNumber, handleMixState);
  }

  function restartTraffic(changes: Partial<MixerState> = {}): void {
    controller.abort();
    controller = new AbortController();
    connection?.close();
    connection = null;
    store.setState(({ mix }) => ({ mix: mix && invalidateLevels(mix, 'connecting'), ...changes }));
    if (isActive) void searchOrConnect(controller.signal);
  }

  function setActive(value: boolean): void {
    isActive = value;
    restartTraffic();
  }

  function selectMixer(mixer: Mixer): void {
    // On another mixer the remembered bus is someone else's.
    const { mixer: previousMixer, busNumber } = selection.getState();
    selection.setState({ mixer, busNumber: isSameMixer(previousMixer, mixer) ? busNumber : null });
    restartTraffic(INITIAL_STATE);
  }

  return {
    selection,
    store,
    start() {
      subscriptions = [
        appLifecycle.subscribe(setActive),
        networkStatus.subscribe(() => restartTraffic()),
      ];
      store.setState(INITIAL_STATE);
      setActive(true);
    },
    stop() {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      setActive(false);
    },
    retry: () => restartTraffic(),
    searchMixers: host => restartTraffic({ search: { host, mixers: null } }),
    selectMixer,
    selectBus(busNumber) {
      selection.setState({ busNumber });
      restartTraffic();
    },
    setSend: (channelNumber, level) => connection?.setSend(channelNumber, level),
  };
}
