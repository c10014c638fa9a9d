import type { Note } from '../../api';
import { type Chart, createDisplayChart, type DisplayLine, type DisplayOptions } from '../../chart';

/** The text of each line that can hold a note, by line index, in ascending order. */
export type LineTexts = ReadonlyMap<number, string>;

export interface AnchoredNotes {
  /** Whole-song notes, then the line notes whose line is gone. */
  songNotes: Note[];
  notesByLineIndex: ReadonlyMap<number, Note[]>;
}

function listLines(chart: Chart, options: DisplayOptions): DisplayLine[] {
  return createDisplayChart(chart, options).sections.flatMap(section => section.lines);
}

function formatLine(line: DisplayLine): string {
  if (line.type === 'comment') return line.text;
  if (line.type !== 'lyrics') return '';
  const texts = line.segments.flatMap(({ label, text }) => [
    label.map(part => (part.type === 'superscript' ? `(${part.text})` : part.text)).join(''),
    text.trim(),
  ]);
  return texts.filter(Boolean).join(' ');
}

/** Each line's lyric without chords. A chord-only line gives its chords, as `options` show them. */
export function getLineTexts(chart: Chart, options: DisplayOptions): LineTexts {
  const chordMode = options.mode === 'lyrics' ? 'chords' : options.mode;
  // The lyrics mode omits chord-only lines, and its entries replace those of all other lines.
  const lines = [
    ...listLines(chart, { ...options, mode: chordMode }),
    ...listLines(chart, { ...options, mode: 'lyrics' }),
  ];
  const entries = lines.map(line => [line.lineIndex, formatLine(line)] as const);
  return new Map(entries.filter(([, text]) => text !== ''));
}

/** The values for `Note.lineText`. Chord-only lines use numbers, which are equal in every key. */
export function getAnchorTexts(chart: Chart, writtenKey: string): LineTexts {
  return getLineTexts(chart, {
    writtenKey,
    displayKey: writtenKey,
    capo: 0,
    spelling: 'byKey',
    notation: 'english',
    mode: 'numbers',
  });
}

/** A correction of case, diacritics, punctuation or spacing leaves the key unchanged. */
function createMatchKey(lineText: string): string {
  return lineText
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#]/gu, '');
}

/** A tie goes to the later line, because edits add lines more often than they remove them. */
function findNearestLineIndex(matchKeys: LineTexts, { lineIndex, lineText }: Note): number | null {
  if (lineIndex === null) return null;
  const noteKey = createMatchKey(lineText);
  const matches = Array.from(matchKeys.keys()).filter(index => matchKeys.get(index) === noteKey);
  matches.sort((a, b) => Math.abs(a - lineIndex) - Math.abs(b - lineIndex) || b - a);
  return matches[0] ?? null;
}

/** Assigns each line note to the nearest line that has its `lineText`. */
export function anchorNotes(notes: readonly Note[], anchorTexts: LineTexts): AnchoredNotes {
  const songNotes = notes.filter(note => note.lineIndex === null);
  const lineNotes = notes.filter(note => note.lineIndex !== null);
  const notesByLineIndex = new Map<number, Note[]>();
  if (lineNotes.length === 0) return { songNotes, notesByLineIndex };

  const matchKeys = new Map(
    Array.from(anchorTexts, ([lineIndex, text]) => [lineIndex, createMatchKey(text)]),
  );
  for (const note of lineNotes) {
    const lineIndex = findNearestLineIndex(matchKeys, note);
    if (lineIndex === null) songNotes.push(note);
    else notesByLineIndex.set(lineIndex, [...(notesByLineIndex.get(lineIndex) ?? []), note]);
  }
  return { songNotes, notesByLineIndex };
}
