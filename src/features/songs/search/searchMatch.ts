import { getLyricsText, type SearchableSong } from './searchIndex';
import { normalizeQuery } from './searchSongs';
import { findMatchRange } from './searchText';

/** Where a query matched a song, split for highlighting. */
export interface SearchMatch {
  field: 'title' | 'author' | 'lyrics';
  prefix: string;
  matchedText: string;
  suffix: string;
}

const MAX_EXCERPT_PREFIX_LENGTH = 16;
const MAX_EXCERPT_SUFFIX_LENGTH = 120;

function shortenToExcerpt(match: SearchMatch): SearchMatch {
  const suffix = match.suffix.slice(0, MAX_EXCERPT_SUFFIX_LENGTH);
  if (match.prefix.length <= MAX_EXCERPT_PREFIX_LENGTH) {
    return { ...match, suffix };
  }
  const wholeWords = match.prefix.slice(-MAX_EXCERPT_PREFIX_LENGTH).replace(/^\S*\s/, '');
  return { ...match, prefix: `…${wholeWords}`, suffix };
}

function findPhrase(song: SearchableSong, phrase: string): SearchMatch | null {
  for (const field of ['title', 'author', 'lyrics'] as const) {
    const text = field === 'lyrics' ? getLyricsText(song) : song[field];
    const range = findMatchRange(text, phrase);
    if (range) {
      const match = {
        field,
        prefix: text.slice(0, range.startIndex),
        matchedText: text.slice(range.startIndex, range.endIndex),
        suffix: text.slice(range.endIndex),
      };
      return field === 'lyrics' ? shortenToExcerpt(match) : match;
    }
  }
  return null;
}

export function findSearchMatch(song: SearchableSong, query: string): SearchMatch | null {
  const phrase = normalizeQuery(query);
  if (phrase === '') {
    return null;
  }
  const [longestWord = ''] = phrase.split(' ').sort((left, right) => right.length - left.length);
  return findPhrase(song, phrase) ?? findPhrase(song, longestWord);
}
