import type { Playlist, PlaylistItem, PlaylistSection, Song } from '../../api';
import { matchKeyMode } from '../../chart';

/** A playlist item joined with its section and its song. */
export interface PlaylistEntry {
  item: PlaylistItem;
  section: PlaylistSection;
  /** Counts from 0 across all sections. */
  index: number;
  /** Undefined if the song was deleted. */
  song: Song | undefined;
}

export function listPlaylistEntries(
  playlist: Playlist,
  songsById: ReadonlyMap<string, Song>,
): PlaylistEntry[] {
  return playlist.sections
    .flatMap(section => section.items.map(item => ({ item, section })))
    .map((entry, index) => ({ ...entry, index, song: songsById.get(entry.item.songId) }));
}

/** Returns the key in which the whole band sees `item`. */
export function getBandKey(item: PlaylistItem, song: Song): string {
  return matchKeyMode(item.keyOverride ?? song.key, song.key);
}

export function countPlaylistItems(sections: readonly PlaylistSection[]): number {
  return sections.reduce((count, section) => count + section.items.length, 0);
}
