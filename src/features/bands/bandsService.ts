import { v4 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient, Band, Schemas } from '../../api';
import type { UserStorage } from '../../storage';

export interface BandsState {
  /** Null until the first sync on this device. */
  bands: Band[] | null;
  selectedBandId: string | null;
}

export interface BandsService {
  store: StoreApi<BandsState>;
  refreshBands(): Promise<void>;
  selectBand(bandId: string): void;
  createBand(name: string): Promise<void>;
}

/** Returns the selected band, or the user's only band. Otherwise the user has to pick one. */
export function getActiveBand({ bands, selectedBandId }: BandsState): Band | undefined {
  return bands?.length === 1 ? bands[0] : bands?.find(band => band.id === selectedBandId);
}

export async function createBandsService(
  api: ApiClient,
  storage: UserStorage,
): Promise<BandsService> {
  const store = await storage.loadPersistedStore<BandsState>('bands', {
    bands: null,
    selectedBandId: null,
  });
  // Kept until a creation succeeds, so that retrying after a lost response makes no second band.
  let nextBandId = createUuid();

  async function refreshBands(): Promise<void> {
    const bandsBeforeRequest = store.getState().bands;
    const { items } = await api.request<{ items: Band[] }>({ url: '/bands' });
    if (store.getState().bands !== bandsBeforeRequest) {
      // The list changed on this device meanwhile, so the response may be stale.
      return refreshBands();
    }
    store.setState(state => ({ bands: items, selectedBandId: getActiveBand(state)?.id ?? null }));
  }

  function addBand(newBand: Band): void {
    const otherBands = store.getState().bands?.filter(band => band.id !== newBand.id) ?? [];
    store.setState({ bands: [...otherBands, newBand], selectedBandId: newBand.id });
  }

  async function createBand(name: string): Promise<void> {
    const data: Schemas['BandCreate'] = { id: nextBandId, name };
    addBand(await api.request<Band>({ method: 'POST', url: '/bands', data }));
    nextBandId = createUuid();
  }

  return {
    store,
    refreshBands,
    selectBand: selectedBandId => store.setState({ selectedBandId }),
    createBand,
  };
}
