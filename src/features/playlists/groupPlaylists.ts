import type { Playlist } from '../../api';

export const GROUP_NAMES = ['upcoming', 'templates', 'past'] as const;

export type GroupName = (typeof GROUP_NAMES)[number];
export type PlaylistGroups = Record<GroupName, Playlist[]>;

function compareNames(left: Playlist, right: Playlist): number {
  return left.name.localeCompare(right.name);
}

function compareDates(left: Playlist, right: Playlist): number {
  if (left.date === right.date) return compareNames(left, right);
  return left.date < right.date ? -1 : 1;
}

/** Both dated groups start with the date nearest to `today`, which itself is upcoming. */
export function groupPlaylists(playlists: readonly Playlist[], today: string): PlaylistGroups {
  const datedPlaylists = playlists.filter(playlist => !playlist.isTemplate).sort(compareDates);
  return {
    upcoming: datedPlaylists.filter(playlist => playlist.date >= today),
    templates: playlists.filter(playlist => playlist.isTemplate).sort(compareNames),
    past: datedPlaylists.filter(playlist => playlist.date < today).reverse(),
  };
}
