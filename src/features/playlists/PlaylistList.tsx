import { FlashList } from '@shopify/flash-list';
import ListMusic from 'lucide-react-native/icons/list-music';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Playlist } from '../../api';
import { EmptyState, SectionLabel } from '../../components';
import { useCanEdit } from '../bands';
import { SyncPlaceholder, useSyncRefreshControl } from '../syncStatus';
import { useHasLoadedPlaylists } from './contexts';
import { GROUP_NAMES, type GroupName, type PlaylistGroups } from './groupPlaylists';
import { PlaylistRow } from './PlaylistRow';

interface PlaylistListProps {
  bandId: string;
  groups: PlaylistGroups;
  today: string;
  onOpenPlaylist: (playlistId: string) => void;
}

function listRows(groups: PlaylistGroups): (GroupName | Playlist)[] {
  return GROUP_NAMES.flatMap(name => (groups[name].length > 0 ? [name, ...groups[name]] : []));
}

export function PlaylistList({
  bandId,
  groups,
  today,
  onOpenPlaylist,
}: PlaylistListProps): ReactElement {
  const { t } = useTranslation();
  const hasLoaded = useHasLoadedPlaylists(bandId);
  const canEdit = useCanEdit(bandId);
  const refreshControl = useSyncRefreshControl();
  const rows = useMemo(() => listRows(groups), [groups]);

  if (rows.length === 0 && !hasLoaded) {
    return <SyncPlaceholder failureTitle={t('playlists.loadFailed')} />;
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={ListMusic}
        title={t('playlists.empty.title')}
        message={t(canEdit ? 'playlists.empty.editorMessage' : 'playlists.empty.memberMessage')}
        refreshControl={refreshControl}
      />
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <SectionLabel>{t(`playlists.groups.${row}`)}</SectionLabel>
        ) : (
          <PlaylistRow playlist={row} today={today} onPress={() => onOpenPlaylist(row.id)} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
    />
  );
}
