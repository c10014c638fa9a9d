import type { ChartLanguage } from '../import';
import { getEndOffset, parseChordLine } from './chordLine';
import { getSyllableOffsets } from './syllables';

/** A part of a line that accepts a chord: a syllable, a chord without lyrics, or the line's end. */
export interface LineCell {
  offset: number;
  /** The index that a chord inserted here gets among the chords of the line. */
  chordIndex: number;
  text: string;
  chord: { index: number; content: string } | null;
}

/** Splits `line` at its syllables and chords. The last cell is always the empty end of the line. */
export function getLineCells(line: string, language: ChartLanguage): LineCell[] {
  const { lyrics, chords } = parseChordLine(line);
  const starts = [...getSyllableOffsets(lyrics, language), ...chords.map(chord => chord.offset)];
  const offsets = Array.from(new Set(starts)).sort((left, right) => left - right);
  const endOffset = getEndOffset({ lyrics, chords });
  const cells: LineCell[] = [];
  let chordIndex = 0;

  offsets.forEach((offset, offsetIndex) => {
    const syllable = lyrics.slice(offset, offsets[offsetIndex + 1] ?? endOffset);
    const offsetChords = chords.filter(chord => chord.offset === offset);
    if (offsetChords.length === 0) cells.push({ offset, chordIndex, text: syllable, chord: null });

    for (const { content } of offsetChords) {
      const index = chordIndex++;
      const text = chords[chordIndex]?.offset === offset ? '' : syllable;
      // A new chord takes the syllable from its chord, but goes before a chord without lyrics.
      const insertionIndex = text.trim() === '' ? index : chordIndex;
      cells.push({ offset, chordIndex: insertionIndex, text, chord: { index, content } });
    }
  });
  return [...cells, { offset: endOffset, chordIndex, text: '', chord: null }];
}
