import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';

import type { Song } from '../../api';
import { EmptyState, SectionLabel, Skeleton } from '../../components';
import { useSongSearch } from './search/useSongSearch';

interface SongSearchResultsProps {
  songs: readonly Song[];
  query: string;
  renderSong: (song: Song, query: string) => ReactElement;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** A virtualized list of the `songs` that match `query`, or of all of them if it is empty. */
export function SongSearchResults({
  songs,
  query,
  renderSong,
  refreshControl,
}: SongSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const deferredQuery = useDeferredValue(query.trim());
  const { results, isIndexing } = useSongSearch(songs, deferredQuery);

  if (results.length === 0 && isIndexing) {
    return <Skeleton />;
  }
  if (results.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title={t('songs.noResultsTitle')}
        message={t('songs.noResultsMessage', { query: deferredQuery })}
      />
    );
  }
  return (
    <FlashList
      // A new list per query starts at the top and gets no late layout event of a removed row.
      key={deferredQuery}
      data={results}
      keyExtractor={song => song.id}
      renderItem={({ item }) => renderSong(item, deferredQuery)}
      ListHeaderComponent={
        deferredQuery === '' ? null : (
          <SectionLabel>{t('songs.songCount', { count: results.length })}</SectionLabel>
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    />
  );
}
