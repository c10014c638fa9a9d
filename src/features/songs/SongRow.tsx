import { type ReactElement, useMemo } from 'react';

import type { Song } from '../../api';
import { ListRow } from '../../components';
import { HighlightedMatch } from './HighlightedMatch';
import { KeyLabel } from './KeyLabel';
import { findSearchMatch } from './search/searchMatch';
import { SongIcon } from './SongIcon';

interface SongRowProps {
  song: Song;
  /** The search query to highlight. */
  query?: string;
  onPress: () => void;
}

export function SongRow({ song, query = '', onPress }: SongRowProps): ReactElement {
  const match = useMemo(() => findSearchMatch(song, query), [query, song]);
  const highlight = match && <HighlightedMatch match={match} />;
  const isTitleMatch = match?.field === 'title';
  return (
    <ListRow
      leading={<SongIcon song={song} />}
      title={isTitleMatch ? highlight : song.title}
      subtitle={highlight && !isTitleMatch ? highlight : song.author}
      trailing={<KeyLabel songKey={song.key} />}
      onPress={onPress}
    />
  );
}
