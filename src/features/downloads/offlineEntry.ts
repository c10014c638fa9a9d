import type { Playlist, Song } from '../../api';
import type { SyncedContent } from '../../sync';

export interface DownloadTarget {
  entityType: 'song' | 'playlist';
  entityId: string;
}

/** Server versions only: pending edits are already stored in the sync queue. */
export interface OfflinePayload {
  playlists: Playlist[];
  songs: Song[];
}

export interface OfflineEntry extends DownloadTarget {
  name: string;
  /** When the payload last changed. */
  downloadedAt: string;
  payload: OfflinePayload;
}

function getSongIds(playlist: Playlist | undefined): string[] {
  return playlist?.sections.flatMap(section => section.items.map(item => item.songId)) ?? [];
}

function getVersionIds({ playlists, songs }: OfflinePayload): string {
  return [...playlists, ...songs].map(entity => entity.versionId).join();
}

/** Returns the target's current content, or null if it no longer exists. */
export function createOfflineEntry(
  { entityType, entityId }: DownloadTarget,
  { replicas, collections }: SyncedContent,
): OfflineEntry | null {
  const serverSongs = replicas.songs.store.getState().items;
  const serverPlaylist = replicas.playlists.store.getState().items.get(entityId);
  const playlist = collections.playlists.store.getState().items.get(entityId) ?? serverPlaylist;
  const song = collections.songs.store.getState().items.get(entityId) ?? serverSongs.get(entityId);
  const name = entityType === 'song' ? song?.title : playlist?.name;
  if (name === undefined) {
    return null;
  }

  const songIds = new Set(
    entityType === 'song' ? [entityId] : [playlist, serverPlaylist].flatMap(getSongIds),
  );
  const payload = {
    playlists: serverPlaylist ? [serverPlaylist] : [],
    songs: [...songIds].flatMap(songId => serverSongs.get(songId) ?? []),
  };
  return { entityType, entityId, name, payload, downloadedAt: new Date().toISOString() };
}

/** Returns `entry` itself if it is up to date. */
export function refreshOfflineEntry(
  entry: OfflineEntry,
  content: SyncedContent,
): OfflineEntry | null {
  const currentEntry = createOfflineEntry(entry, content);
  const isUpToDate =
    currentEntry?.name === entry.name &&
    getVersionIds(currentEntry.payload) === getVersionIds(entry.payload);
  return isUpToDate ? entry : currentEntry;
}

export function getSizeInKilobytes(entry: OfflineEntry): number {
  return Math.ceil(new TextEncoder().encode(JSON.stringify(entry)).length / 1000);
}
