import { useState } from 'react';

import type { Notation } from '../../chart';
import { useLanguage } from '../../i18n';
import { useUser } from '../auth';
import { convertForSave, convertPaste, suggestTonality } from './conversion';
import { type SongForm, type SongFormValues, updateFormValues } from './songForm';
import type { TextEdit } from './textEdits';

export interface Conversion {
  canUndo: boolean;
  /** `pastedBody` is the body with the unconverted paste. Returns the new cursor index. */
  applyPaste(paste: TextEdit, pastedBody: string): number;
  prepareSave(): void;
  /** Ends the chance to undo, which would now lose the user's edit. */
  setBody(body: string): void;
  setNotation(notation: Notation): void;
  refreshSuggestions(): void;
  undoConversion(): void;
}

function getOverwrittenValues(
  before: SongFormValues,
  after: SongFormValues,
): Partial<SongFormValues> {
  const afterByName = new Map(Object.entries(after));
  return Object.fromEntries(
    Object.entries(before).filter(([name, value]) => value !== afterByName.get(name)),
  );
}

/** Applies import to `form` and remembers what the latest conversion overwrote. */
export function useConversion(form: SongForm): Conversion {
  const options = { language: useLanguage(), defaultNotation: useUser(user => user.notation) };
  const [undoValues, setUndoValues] = useState<Partial<SongFormValues> | null>(null);

  function applyConversion(before: SongFormValues, after: SongFormValues): void {
    updateFormValues(form, after);
    const isConverted = before.body.trim() !== after.body.trim();
    setUndoValues(isConverted ? getOverwrittenValues(before, after) : null);
  }

  function refreshSuggestions(): void {
    updateFormValues(form, suggestTonality(form.getValues(), options));
  }

  return {
    canUndo: undoValues !== null,
    applyPaste(paste, pastedBody) {
      const { values, cursorIndex } = convertPaste(form.getValues(), paste, options);
      applyConversion({ ...form.getValues(), body: pastedBody }, values);
      return cursorIndex;
    },
    prepareSave() {
      const values = { ...form.getValues() };
      applyConversion(values, convertForSave(values, options));
    },
    setBody(body) {
      updateFormValues(form, { body });
      setUndoValues(null);
    },
    setNotation(notation) {
      updateFormValues(form, { notation, notationSource: 'user' });
      refreshSuggestions();
    },
    refreshSuggestions,
    undoConversion() {
      updateFormValues(form, undoValues ?? {});
      setUndoValues(null);
    },
  };
}
