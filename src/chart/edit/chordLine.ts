import { BRACKET } from '../syntax';

export interface LineChord {
  /** Index in the line's lyrics of the character below the chord. */
  offset: number;
  /** The text between the brackets, which may hold several chords or a word. */
  content: string;
}

/** A lyric line with its brackets taken out. `chords` are ordered by `offset`. */
export interface ChordLine {
  lyrics: string;
  chords: LineChord[];
}

export function parseChordLine(line: string): ChordLine {
  const chords: LineChord[] = [];
  let lyrics = '';
  // Splitting on a capturing pattern alternates lyrics and bracket contents.
  line.split(BRACKET).forEach((part, index) => {
    if (index % 2 === 0) lyrics += part;
    else chords.push({ offset: lyrics.length, content: part });
  });
  return { lyrics, chords };
}

/** The exact inverse of `parseChordLine`. */
export function formatChordLine({ lyrics, chords }: ChordLine): string {
  const segments = chords.map(
    ({ offset, content }, index) =>
      `[${content}]${lyrics.slice(offset, chords[index + 1]?.offset)}`,
  );
  return lyrics.slice(0, chords[0]?.offset) + segments.join('');
}

/** The offset after the last word and the last chord, before trailing white space. */
export function getEndOffset({ lyrics, chords }: ChordLine): number {
  return Math.max(lyrics.trimEnd().length, chords[chords.length - 1]?.offset ?? 0);
}
