import type { Song } from '../../api';
import type { Language } from '../../i18n';

type CompareSongs = (left: Song, right: Song) => number;

/** With more changed songs than this, one full sort is faster than inserting each. */
const MAX_INSERTION_COUNT = 100;

function findInsertionIndex(sortedSongs: Song[], song: Song, compareSongs: CompareSongs): number {
  let startIndex = 0;
  let endIndex = sortedSongs.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (compareSongs(sortedSongs[middleIndex] as Song, song) < 0) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  return startIndex;
}

/**
 * Returns a function that sorts songs by title. It reuses the order of its previous call,
 * because on Hermes every comparison is a call into the operating system.
 */
export function createSongSorter(language: Language): (songs: readonly Song[]) => Song[] {
  const collator = new Intl.Collator(language, { numeric: true });
  const compareSongs: CompareSongs = (left, right) =>
    collator.compare(left.title, right.title) || (left.id < right.id ? -1 : 1);
  let sortedSongs: Song[] = [];

  return songs => {
    const previousSongs = new Set(sortedSongs);
    const addedSongs = songs.filter(song => !previousSongs.has(song));
    if (addedSongs.length > MAX_INSERTION_COUNT) {
      sortedSongs = [...songs].sort(compareSongs);
      return sortedSongs;
    }
    const currentSongs = new Set(songs);
    sortedSongs = sortedSongs.filter(song => currentSongs.has(song));
    for (const song of addedSongs) {
      sortedSongs.splice(findInsertionIndex(sortedSongs, song, compareSongs), 0, song);
    }
    return sortedSongs;
  };
}
