import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { LiveSession } from '../../../realtime';
import type { PlaylistEntry } from '../../playlists';

interface KnownPosition {
  itemId: string;
  songSectionId: string | null;
  /** Null until a position names one of the entries. */
  seq: number | null;
}

/** Returns the last position whose item was in `entries`, so an unknown item keeps the view. */
export function useKnownPosition(
  { currentItem: { itemId, songSectionId }, seq }: LiveSession,
  entries: PlaylistEntry[],
): KnownPosition {
  const [knownPosition, setKnownPosition] = useState<KnownPosition>({
    itemId: entries[0]?.item.id ?? itemId,
    songSectionId: null,
    seq: null,
  });
  const position = { itemId, songSectionId, seq };
  if (!entries.some(({ item }) => item.id === itemId)) return knownPosition;
  if (!shallow<KnownPosition>(position, knownPosition)) setKnownPosition(position);
  return position;
}
