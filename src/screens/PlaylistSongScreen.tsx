import { type ReactElement, useState } from 'react';

import { ScreenHeader } from '../components';
import {
  PagerControlBar,
  PlaylistPager,
  UnavailablePlaylistView,
  usePlaylist,
} from '../features/playlists';
import type { ScreenProps } from './routes';

export function PlaylistSongScreen({
  navigation,
  route,
}: ScreenProps<'PlaylistSong'>): ReactElement {
  const playlist = usePlaylist(route.params.playlistId);
  const [itemId, setItemId] = useState(route.params.itemId);
  if (!playlist) return <UnavailablePlaylistView reason="missing" onBack={navigation.popToTop} />;

  return (
    <PlaylistPager
      playlist={playlist}
      itemId={itemId}
      onItemChange={setItemId}
      renderHeader={() => <ScreenHeader label={playlist.name} onBack={navigation.goBack} />}
      renderControlBar={state => <PagerControlBar {...state} />}
    />
  );
}
