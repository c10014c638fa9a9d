import type { Song } from '../../api';
import { deriveStoredSections } from '../../chart';
import type { BandReplica, Collection } from '../../sync';

/** The fields of a song that a user edits. */
export type SongContent = Pick<
  Song,
  'title' | 'author' | 'key' | 'bpm' | 'timeSignature' | 'notation' | 'body'
>;

export interface SongsService {
  store: Collection<Song>['store'];
  replicaStore: BandReplica<Song>['store'];
  createSong(bandId: string, content: SongContent): Promise<Song>;
  /** `baseSong` is the song as it was when the user began to edit it. */
  updateSong(baseSong: Song, changes: Partial<SongContent>): Promise<Song>;
  deleteSong(song: Song): Promise<void>;
}

interface SongsServiceOptions {
  collection: Collection<Song>;
  replica: BandReplica<Song>;
  userId: string;
}

export function createSongsService({
  collection,
  replica,
  userId,
}: SongsServiceOptions): SongsService {
  function createSong(bandId: string, content: SongContent): Promise<Song> {
    const sections = deriveStoredSections(content.body, content.notation);
    return collection.create({ ...content, bandId, sections, updatedBy: userId, revision: 0 });
  }

  function updateSong(baseSong: Song, changes: Partial<SongContent>): Promise<Song> {
    const song = { ...baseSong, ...changes };
    const sections = deriveStoredSections(song.body, song.notation);
    return collection.update({ ...song, sections, updatedBy: userId });
  }

  return {
    store: collection.store,
    replicaStore: replica.store,
    createSong,
    updateSong,
    deleteSong: collection.delete,
  };
}
