import { useEffect, useRef, useState } from 'react';

import { createHistory, type EditHistory, recordEdit, redoEdit, undoEdit } from '../../../chart';
import type { EditorTab } from '../draftsService';
import type { SongForm } from './songForm';
import type { Conversion } from './useConversion';

interface BodyHistory {
  canUndo: boolean;
  canRedo: boolean;
  undoEdit(): void;
  redoEdit(): void;
}

const MAX_KEYSTROKE_INTERVAL_MS = 1000;

/** Records every change of the body, from either tab. Uninterrupted typing is one edit. */
export function useBodyHistory(
  form: SongForm,
  conversion: Conversion,
  tab: EditorTab,
): BodyHistory {
  const [history, setHistory] = useState(() => createHistory(form.getValues('body')));
  const lastChangeRef = useRef({ body: history.body, keystrokeTimeMs: -Infinity });

  useEffect(() => {
    lastChangeRef.current.keystrokeTimeMs = -Infinity;
    return form.subscribe({
      name: 'body',
      formState: { values: true },
      callback: ({ values: { body } }) => {
        const lastChange = lastChangeRef.current;
        if (body === lastChange.body) return;
        const isKeystroke = tab === 'text' && Math.abs(body.length - lastChange.body.length) <= 1;
        const isTyping =
          isKeystroke && Date.now() - lastChange.keystrokeTimeMs < MAX_KEYSTROKE_INTERVAL_MS;
        lastChangeRef.current = { body, keystrokeTimeMs: isKeystroke ? Date.now() : -Infinity };
        setHistory(previous => recordEdit(previous, body, isTyping));
      },
    });
  }, [form, tab]);

  function restoreHistory(restored: EditHistory): void {
    lastChangeRef.current = { body: restored.body, keystrokeTimeMs: -Infinity };
    setHistory(restored);
    conversion.setBody(restored.body);
  }

  return {
    canUndo: history.undoStack.length > 0,
    canRedo: history.redoStack.length > 0,
    undoEdit: () => restoreHistory(undoEdit(history)),
    redoEdit: () => restoreHistory(redoEdit(history)),
  };
}
