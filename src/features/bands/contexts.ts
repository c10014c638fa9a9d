import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Band } from '../../api';
import { useRequiredContext } from '../../utils/useRequiredContext';
import type { BandsService } from './bandsService';

export const BandsContext = createContext<BandsService | null>(null);
export const ActiveBandContext = createContext<Band | null>(null);

export function useBandsService(): BandsService {
  return useRequiredContext(BandsContext);
}

/** Returns null until the first sync on this device. */
export function useBands(): Band[] | null {
  return useStore(useBandsService().store, state => state.bands);
}

export function useActiveBand(): Band {
  return useRequiredContext(ActiveBandContext);
}

/** Returns whether the user is a leader or an admin of the band. */
export function useCanEdit(bandId: string | null): boolean {
  return useStore(useBandsService().store, ({ bands }) =>
    (bands ?? []).some(band => band.id === bandId && band.role !== 'member'),
  );
}
