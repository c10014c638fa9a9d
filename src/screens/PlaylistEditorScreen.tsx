import { type ReactElement, useState } from 'react';

import { useActiveBand, useCanEdit } from '../features/bands';
import { PlaylistEditor } from '../features/playlistEditor';
import { UnavailablePlaylistView, usePlaylist } from '../features/playlists';
import type { ScreenProps } from './routes';

export function PlaylistEditorScreen({
  navigation,
  route,
}: ScreenProps<'PlaylistEditor'>): ReactElement {
  const { playlistId, templateId } = route.params;
  const band = useActiveBand();
  const canEdit = useCanEdit(band.id);
  // A sync that changes or deletes the playlist must not disturb the edit in progress.
  const [playlist] = useState(usePlaylist(playlistId));
  const template = usePlaylist(templateId);
  const isMissing = playlistId !== undefined && !playlist;

  if (isMissing || !canEdit) {
    return (
      <UnavailablePlaylistView
        reason={isMissing ? 'missing' : 'forbidden'}
        onBack={navigation.popToTop}
      />
    );
  }

  return (
    <PlaylistEditor
      bandId={band.id}
      playlist={playlist}
      template={template}
      onClose={navigation.goBack}
      onSaved={({ id }) =>
        playlist ? navigation.goBack() : navigation.replace('Playlist', { playlistId: id })
      }
      onDeleted={navigation.popToTop}
    />
  );
}
