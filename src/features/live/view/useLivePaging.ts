import { useCallback, useMemo, useState } from 'react';

import type { Playlist } from '../../../api';
import type { SectionFocus } from '../../chartView';
import { usePlaylistEntries } from '../../playlists';
import { useIsLeading, useLiveService } from '../contexts';
import type { JoinedSession } from '../service/liveState';
import { createPosition, findAdjacentPosition, listSongSections } from '../service/positions';
import { useKnownPosition } from './useKnownPosition';

export interface LivePaging {
  itemId: string;
  focus: SectionFocus & { itemId: string };
  sectionName: string | undefined;
  isPaused: boolean;
  selectItem: (itemId: string) => void;
  selectSection: (sectionId: string) => void;
  selectAdjacentSection: (direction: 1 | -1) => void;
  resumeFollowing: () => void;
}

/** Decides what the pager shows. The leader's paging is published; a follower's pauses following. */
export function useLivePaging({ session, content }: JoinedSession, playlist: Playlist): LivePaging {
  const { setPosition } = useLiveService();
  const isLeading = useIsLeading();
  const entries = usePlaylistEntries(playlist, content?.songs);
  const { itemId, songSectionId, seq } = useKnownPosition(session, entries);
  // A pause belongs to one seq, so the leader's next position ends it.
  const [pause, setPause] = useState<{ seq: number | null; itemId: string } | null>(null);
  const isPaused = !isLeading && pause?.seq === seq;
  const isLive = session.state === 'live';
  const entry = entries.find(({ item }) => item.id === itemId);
  const sections = useMemo(() => listSongSections(entry?.song), [entry?.song]);

  function selectItem(selectedId: string): void {
    if (!isLeading) return setPause({ seq, itemId: selectedId });
    const selectedEntry = entries.find(({ item }) => item.id === selectedId);
    if (selectedEntry && selectedEntry !== entry)
      setPosition(createPosition(playlist, selectedEntry));
  }

  const selectSection = useCallback(
    (sectionId: string) => {
      if (entry) setPosition({ ...createPosition(playlist, entry), songSectionId: sectionId });
    },
    [entry, playlist, setPosition],
  );

  function selectAdjacentSection(direction: 1 | -1): void {
    const position = findAdjacentPosition(playlist, entries, { itemId, songSectionId }, direction);
    if (position) setPosition(position);
  }

  return {
    itemId: isPaused ? pause.itemId : itemId,
    focus: {
      itemId,
      sectionId: isLive ? songSectionId : null,
      scrollKey: isLive && !isPaused ? seq : null,
      onSectionPress: isLeading ? selectSection : undefined,
      onManualScroll: isLeading || isPaused ? undefined : () => selectItem(itemId),
    },
    sectionName: sections.find(section => section.id === songSectionId)?.name,
    isPaused,
    selectItem,
    selectSection,
    selectAdjacentSection,
    resumeFollowing: () => setPause(null),
  };
}
