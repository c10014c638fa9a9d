import { type ReactElement, type ReactNode, useMemo } from 'react';
import type { AccessibilityProps } from 'react-native';

import type { Song } from '../../api';
import { ListRow } from '../../components';
import { DownloadIndicator } from '../downloads';
import { HighlightedMatch } from './HighlightedMatch';
import { KeyLabel } from './KeyLabel';
import { findSearchMatch } from './search/searchMatch';
import { SongIcon } from './SongIcon';

interface SongRowProps extends AccessibilityProps {
  song: Song;
  /** Defaults to the author. */
  subtitle?: string;
  /** The search query to highlight. */
  query?: string;
  /** Shown after the key. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function SongRow({
  song,
  subtitle = song.author,
  query = '',
  trailing,
  ...pressableProps
}: SongRowProps): ReactElement {
  const match = useMemo(() => findSearchMatch(song, query), [query, song]);
  const highlight = match && <HighlightedMatch match={match} />;
  const isTitleMatch = match?.field === 'title';
  return (
    <ListRow
      leading={<SongIcon song={song} />}
      title={isTitleMatch ? highlight : song.title}
      subtitle={highlight && !isTitleMatch ? highlight : subtitle}
      trailing={
        <>
          <DownloadIndicator entityId={song.id} />
          <KeyLabel songKey={song.key} />
          {trailing}
        </>
      }
      {...pressableProps}
    />
  );
}
