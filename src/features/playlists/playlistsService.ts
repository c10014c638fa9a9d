import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Playlist } from '../../api';
import type { BandReplica, Collection } from '../../sync';

/** The fields of a playlist that a user edits. */
export type PlaylistContent = Pick<Playlist, 'name' | 'date' | 'isTemplate' | 'sections'>;

interface KeyShift {
  semitones: number;
  /** The key that the user selected. */
  key: string;
}

export interface PlaylistsService {
  store: Collection<Playlist>['store'];
  replicaStore: BandReplica<Playlist>['store'];
  /** The user's personal transposition, by item id. It is never stored or sent. */
  keyShiftStore: StoreApi<Record<string, KeyShift | undefined>>;
  createPlaylist(bandId: string, content: PlaylistContent): Promise<Playlist>;
  /** `basePlaylist` is the playlist as it was when the user began to edit it. */
  updatePlaylist(basePlaylist: Playlist, changes: Partial<PlaylistContent>): Promise<Playlist>;
  deletePlaylist(playlist: Playlist): Promise<void>;
}

interface PlaylistsServiceOptions {
  collection: Collection<Playlist>;
  replica: BandReplica<Playlist>;
  userId: string;
}

export function createPlaylistsService({
  collection,
  replica,
  userId,
}: PlaylistsServiceOptions): PlaylistsService {
  return {
    store: collection.store,
    replicaStore: replica.store,
    keyShiftStore: createStore(() => ({})),
    createPlaylist: (bandId, content) =>
      collection.create({ ...content, bandId, updatedBy: userId, revision: 0 }),
    updatePlaylist: (basePlaylist, changes) =>
      collection.update({ ...basePlaylist, ...changes, updatedBy: userId }),
    deletePlaylist: collection.delete,
  };
}
