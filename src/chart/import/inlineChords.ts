import { acceptsChords, bracketChordLine, isChordLine, mergeChordLine } from './chordLines';
import type { SourceLine, TextLine } from './sourceLines';
import { isInstrumentalKind } from './vocabulary';

function isChordSourceLine(line: SourceLine | undefined): boolean {
  return line?.type === 'text' && isChordLine(line.text);
}

/** Copying from some web pages and word processors adds a blank line after every line. */
function removeDoubleSpacing(lines: SourceLine[]): SourceLine[] {
  const isBlankAt = (index: number): boolean => (lines[index]?.type ?? 'blank') === 'blank';
  const isDoubleSpaced =
    lines.every((_line, index) => isBlankAt(index) || isBlankAt(index + 1)) &&
    lines.filter(isChordSourceLine).length > 1;
  if (!isDoubleSpaced) return lines;
  return lines.filter((_line, index) => !isBlankAt(index) || isBlankAt(index - 1));
}

function belongsToLyrics(chordLine: TextLine, lyricLine: TextLine, previous?: SourceLine): boolean {
  if (!acceptsChords(lyricLine.text)) return false;
  // Chords between two labels are the content of the first one.
  if (lyricLine.label) return !chordLine.label && !isInstrumentalHeading(previous);
  return !chordLine.label || !isInstrumentalKind(chordLine.label.kind);
}

function isInstrumentalHeading(line: SourceLine | undefined): boolean {
  return line?.type === 'label' && isInstrumentalKind(line.label.kind);
}

/** Moves each chord line into the lyric line below it, or brackets it when there is none. */
export function inlineChordLines(sourceLines: SourceLine[]): SourceLine[] {
  const lines = removeDoubleSpacing(sourceLines);
  let mergedIndex = -1;
  return lines.flatMap((line, index): SourceLine[] => {
    if (index === mergedIndex) return [];
    if (line.type !== 'text' || !isChordLine(line.text)) return [line];

    const next = lines[index + 1];
    if (next?.type !== 'text' || !belongsToLyrics(line, next, lines[index - 1])) {
      return [{ ...line, text: bracketChordLine(line.text) }];
    }
    mergedIndex = index + 1;
    const text = mergeChordLine(line.text, next.text);
    return [{ type: 'text', label: line.label ?? next.label, text }];
  });
}
