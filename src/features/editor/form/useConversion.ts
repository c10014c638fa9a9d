import { useState } from 'react';

import type { Notation } from '../../../chart';
import { useLanguage } from '../../../i18n';
import { useUser } from '../../auth';
import { convertForSave, convertPaste, suggestTonality } from './conversion';
import { getFieldNames, type SongForm, type SongFormValues, updateFormValues } from './songForm';
import type { TextEdit } from './textEdits';

export interface Conversion {
  canUndo: boolean;
  /** `pastedBody` is the body with the unconverted paste. Returns the new cursor index. */
  applyPaste(paste: TextEdit, pastedBody: string): number;
  prepareSave(): void;
  /** Disables `undoConversion`, which would now discard the user's edit. */
  setBody(body: string): void;
  setNotation(notation: Notation): void;
  refreshSuggestions(): void;
  undoConversion(): void;
}

interface UndoEntry {
  before: SongFormValues;
  after: SongFormValues;
}

/** A field that the user has edited since the conversion keeps its value. */
function getUndoValues(
  { before, after }: UndoEntry,
  values: SongFormValues,
): Partial<SongFormValues> {
  const uneditedNames = getFieldNames(values).filter(name => values[name] === after[name]);
  return Object.fromEntries(uneditedNames.map(name => [name, before[name]]));
}

/** Applies import to `form` and remembers what the latest conversion overwrote. */
export function useConversion(form: SongForm): Conversion {
  const options = { language: useLanguage(), defaultNotation: useUser(user => user.notation) };
  const [undoEntry, setUndoEntry] = useState<UndoEntry | null>(null);

  function applyConversion(before: SongFormValues, after: SongFormValues): void {
    updateFormValues(form, after);
    const isConverted = before.body.trim() !== after.body.trim();
    setUndoEntry(isConverted ? { before, after } : null);
  }

  function refreshSuggestions(): void {
    updateFormValues(form, suggestTonality(form.getValues(), options));
  }

  return {
    canUndo: undoEntry !== null,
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
      setUndoEntry(null);
    },
    setNotation(notation) {
      updateFormValues(form, { notation, notationSource: 'user' });
      refreshSuggestions();
    },
    refreshSuggestions,
    undoConversion() {
      if (undoEntry) updateFormValues(form, getUndoValues(undoEntry, form.getValues()));
      setUndoEntry(null);
    },
  };
}
