import type { Song } from '../../api';
import { parseChart } from '../../chart';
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

function deriveSections({ body, notation }: SongContent): Song['sections'] {
  const { sections } = parseChart(body, notation);
  return sections.map(({ id, name, lineStart, lineEnd }) => ({ id, name, lineStart, lineEnd }));
}

export function createSongsService({
  collection,
  replica,
  userId,
}: SongsServiceOptions): SongsService {
  function createSong(bandId: string, content: SongContent): Promise<Song> {
    const sections = deriveSections(content);
    return collection.create({ ...content, bandId, sections, updatedBy: userId, revision: 0 });
  }

  function updateSong(baseSong: Song, changes: Partial<SongContent>): Promise<Song> {
    const song = { ...baseSong, ...changes };
    return collection.update({ ...song, sections: deriveSections(song), updatedBy: userId });
  }

  return {
    store: collection.store,
    replicaStore: replica.store,
    createSong,
    updateSong,
    deleteSong: collection.delete,
  };
}
