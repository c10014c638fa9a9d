export interface EditHistory {
  undoStack: readonly string[];
  body: string;
  redoStack: readonly string[];
}

const MAX_UNDO_STEPS = 200;

export function createHistory(body: string): EditHistory {
  return { undoStack: [], body, redoStack: [] };
}

/** With `extendsLastEdit`, one undo reverts both this edit and the previous one. */
export function recordEdit(
  history: EditHistory,
  body: string,
  extendsLastEdit = false,
): EditHistory {
  if (body === history.body) return history;
  const undoStack = extendsLastEdit ? history.undoStack : [history.body, ...history.undoStack];
  return { undoStack: undoStack.slice(0, MAX_UNDO_STEPS), body, redoStack: [] };
}

export function undoEdit(history: EditHistory): EditHistory {
  const [body, ...undoStack] = history.undoStack;
  if (body === undefined) return history;
  return { undoStack, body, redoStack: [history.body, ...history.redoStack] };
}

export function redoEdit(history: EditHistory): EditHistory {
  const [body, ...redoStack] = history.redoStack;
  if (body === undefined) return history;
  return { undoStack: [history.body, ...history.undoStack], body, redoStack };
}
