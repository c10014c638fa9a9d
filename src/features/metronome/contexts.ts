import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../utils/useRequiredContext';
import type { MetronomeState } from './metronomePlayer';
import type { MetronomeService } from './metronomeService';

export const MetronomeContext = createContext<MetronomeService | null>(null);

export function useMetronomeService(): MetronomeService {
  return useRequiredContext(MetronomeContext);
}

export function useMetronome<Selection>(selector: (state: MetronomeState) => Selection): Selection {
  return useStore(useMetronomeService().store, selector);
}
