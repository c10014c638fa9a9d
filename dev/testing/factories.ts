import { v4 as createUuid } from 'uuid';

import type { Band, Folder, Note, Playlist, Song, User } from '../../src/api';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const BAND_ID = '00000000-0000-4000-8000-000000000002';

const TIMESTAMP = '2026-01-01T10:00:00.000Z';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'anna@example.com',
    displayName: 'Anna',
    language: 'en',
    theme: 'system',
    textSize: 19,
    notation: 'english',
    ...overrides,
  };
}

export function createBand(overrides: Partial<Band> = {}): Band {
  return {
    id: BAND_ID,
    name: 'Evening Team',
    role: 'admin',
    memberCount: 1,
    isLive: false,
    localSecret: 'local-secret',
    revision: 1,
    createdBy: USER_ID,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

function createVersionFields(): Omit<Playlist, 'name' | 'date' | 'isTemplate' | 'sections'> {
  return {
    id: createUuid(),
    bandId: BAND_ID,
    versionId: createUuid(),
    revision: 1,
    updatedAt: TIMESTAMP,
    updatedBy: USER_ID,
  };
}

export function createSong(overrides: Partial<Song> = {}): Song {
  return {
    ...createVersionFields(),
    title: 'Hello',
    author: '',
    key: 'G',
    bpm: null,
    timeSignature: '4/4',
    notation: 'english',
    body: '{section: Verse}\n[G]Hello [D]world',
    sections: [],
    ...overrides,
  };
}

/** Returns a playlist with one section that holds `songs`. */
export function createPlaylist(songs: Song[] = [], overrides: Partial<Playlist> = {}): Playlist {
  const items = songs.map(song => ({ id: createUuid(), songId: song.id, keyOverride: null }));
  return {
    ...createVersionFields(),
    name: 'Sunday evening',
    date: '2099-01-11',
    isTemplate: false,
    sections: [{ id: createUuid(), name: 'Worship', items }],
    ...overrides,
  };
}

function createPersonalFields(): Pick<Note, 'id' | 'userId' | 'versionId' | 'updatedAt'> {
  return { id: createUuid(), userId: USER_ID, versionId: createUuid(), updatedAt: TIMESTAMP };
}

export function createNote(song: Song, overrides: Partial<Note> = {}): Note {
  return {
    ...createPersonalFields(),
    songId: song.id,
    lineIndex: null,
    lineText: '',
    text: 'Drums out',
    ...overrides,
  };
}

export function createFolder(overrides: Partial<Folder> = {}): Folder {
  return { ...createPersonalFields(), parentId: null, name: 'Hymns', songIds: [], ...overrides };
}
