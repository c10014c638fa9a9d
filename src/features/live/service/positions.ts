import type { Playlist, Song } from '../../../api';
import { type ChartSection, parseChart } from '../../../chart';
import type { LivePosition } from '../../../realtime';
import { isPlayableSection } from '../../chartView';
import type { PlaylistEntry } from '../../playlists';

/** Returns the sections that the leader can select. */
export function listSongSections(song: Song | undefined): ChartSection[] {
  return song ? parseChart(song.body, song.notation).sections.filter(isPlayableSection) : [];
}

/** Returns the position of the first section of `entry`. */
export function createPosition(
  playlist: Playlist,
  { item, section, song }: PlaylistEntry,
): LivePosition {
  return {
    sectionIdx: playlist.sections.indexOf(section),
    itemIdx: section.items.indexOf(item),
    itemId: item.id,
    songSectionId: listSongSections(song)[0]?.id ?? null,
  };
}

/** Returns the position before or after `current`, across songs, or undefined at either end. */
export function findAdjacentPosition(
  playlist: Playlist,
  entries: PlaylistEntry[],
  current: Pick<LivePosition, 'itemId' | 'songSectionId'>,
  direction: 1 | -1,
): LivePosition | undefined {
  const entry = entries.find(({ item }) => item.id === current.itemId);
  if (!entry) return undefined;

  const sections = listSongSections(entry.song);
  const section =
    sections[sections.findIndex(({ id }) => id === current.songSectionId) + direction];
  if (section) return { ...createPosition(playlist, entry), songSectionId: section.id };

  const adjacentEntry = entries[entry.index + direction];
  if (!adjacentEntry) return undefined;
  const adjacentSection = listSongSections(adjacentEntry.song).at(direction === 1 ? 0 : -1);
  return { ...createPosition(playlist, adjacentEntry), songSectionId: adjacentSection?.id ?? null };
}
