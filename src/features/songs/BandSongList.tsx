import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components';
import { useCanEdit } from '../bands';
import { SyncPlaceholder, useSyncRefreshControl } from '../syncStatus';
import { useBandSongs, useHasLoadedSongs } from './contexts';
import { SongRow } from './SongRow';
import { SongSearchResults } from './SongSearchResults';

interface BandSongListProps {
  /** Null lists the shared database. */
  bandId: string | null;
  query: string;
  onOpenSong: (songId: string) => void;
  onCreateSong: () => void;
}

export function BandSongList({
  bandId,
  query,
  onOpenSong,
  onCreateSong,
}: BandSongListProps): ReactElement {
  const { t } = useTranslation();
  const songs = useBandSongs(bandId);
  const hasLoaded = useHasLoadedSongs(bandId);
  const canEdit = useCanEdit(bandId);
  const refreshControl = useSyncRefreshControl();

  if (songs.length === 0 && !hasLoaded) {
    return <SyncPlaceholder failureTitle={t('songs.loadFailed')} />;
  }
  if (songs.length === 0) {
    const bandMessage = t(canEdit ? 'songs.emptyEditorMessage' : 'songs.emptyMemberMessage');
    return (
      <EmptyState
        icon={Music}
        title={t(bandId ? 'songs.emptyTitle' : 'songs.sharedEmptyTitle')}
        message={bandId ? bandMessage : t('songs.sharedEmptyMessage')}
        refreshControl={refreshControl}
      >
        {canEdit && (
          <Button variant="outlined" label={t('songs.addFirstSong')} onPress={onCreateSong} />
        )}
      </EmptyState>
    );
  }
  return (
    <SongSearchResults
      songs={songs}
      query={query}
      renderSong={(song, resultQuery) => (
        <SongRow song={song} query={resultQuery} onPress={() => onOpenSong(song.id)} />
      )}
      refreshControl={refreshControl}
    />
  );
}
