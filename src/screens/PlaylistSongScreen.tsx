import { type ReactElement, useState } from 'react';

import { ScreenHeader } from '../components';
import { LiveBanner } from '../features/live';
import { MixerButton } from '../features/mixer';
import { NoteSheetsProvider } from '../features/notes';
import {
  ItemNotesButton,
  PagerControlBar,
  type PagerState,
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

  const renderHeader = ({ entries, index }: PagerState): ReactElement => {
    const entry = entries[index];
    return (
      <ScreenHeader label={playlist.name} onBack={navigation.goBack}>
        <MixerButton />
        {entry?.song && <ItemNotesButton item={entry.item} song={entry.song} />}
      </ScreenHeader>
    );
  };

  const renderControlBar = (state: PagerState): ReactElement => (
    <>
      <LiveBanner isSingleLine onOpenSession={() => navigation.replace('Live')} />
      <PagerControlBar {...state} />
    </>
  );

  return (
    <NoteSheetsProvider>
      <PlaylistPager
        playlist={playlist}
        itemId={itemId}
        onItemChange={setItemId}
        renderHeader={renderHeader}
        renderControlBar={renderControlBar}
      />
    </NoteSheetsProvider>
  );
}
