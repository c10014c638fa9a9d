import { createContext } from 'react';

import { useRequiredContext } from '../../utils/useRequiredContext';
import type { PlaylistDraftsService } from './playlistDraftsService';

export const PlaylistDraftsContext = createContext<PlaylistDraftsService | null>(null);

export function usePlaylistDraftsService(): PlaylistDraftsService {
  return useRequiredContext(PlaylistDraftsContext);
}
