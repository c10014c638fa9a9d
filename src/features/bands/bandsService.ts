import { v4 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient, Band, RequestConfig, Schemas } from '../../api';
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
  joinBand(inviteCode: string): Promise<void>;
  renameBand(bandId: string, name: string): Promise<void>;
  deleteBand(bandId: string): Promise<void>;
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

  /** Sends a request that returns a band, then stores and selects that band. */
  async function saveBand(config: RequestConfig): Promise<void> {
    const band = await api.request<Band>(config);
    const otherBands = store.getState().bands?.filter(({ id }) => id !== band.id) ?? [];
    store.setState({ bands: [...otherBands, band], selectedBandId: band.id });
  }

  async function createBand(name: string): Promise<void> {
    const data: Schemas['BandCreate'] = { id: nextBandId, name };
    await saveBand({ method: 'POST', url: '/bands', data });
    nextBandId = createUuid();
  }

  return {
    store,
    refreshBands,
    selectBand: selectedBandId => store.setState({ selectedBandId }),
    createBand,
    joinBand: code => saveBand({ method: 'POST', url: '/bands/join', data: { code } }),
    renameBand: (bandId, name) =>
      saveBand({ method: 'PATCH', url: `/bands/${bandId}`, data: { name } }),
    deleteBand: bandId =>
      api.request({ method: 'DELETE', url: `/bands/${bandId}` }).finally(refreshBands),
  };
}
