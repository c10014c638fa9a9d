import { getIndexEntry, type IndexEntry, type SearchableSong } from './searchIndex';
import { normalizeSearchText } from './searchText';

export function normalizeQuery(query: string): string {
  return normalizeSearchText(query).trim();
}

function findPhraseMatches<Item extends SearchableSong>(
  songs: readonly Item[],
  phrase: string,
): Item[] {
  const titlePrefixMatches: Item[] = [];
  const titleMatches: Item[] = [];
  const authorMatches: Item[] = [];
  const lyricsMatches: Item[] = [];
  for (const song of songs) {
    const entry = getIndexEntry(song);
    if (entry?.title.startsWith(phrase)) {
      titlePrefixMatches.push(song);
    } else if (entry?.title.includes(phrase)) {
      titleMatches.push(song);
    } else if (entry?.author.includes(phrase)) {
      authorMatches.push(song);
    } else if (entry?.lyrics.includes(phrase)) {
      lyricsMatches.push(song);
    }
  }
  return titlePrefixMatches.concat(titleMatches, authorMatches, lyricsMatches);
}

function containsWord(entry: IndexEntry | undefined, word: string): boolean {
  if (!entry) {
    return false;
  }
  return entry.title.includes(word) || entry.author.includes(word) || entry.lyrics.includes(word);
}

/**
 * Searches the indexed songs for `query` as a phrase: titles first, then authors, then lyrics.
 * If no song holds the phrase, returns the songs that hold all of its words.
 */
export function searchSongs<Item extends SearchableSong>(
  songs: readonly Item[],
  query: string,
): readonly Item[] {
  const phrase = normalizeQuery(query);
  if (phrase === '') {
    return songs;
  }
  const phraseMatches = findPhraseMatches(songs, phrase);
  const words = phrase.split(' ');
  if (phraseMatches.length > 0 || words.length === 1) {
    return phraseMatches;
  }
  return songs.filter(song => words.every(word => containsWord(getIndexEntry(song), word)));
}
