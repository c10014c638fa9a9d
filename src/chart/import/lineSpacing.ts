import { acceptsChords, isChordLine } from './chordLines';
import type { SourceLine } from './sourceLines';

/** Copying from web pages and word processors can add a blank line after every line or chord line. */
export function removeExtraBlankLines(lines: SourceLine[]): SourceLine[] {
  const texts = lines.map(line => (line.type === 'text' ? line.text : ''));
  const isBlankAt = (index: number): boolean => (lines[index]?.type ?? 'blank') === 'blank';
  if (!isBlankAt(texts.findIndex(isChordLine) + 1)) return lines;

  const chordIndexes = texts.flatMap((text, index) => (isChordLine(text) ? [index] : []));
  if (chordIndexes.length < 2) return lines;

  if (lines.every((_line, index) => isBlankAt(index) || isBlankAt(index + 1))) {
    return lines.filter((_line, index) => !isBlankAt(index) || isBlankAt(index - 1));
  }
  const isEveryChordLineDetached = chordIndexes.every(
    index => isBlankAt(index + 1) && acceptsChords(texts[index + 2] ?? ''),
  );
  // A second lyric line means a whole stanza, and so the chords above it are an interlude.
  const precedesStanza = chordIndexes.some(index => acceptsChords(texts[index + 3] ?? ''));
  if (!isEveryChordLineDetached || precedesStanza) return lines;

  const blankIndexes = new Set(chordIndexes.map(index => index + 1));
  return lines.filter((_line, index) => !blankIndexes.has(index));
}
