import { randomUUID } from 'node:crypto';

import type { Random } from '../../bench/support/random';
import type { Playlist, Song } from '../../src/api';
import type { Collection, SyncedContent } from '../../src/sync';

export type BandEntity = Song | Playlist;

/** An edit that the app confirmed to its user as saved. */
export interface SavedEdit {
  entityId: string;
  /** The entity's new title or name, which no other edit has. Null for a deletion. */
  name: string | null;
  /** The name of the version that the user saw and chose to replace. Null for a creation. */
  baseName: string | null;
}

interface EditOptions {
  bandId: string;
  name: string;
  random: Random;
}

type Fields<Item> = Omit<Item, 'id' | 'versionId' | 'updatedAt'>;

/** Devices often edit the same entity if there are this few of each type. */
const TARGET_ENTITY_COUNT = 3;

export function getEntityName(entity: BandEntity): string {
  return 'title' in entity ? entity.title : entity.name;
}

/** Sorts by name, because ids are not derived from the seed. */
export function sortEntities<Item extends BandEntity>(items: Iterable<Item>): Item[] {
  return [...items].sort((left, right) => getEntityName(left).localeCompare(getEntityName(right)));
}

export function listEntities<Item extends BandEntity>(collection: Collection<Item>): Item[] {
  return sortEntities(collection.store.getState().items.values());
}

function buildSongFields({ bandId, name }: EditOptions): Fields<Song> {
  return {
    bandId,
    title: name,
    author: '',
    key: 'G',
    bpm: null,
    timeSignature: '4/4',
    notation: 'english',
    body: `[G]${name}`,
    sections: [{ id: 'verse-1', name: 'Verse', lineStart: 0, lineEnd: 1 }],
    revision: 0,
    updatedBy: null,
  };
}

function buildPlaylistFields({ bandId, name }: EditOptions, songs: Song[]): Fields<Playlist> {
  const items = songs.map(song => ({ id: randomUUID(), songId: song.id, keyOverride: null }));
  const sections = [{ id: randomUUID(), name, items }];
  return {
    bandId,
    name,
    date: '2027-01-10',
    isTemplate: false,
    sections,
    revision: 0,
    updatedBy: null,
  };
}

async function saveEdit<Item extends BandEntity>(
  collection: Collection<Item>,
  fields: Fields<Item>,
  { name, random }: EditOptions,
): Promise<SavedEdit> {
  const items = listEntities(collection);
  const baseItem = items[random.getInteger(0, Math.max(items.length, TARGET_ENTITY_COUNT) - 1)];
  if (!baseItem) {
    const item = await collection.create(fields);
    return { entityId: item.id, name, baseName: null };
  }
  const isDeletion = random.getInteger(0, 5) === 0;
  await (isDeletion ? collection.delete(baseItem) : collection.update({ ...baseItem, ...fields }));
  return {
    entityId: baseItem.id,
    name: isDeletion ? null : name,
    baseName: getEntityName(baseItem),
  };
}

/** Creates, updates or deletes a song or a playlist. */
export function saveRandomEdit(
  { collections: { songs, playlists } }: SyncedContent,
  options: EditOptions,
): Promise<SavedEdit> {
  return options.random.pickItem([true, false])
    ? saveEdit(songs, buildSongFields(options), options)
    : saveEdit(playlists, buildPlaylistFields(options, listEntities(songs)), options);
}
