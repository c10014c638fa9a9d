import { parseDirective } from '../../../chart';

export interface TextRange {
  start: number;
  end: number;
}

/** Replaces a range of the previous text with `text`. */
export interface TextEdit extends TextRange {
  text: string;
}

export interface EditResult {
  body: string;
  cursorIndex: number;
}

function createEdit(previous: string, next: string, { start, end }: TextRange): TextEdit {
  return { start, end, text: next.slice(start, next.length - (previous.length - end)) };
}

function findSmallestEdit(previous: string, next: string): TextEdit {
  const lengthChange = next.length - previous.length;
  let start = 0;
  while (start < previous.length && previous[start] === next[start]) start++;
  let end = previous.length;
  const minEnd = Math.max(start, start - lengthChange);
  while (end > minEnd && previous[end - 1] === next[end - 1 + lengthChange]) end--;
  return createEdit(previous, next, { start, end });
}

function isReplacementOf(previous: string, next: string, { start, end }: TextRange): boolean {
  const fits = end <= previous.length && start + previous.length - end <= next.length;
  return fits && next.startsWith(previous.slice(0, start)) && next.endsWith(previous.slice(end));
}

/**
 * React Native has no paste event, so a change that inserts several words counts as a paste.
 * Pasted text can begin or end like its surroundings, and then only the selection gives its range.
 * Platforms report the new selection before or after the change, so pass the latest two.
 */
export function detectPaste(
  previous: string,
  next: string,
  selections: TextRange[],
): TextEdit | null {
  const smallestEdit = findSmallestEdit(previous, next);
  if (!/\s/.test(smallestEdit.text.trim())) return null;

  const selection = selections.find(range => isReplacementOf(previous, next, range));
  return selection ? createEdit(previous, next, selection) : smallestEdit;
}

/** Concatenates two texts, with a line break where a directive would otherwise share its line. */
function joinTexts(left: string, right: string): string {
  const lastLine = left.slice(left.lastIndexOf('\n') + 1);
  const [firstLine = ''] = right.split('\n', 1);
  const lines = [lastLine, firstLine];
  const needsBreak = lines.every(line => line.trim() !== '') && lines.some(parseDirective);
  return needsBreak ? `${left}\n${right}` : left + right;
}

export function applyTextEdit(body: string, { start, end, text }: TextEdit): EditResult {
  const head = joinTexts(body.slice(0, start), text);
  return { body: joinTexts(head, body.slice(end)), cursorIndex: head.length };
}
