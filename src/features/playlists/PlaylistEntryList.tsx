import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Playlist, PlaylistSection } from '../../api';
import { AppText, ListRow, SectionLabel } from '../../components';
import type { PlaylistEntry } from './playlistEntries';
import { PlaylistEntryRow } from './PlaylistEntryRow';

interface PlaylistEntryListProps {
  playlist: Playlist;
  entries: PlaylistEntry[];
  /** The entry to mark as the current song. */
  currentIndex?: number;
  header?: ReactElement;
  onOpenItem: (itemId: string) => void;
}

export function PlaylistEntryList({
  playlist,
  entries,
  currentIndex,
  header,
  onOpenItem,
}: PlaylistEntryListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<PlaylistSection | PlaylistEntry>>(null);
  const rows = playlist.sections.flatMap(section => [
    section,
    ...entries.filter(entry => entry.section === section),
  ]);

  function scrollToCurrentEntry(): void {
    const index = rows.findIndex(row => 'item' in row && row.index === currentIndex);
    if (index >= 0)
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  function renderRow(row: PlaylistSection | PlaylistEntry): ReactElement {
    if ('item' in row)
      return (
        <PlaylistEntryRow
          entry={row}
          isCurrent={row.index === currentIndex}
          onPress={() => onOpenItem(row.item.id)}
        />
      );
    return (
      <>
        <SectionLabel>{row.name}</SectionLabel>
        {row.items.length === 0 && (
          <ListRow title={<AppText color="textTertiary">{t('playlists.noSongs')}</AppText>} />
        )}
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => ('item' in row ? row.item.id : row.id)}
      getItemType={row => ('item' in row ? 'entry' : 'section')}
      renderItem={({ item }) => renderRow(item)}
      onLoad={scrollToCurrentEntry}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
