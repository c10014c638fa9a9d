import { useLayoutEffect, useState } from 'react';

import { limits, type Note } from '../../api';
import { useNotesService } from './contexts';
import type { NoteTarget } from './noteTargets';

export interface NoteDraft {
  text: string;
  setText: (text: string) => void;
  /** Code points of the text that would be saved, which is what the server counts. */
  characterCount: number;
  isTooLong: boolean;
  hasChanges: boolean;
  canSave: boolean;
  saveDraft: () => Promise<unknown>;
}

interface TextEdit {
  text: string;
  /** The note at the first keystroke. A note that a sync delivers later must not be overwritten. */
  baseNote?: Note;
}

/** The text of a note sheet. It starts from the stored note each time the sheet opens. */
export function useNoteDraft({ songId, line, note }: NoteTarget, isOpen: boolean): NoteDraft {
  const notes = useNotesService();
  const [edit, setEdit] = useState<TextEdit | null>(null);
  const { text, baseNote } = edit ?? { text: note?.text ?? '', baseNote: note };
  const normalizedText = text.normalize('NFC').trim();
  const characterCount = Array.from(normalizedText).length;
  const isTooLong = characterCount > limits.noteLength;
  const hasChanges = edit !== null && normalizedText !== (baseNote?.text ?? '');

  useLayoutEffect(() => {
    if (isOpen) setEdit(null);
  }, [isOpen]);

  function saveDraft(): Promise<unknown> {
    const { lineIndex = null, lineText = '' } = line ?? baseNote ?? {};
    const fields = { lineIndex, lineText, text: normalizedText };
    return baseNote ? notes.updateNote(baseNote, fields) : notes.createNote({ songId, ...fields });
  }

  return {
    text,
    setText: nextText => setEdit({ text: nextText, baseNote }),
    characterCount,
    isTooLong,
    hasChanges,
    canSave: hasChanges && characterCount > 0 && !isTooLong,
    saveDraft,
  };
}
