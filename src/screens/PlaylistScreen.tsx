import type { ReactElement } from 'react';

import { PlaylistLiveActions } from '../features/live';
import {
  PlaylistView,
  UnavailablePlaylistView,
  useKeyShiftScope,
  usePlaylist,
} from '../features/playlists';
import type { ScreenProps } from './routes';

export function PlaylistScreen({ navigation, route }: ScreenProps<'Playlist'>): ReactElement {
  const { playlistId } = route.params;
  const playlist = usePlaylist(playlistId);
  useKeyShiftScope();
  if (!playlist) return <UnavailablePlaylistView reason="missing" onBack={navigation.popToTop} />;

  return (
    <PlaylistView
      playlist={playlist}
      footer={
        <PlaylistLiveActions
          playlist={playlist}
          onOpenSession={() => navigation.navigate('Live')}
        />
      }
      onBack={navigation.popToTop}
      onEdit={() => navigation.navigate('PlaylistEditor', { playlistId })}
      onCopy={() => navigation.navigate('PlaylistEditor', { templateId: playlistId })}
      onOpenItem={itemId => navigation.navigate('PlaylistSong', { playlistId, itemId })}
    />
  );
}
