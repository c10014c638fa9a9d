import { type Folder, limits, type Playlist } from '../../api';
import { exportChart } from '../../chart';
import type { Entities, EntityType, SyncedContent } from '../../sync';

/** What reviewing a change needs to know about one entity type. */
export interface EntityHandler<Item> {
  getName(item: Item): string;
  formatAsText(item: Item, content: SyncedContent): string;
  createCopy(item: Item, nameSuffix: string, content: SyncedContent): Promise<unknown>;
}

function appendSuffix(name: string, suffix: string): string {
  const characters = Array.from(name).slice(0, limits.nameLength - suffix.length - 1);
  return `${characters.join('')} ${suffix}`;
}

function formatPlaylist(playlist: Playlist, { collections }: SyncedContent): string {
  const songs = collections.songs.store.getState().items;
  const sectionTexts = playlist.sections.map(section => {
    const itemLines = section.items.flatMap(item => {
      const song = songs.get(item.songId);
      return song ? `- ${song.title} (${item.keyOverride ?? song.key})` : [];
    });
    return [section.name, ...itemLines].join('\n');
  });
  return [`${playlist.name}, ${playlist.date}`, ...sectionTexts].join('\n\n');
}

function formatFolder(folder: Folder, { collections }: SyncedContent): string {
  const songs = collections.songs.store.getState().items;
  const titles = folder.songIds.flatMap(songId => songs.get(songId)?.title ?? []);
  return [folder.name, ...titles].join('\n- ');
}

function copyPlaylist(
  playlist: Playlist,
  suffix: string,
  { collections }: SyncedContent,
): Promise<Playlist> {
  // The server refuses a playlist that holds a song it has never accepted.
  const songs = collections.songs.store.getState().items;
  const sections = playlist.sections.map(section => ({
    ...section,
    items: section.items.filter(item => songs.has(item.songId)),
  }));
  return collections.playlists.create({
    ...playlist,
    name: appendSuffix(playlist.name, suffix),
    sections,
  });
}

const ENTITY_HANDLERS: { [Type in EntityType]: EntityHandler<Entities[Type]> } = {
  songs: {
    getName: song => song.title,
    formatAsText: exportChart,
    createCopy: (song, suffix, { collections }) =>
      collections.songs.create({ ...song, title: appendSuffix(song.title, suffix) }),
  },
  playlists: {
    getName: playlist => playlist.name,
    formatAsText: formatPlaylist,
    createCopy: copyPlaylist,
  },
  notes: {
    getName: note => note.text,
    formatAsText: note => `${note.lineText}\n${note.text}`.trim(),
    createCopy: (note, _suffix, { collections }) => collections.notes.create(note),
  },
  folders: {
    getName: folder => folder.name,
    formatAsText: formatFolder,
    // The copy goes to the top level, because the parent may be what was deleted.
    createCopy: (folder, suffix, { collections }) =>
      collections.folders.create({
        ...folder,
        parentId: null,
        name: appendSuffix(folder.name, suffix),
        songIds: folder.songIds.filter(songId =>
          collections.songs.store.getState().items.has(songId),
        ),
      }),
  },
};

export function getEntityHandler<Type extends EntityType>(
  entityType: Type,
): EntityHandler<Entities[Type]> {
  return ENTITY_HANDLERS[entityType];
}
