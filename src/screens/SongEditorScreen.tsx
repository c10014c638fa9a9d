import { type ReactElement, useState } from 'react';

import { useActiveBand, useCanEdit } from '../features/bands';
import { MissingSongView } from '../features/chartView';
import { EditForbiddenView, SongEditor } from '../features/editor';
import { useSong } from '../features/songs';
import type { ScreenProps } from './routes';

export function SongEditorScreen({ navigation, route }: ScreenProps<'SongEditor'>): ReactElement {
  const { songId } = route.params;
  const band = useActiveBand();
  // A sync that changes or deletes the song must not disturb the edit in progress.
  const [song = null] = useState(useSong(songId));
  const canEdit = useCanEdit(song ? song.bandId : band.id);

  if (songId !== undefined && !song) return <MissingSongView onBack={navigation.popToTop} />;
  if (!canEdit) return <EditForbiddenView onBack={navigation.goBack} />;

  return (
    <SongEditor
      song={song}
      bandId={band.id}
      onClose={navigation.goBack}
      onSaved={({ id }) =>
        song ? navigation.goBack() : navigation.replace('Song', { songId: id })
      }
      onDeleted={navigation.popToTop}
    />
  );
}
