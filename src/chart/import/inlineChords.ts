import { parseDirective } from '../syntax';
import { acceptsChords, bracketChordLine, isChordLine, mergeChordLine } from './chordLines';
import { removeExtraBlankLines } from './lineSpacing';
import { splitNormalizedLines } from './normalizeText';
import type { SourceLine, TextLine } from './sourceLines';
import { isInstrumentalKind } from './vocabulary';

const LOWER_CASE_CHORD = /(?:^| )[b-h](?:is|#)?7?(?: |$)/;

/** `a` alone is a lyric, unless the chart writes its other minor chords in lower case too. */
function getChordLineFlags(texts: string[]): boolean[] {
  const chordLineFlags = texts.map(isChordLine);
  const hasLowerCaseChords = texts.some(
    (text, index) => chordLineFlags[index] && LOWER_CASE_CHORD.test(text),
  );
  if (!hasLowerCaseChords) return chordLineFlags;
  return texts.map(
    (text, index) => chordLineFlags[index] || (text.trim() === 'a' && !chordLineFlags[index - 1]),
  );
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

function mergeChordLines(lines: SourceLine[]): SourceLine[] {
  const chordLineFlags = getChordLineFlags(
    lines.map(line => (line.type === 'text' ? line.text : '')),
  );
  let mergedIndex = -1;
  return lines.flatMap((line, index): SourceLine[] => {
    if (index === mergedIndex) return [];
    if (line.type !== 'text' || !chordLineFlags[index]) return [line];

    const next = lines[index + 1];
    if (next?.type !== 'text' || !belongsToLyrics(line, next, lines[index - 1])) {
      return [{ ...line, text: bracketChordLine(line.text) }];
    }
    mergedIndex = index + 1;
    const mergedText = mergeChordLine(line.text, next.text);
    // A chord above the label belongs to the first syllable, not to the spaces that replaced it.
    const text = next.label ? mergedText.replace(/^ *(\[[^\]]+\]) +/, '$1') : mergedText;
    return [{ type: 'text', label: line.label ?? next.label, text }];
  });
}

/** Moves each chord line into the lyric line below it, or brackets it when there is none. */
export function inlineChordLines(lines: SourceLine[]): SourceLine[] {
  return mergeChordLines(removeExtraBlankLines(lines));
}

/**
 * Converts the chord lines of a body that has section tags, and changes no other line.
 * A lone `A` or `Am` may be a lyric, so a body without any other chord line is returned as it is.
 */
export function convertChordLines(body: string): string {
  const texts = splitNormalizedLines(body);
  const hasChordLine = texts.some(
    text => !parseDirective(text) && isChordLine(text) && !/^A[ms]?$/.test(text.trim()),
  );
  if (!hasChordLine) return body;

  const lines = texts.map((text): SourceLine => ({
    type: parseDirective(text) ? 'directive' : 'text',
    text,
  }));
  return mergeChordLines(lines)
    .map(line => ('text' in line ? line.text : ''))
    .join('\n');
}
