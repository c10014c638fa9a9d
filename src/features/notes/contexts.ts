import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Note } from '../../api';
import { useRequiredContext } from '../../utils/useRequiredContext';
import type { NotesService } from './notesService';
import type { DisplayedSong, NoteTarget } from './noteTargets';

interface NoteSheets {
  openNoteEditor: (target: NoteTarget) => void;
  openSongNotes: (displayedSong: DisplayedSong) => void;
}

export const NotesContext = createContext<NotesService | null>(null);
export const NoteSheetsContext = createContext<NoteSheets | null>(null);

export function useNotesService(): NotesService {
  return useRequiredContext(NotesContext);
}

export function useNoteSheets(): NoteSheets {
  return useRequiredContext(NoteSheetsContext);
}

/** The user's notes on one song. The most recently saved note is last. */
export function useSongNotes(songId: string): Note[] {
  const items = useStore(useNotesService().store, state => state.items);
  return useMemo(
    () =>
      Array.from(items.values())
        .filter(note => note.songId === songId)
        .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt)),
    [items, songId],
  );
}
