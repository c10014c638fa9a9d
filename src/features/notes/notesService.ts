import type { Note } from '../../api';
import type { Collection } from '../../sync';

export type NoteContent = Pick<Note, 'songId' | 'lineIndex' | 'lineText' | 'text'>;

export interface NotesService {
  store: Collection<Note>['store'];
  createNote(content: NoteContent): Promise<Note>;
  /** `baseNote` is the note as it was when the user began to edit it. */
  updateNote(baseNote: Note, changes: Partial<NoteContent>): Promise<Note>;
  deleteNote(note: Note): Promise<void>;
}

export function createNotesService(collection: Collection<Note>, userId: string): NotesService {
  return {
    store: collection.store,
    createNote: content => collection.create({ ...content, userId }),
    updateNote: (baseNote, changes) => collection.update({ ...baseNote, ...changes }),
    deleteNote: collection.delete,
  };
}
