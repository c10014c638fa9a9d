import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../utils/useRequiredContext';
import { useUser } from '../auth';
import { useCanEdit } from '../bands';
import type { LiveService } from './service/liveService';
import { isLedBy, type LiveState } from './service/liveState';

export const LiveContext = createContext<LiveService | null>(null);

export function useLiveService(): LiveService {
  return useRequiredContext(LiveContext);
}

export function useLiveState<Value>(selectValue: (state: LiveState) => Value): Value {
  return useStore(useLiveService().store, selectValue);
}

/** Returns whether the user leads the joined session and it has not ended. */
export function useIsLeading(): boolean {
  const id = useUser(user => user.id);
  const canEdit = useCanEdit(useLiveState(({ joined }) => joined?.session.bandId ?? null));
  return useLiveState(({ joined }) => joined !== null && isLedBy(joined, { id, canEdit }));
}
