import type { ReactElement } from 'react';

import { MissingSongView, SongView } from '../features/chartView';
import { useSong } from '../features/songs';
import type { ScreenProps } from './routes';

export function SongScreen({ navigation, route }: ScreenProps<'Song'>): ReactElement {
  const { songId } = route.params;
  const song = useSong(songId);
  if (!song) return <MissingSongView onBack={navigation.goBack} />;

  return (
    <SongView
      key={songId}
      song={song}
      onBack={navigation.goBack}
      onEdit={() => navigation.navigate('SongEditor', { songId })}
    />
  );
}
