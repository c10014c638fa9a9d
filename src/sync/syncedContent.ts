import type { ApiClient, Folder, Note, Playlist, Song } from '../api';
import type { UserStorage } from '../storage';
import { type BandReplica, createBandReplica } from './bandReplica';
import { type Collection, createCollection } from './collection';
import { loadPersonalReplica, type PersonalReplica } from './personalReplica';
import { loadSyncQueue, type SyncQueue } from './syncQueue';
import type { Entities, EntityType } from './types';

/** Everything that one user syncs: the server's state, the queue, and the two combined. */
export interface SyncedContent {
  replicas: {
    songs: BandReplica<Song>;
    playlists: BandReplica<Playlist>;
    notes: PersonalReplica<Note>;
    folders: PersonalReplica<Folder>;
  };
  queue: SyncQueue;
  collections: { [Type in EntityType]: Collection<Entities[Type]> };
}

export async function loadSyncedContent(
  api: ApiClient,
  storage: UserStorage,
): Promise<SyncedContent> {
  const queue = await loadSyncQueue(storage.documents);
  const replicas = {
    songs: createBandReplica('songs', api, storage.cache),
    playlists: createBandReplica('playlists', api, storage.cache),
    notes: await loadPersonalReplica('notes', api, storage.documents),
    folders: await loadPersonalReplica('folders', api, storage.documents),
  };
  const collections = {
    songs: createCollection('songs', replicas.songs, queue),
    playlists: createCollection('playlists', replicas.playlists, queue),
    notes: createCollection('notes', replicas.notes, queue),
    folders: createCollection('folders', replicas.folders, queue),
  };
  return { replicas, queue, collections };
}
