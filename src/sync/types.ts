import type { StoreApi } from 'zustand/vanilla';

import type { Folder, Note, Playlist, Song } from '../api';
import type { AppErrorCode } from '../i18n';

/** The synced entities. Each key is also the first segment of the entity's API routes. */
export interface Entities {
  songs: Song;
  playlists: Playlist;
  notes: Note;
  folders: Folder;
}

export type EntityType = keyof Entities;
export type Entity = Entities[EntityType];

export interface PendingEdit<Type extends EntityType = EntityType> {
  entityType: Type;
  /** The entity after the edit. Its new `versionId` also identifies the edit. */
  entity: Entities[Type];
  /** The version that the user edited, or null if the edit creates the entity. */
  baseVersionId: string | null;
  isDeletion: boolean;
  /** Set when the server refused the edit permanently. It is then kept only for review. */
  rejectionCode: AppErrorCode | null;
}

/** The outcome of an edit whose base version was no longer current. */
export interface Conflict<Item> {
  winner: 'request' | 'stored';
  /** The stored version that the request replaced, or null if the stored version won. */
  overwritten: Item | null;
}

export interface ConflictNotice extends Conflict<Entity> {
  edit: PendingEdit;
}

export interface WriteResult<Item> {
  /** The entity as the server now holds it, or null if it is deleted. */
  item: Item | null;
  conflict: Conflict<Item> | null;
}

export interface ItemsState<Item> {
  items: ReadonlyMap<string, Item>;
}

/** The last known server state of one entity type, kept on the device. */
export interface Replica<Item> {
  store: Pick<StoreApi<ItemsState<Item>>, 'getState' | 'subscribe'>;
  /** Stores the server's answer to a write of `entity`: its new state, or null if deleted. */
  applyWriteResult(entity: Item, serverItem: Item | null): Promise<void>;
}
