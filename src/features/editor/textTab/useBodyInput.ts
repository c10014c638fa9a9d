import { type RefObject, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { SongForm } from '../form/songForm';
import { applyTextEdit, detectPaste, type TextRange } from '../form/textEdits';
import type { Conversion } from '../form/useConversion';

interface BodyInput {
  inputProps: TextInputProps & { ref: RefObject<TextInput | null> };
  cursorIndex: number;
  /** Replaces the selection with `text` and puts the cursor after it. */
  insertText: (text: string) => void;
}

/** Tracks the selection of the body input, and tells pasting from typing. */
export function useBodyInput(form: SongForm, conversion: Conversion): BodyInput {
  const inputRef = useRef<TextInput>(null);
  const [cursorIndex, setCursorIndex] = useState(() => form.getValues('body').length);
  const initialSelection = { start: cursorIndex, end: cursorIndex };
  const selectionsRef = useRef({ latest: initialSelection, previous: initialSelection });
  // A permanently controlled selection makes the cursor jump during fast typing.
  const [requestedSelection, setRequestedSelection] = useState<TextRange>();

  function recordSelection(selection: TextRange): void {
    selectionsRef.current = { latest: selection, previous: selectionsRef.current.latest };
    setCursorIndex(selection.start);
    setRequestedSelection(undefined);
  }

  function moveCursor(index: number): void {
    const selection = { start: index, end: index };
    recordSelection(selection);
    setRequestedSelection(selection);
  }

  function handleChangeText(body: string): void {
    const previousBody = form.getValues('body');
    const paste = detectPaste(previousBody, body, Object.values(selectionsRef.current));
    if (paste) {
      moveCursor(conversion.applyPaste(paste, body));
      return;
    }
    setRequestedSelection(undefined);
    conversion.setBody(body);
    if (countClosingBrackets(body) !== countClosingBrackets(previousBody)) {
      conversion.refreshSuggestions();
    }
  }

  function insertText(text: string): void {
    const result = applyTextEdit(form.getValues('body'), { ...selectionsRef.current.latest, text });
    conversion.setBody(result.body);
    inputRef.current?.focus();
    moveCursor(result.cursorIndex);
  }

  return {
    inputProps: {
      ref: inputRef,
      selection: requestedSelection,
      onChangeText: handleChangeText,
      onSelectionChange: event => recordSelection(event.nativeEvent.selection),
    },
    cursorIndex,
    insertText,
  };
}

function countClosingBrackets(text: string): number {
  return text.split(']').length - 1;
}
