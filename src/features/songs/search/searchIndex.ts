import type { Song } from '../../../api';
import { getLyricLines } from '../../../chart';
import { normalizeSearchText } from './searchText';

export type SearchableSong = Pick<Song, 'title' | 'author' | 'body'>;

export interface IndexEntry {
  title: string;
  author: string;
  lyrics: string;
}

// Songs are immutable, so an edited song is a new key and its old entry is garbage-collected.
const entriesBySong = new WeakMap<SearchableSong, IndexEntry>();

export function getLyricsText(song: SearchableSong): string {
  return getLyricLines(song.body).join(' ');
}

export function getIndexEntry(song: SearchableSong): IndexEntry | undefined {
  return entriesBySong.get(song);
}

/** Indexes up to `maxCount` more songs from `startIndex` on. Returns the index to continue at. */
export function indexSongs(
  songs: readonly SearchableSong[],
  { startIndex = 0, maxCount = songs.length } = {},
): number {
  let indexedCount = 0;
  let songIndex = startIndex;
  for (; songIndex < songs.length && indexedCount < maxCount; songIndex += 1) {
    const song = songs[songIndex] as SearchableSong;
    if (!entriesBySong.has(song)) {
      entriesBySong.set(song, {
        title: normalizeSearchText(song.title).trim(),
        author: normalizeSearchText(song.author),
        lyrics: normalizeSearchText(getLyricsText(song)),
      });
      indexedCount += 1;
    }
  }
  return songIndex;
}
