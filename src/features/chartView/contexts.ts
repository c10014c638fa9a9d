import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../utils/useRequiredContext';
import {
  type ChartPreferences,
  type ChartPreferencesService,
  getSongPreferences,
  type SongPreferences,
} from './chartPreferencesService';

export const ChartPreferencesContext = createContext<ChartPreferencesService | null>(null);

export function useChartPreferencesService(): ChartPreferencesService {
  return useRequiredContext(ChartPreferencesContext);
}

export function useChartPreferences<Value>(selectValue: (state: ChartPreferences) => Value): Value {
  return useStore(useChartPreferencesService().store, selectValue);
}

export function useSongPreferences(songId: string): SongPreferences {
  return useChartPreferences(state => getSongPreferences(state, songId));
}
