import { parseDirective } from '../syntax';
import {
  formatChordLine,
  getEndOffset,
  type LineChord,
  parseChordLine,
  type ChordLine,
} from './chordLine';
import { getCharacterOffsets } from './syllables';

/** Identifies a bracket: `chordIndex` counts the brackets of the line. */
export interface ChordLocation {
  lineIndex: number;
  chordIndex: number;
}

/** Where a bracket is inserted. `chordIndex` orders it among the brackets at the same `offset`. */
export interface ChordPosition extends ChordLocation {
  offset: number;
  /** Inserts a chord-only line before `lineIndex`. */
  isNewLine?: boolean;
}

export function getChordLine(body: string, lineIndex: number): ChordLine {
  return parseChordLine(body.split('\n')[lineIndex] ?? '');
}

/** Returns `body` when the lyrics would become a bracket or a directive, as in `[a[G]b]`. */
function spliceChords(
  body: string,
  { lineIndex, chordIndex }: ChordLocation,
  deleteCount: number,
  ...insertedChords: LineChord[]
): string {
  const lines = body.split('\n');
  const { lyrics, chords } = parseChordLine(lines[lineIndex] ?? '');
  chords.splice(chordIndex, deleteCount, ...insertedChords);
  const line = formatChordLine({ lyrics, chords });
  if (parseDirective(line) || parseChordLine(line).lyrics !== lyrics) return body;

  lines[lineIndex] = line;
  return lines.join('\n');
}

export function insertChord(body: string, position: ChordPosition, content: string): string {
  const { lineIndex, offset, isNewLine } = position;
  if (!isNewLine) return spliceChords(body, position, 0, { offset, content });

  const lines = body.split('\n');
  lines.splice(lineIndex, 0, `[${content}]`);
  return lines.join('\n');
}

export function removeChord(body: string, location: ChordLocation): string {
  return spliceChords(body, location, 1);
}

export function replaceChord(body: string, location: ChordLocation, content: string): string {
  const chord = getChordLine(body, location.lineIndex).chords[location.chordIndex];
  return chord ? spliceChords(body, location, 1, { ...chord, content }) : body;
}

/** `target` refers to `body` before the move. */
export function moveChord(body: string, source: ChordLocation, target: ChordPosition): string {
  const chord = getChordLine(body, source.lineIndex).chords[source.chordIndex];
  const remainingBody = removeChord(body, source);
  if (!chord || remainingBody === body) return body;

  const isAfterSource =
    target.lineIndex === source.lineIndex && target.chordIndex > source.chordIndex;
  const chordIndex = target.chordIndex - (isAfterSource ? 1 : 0);
  const movedBody = insertChord(remainingBody, { ...target, chordIndex }, chord.content);
  return movedBody === remainingBody ? body : movedBody;
}

/** Moves a chord by one character. Returns null at either end of its line. */
export function nudgeChord(
  body: string,
  location: ChordLocation,
  direction: -1 | 1,
): { body: string; location: ChordLocation } | null {
  const { lineIndex } = location;
  const line = getChordLine(body, lineIndex);
  const chord = line.chords[location.chordIndex];
  if (!chord) return null;

  const endOffset = getEndOffset(line);
  const offsets = [...getCharacterOffsets(line.lyrics.slice(0, endOffset)), endOffset];
  const isForward = direction > 0;
  const offset = isForward
    ? offsets.find(candidate => candidate > chord.offset)
    : offsets.reverse().find(candidate => candidate < chord.offset);
  if (offset === undefined) return null;

  // The chord stays on its own side of the chords that are already at `offset`.
  const precedingLimit = isForward ? offset : offset + 1;
  const chordIndex = line.chords.filter(other => other.offset < precedingLimit).length;
  const movedBody = moveChord(body, location, { lineIndex, chordIndex, offset });
  if (movedBody === body) return null;
  return { body: movedBody, location: { lineIndex, chordIndex: chordIndex - (isForward ? 1 : 0) } };
}
