import type { Note, Song } from '../../api';
import { type DisplayOptions, parseChart } from '../../chart';
import { anchorNotes, getAnchorTexts, getLineTexts } from './noteAnchors';

export interface NoteLine {
  lineIndex: number;
  /** The value for `Note.lineText`. */
  lineText: string;
  /** The line in the user's key and note names. */
  quote: string;
  sectionName: string;
}

/** A stored note, or the position of a new one. */
export interface NoteTarget {
  songId: string;
  /** Absent for a whole-song note and for a note whose line is gone. */
  line?: NoteLine;
  note?: Note;
}

export interface DisplayedSong {
  song: Song;
  options: DisplayOptions;
}

export function listNoteLines({ song, options }: DisplayedSong): NoteLine[] {
  const chart = parseChart(song.body, song.notation);
  const quotes = getLineTexts(chart, options);
  return Array.from(getAnchorTexts(chart, song.key), ([lineIndex, lineText]) => ({
    lineIndex,
    lineText,
    quote: quotes.get(lineIndex) ?? lineText,
    sectionName: chart.sections.find(section => lineIndex < section.lineEnd)?.name ?? '',
  }));
}

/** Returns the target of each note, in the order of the chart. */
export function listNoteTargets(notes: readonly Note[], lines: NoteLine[]): NoteTarget[] {
  const anchorTexts = new Map(lines.map(line => [line.lineIndex, line.lineText]));
  const { songNotes, notesByLineIndex } = anchorNotes(notes, anchorTexts);
  return [
    ...songNotes.map(note => ({ songId: note.songId, note })),
    ...lines.flatMap(line => {
      const lineNotes = notesByLineIndex.get(line.lineIndex) ?? [];
      return lineNotes.map(note => ({ songId: note.songId, line, note }));
    }),
  ];
}
