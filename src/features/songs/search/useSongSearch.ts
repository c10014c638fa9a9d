import { useEffect, useMemo, useState } from 'react';

import type { Song } from '../../../api';
import { indexSongs } from './searchIndex';
import { searchSongs } from './searchSongs';

interface SongSearch {
  results: readonly Song[];
  /** While true, the results of a query may be incomplete. */
  isIndexing: boolean;
}

/** About one frame of work on a phone. */
const BATCH_SIZE = 40;

/** Indexes `songs` in batches that yield to the UI, and searches them. */
export function useSongSearch(songs: readonly Song[], query: string): SongSearch {
  const firstBatchEndIndex = useMemo(() => indexSongs(songs, { maxCount: BATCH_SIZE }), [songs]);
  const [indexedSongs, setIndexedSongs] = useState<readonly Song[]>();
  const isIndexing = firstBatchEndIndex < songs.length && indexedSongs !== songs;

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function indexBatch(startIndex: number): void {
      const endIndex = indexSongs(songs, { startIndex, maxCount: BATCH_SIZE });
      if (endIndex < songs.length) {
        timer = setTimeout(() => indexBatch(endIndex), 0);
      } else {
        setIndexedSongs(songs);
      }
    }

    if (firstBatchEndIndex < songs.length) {
      indexBatch(firstBatchEndIndex);
    }
    return () => clearTimeout(timer);
  }, [firstBatchEndIndex, songs]);

  return useMemo(
    () => ({ results: searchSongs(songs, query), isIndexing }),
    [isIndexing, query, songs],
  );
}
