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
