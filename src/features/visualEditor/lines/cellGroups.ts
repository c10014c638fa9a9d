import type { LineCell } from '../../../chart';

/** The cells below one chord, or a run without a chord. Only the first cell can have one. */
export type CellColumn = LineCell[];

// A chip's padding is about as wide as this many characters of lyrics.
const CHIP_PADDING_CHARACTERS = 3;
const LYRIC_CHARACTERS_PER_CHORD_CHARACTER = 1.4;
const MAX_OVERHANG_CHARACTERS = 14;

function endsMidWord(column: CellColumn): boolean {
  return /\S$/.test(column[column.length - 1]?.text ?? '');
}

function isNarrowerThanChord(column: CellColumn): boolean {
  const chord = column[0]?.chord;
  if (!chord) return false;
  const chipLength =
    chord.content.length * LYRIC_CHARACTERS_PER_CHORD_CHARACTER + CHIP_PADDING_CHARACTERS;
  const textLength = column.reduce((sum, cell) => sum + cell.text.length, 0);
  return textLength < Math.min(chipLength, MAX_OVERHANG_CHARACTERS);
}

/** Groups cells into the units that wrap together: a word, and short words below its chord. */
export function groupCells(cells: LineCell[]): CellColumn[][] {
  const words: CellColumn[][] = [];
  for (const cell of cells) {
    const word = words[words.length - 1] ?? [];
    const column = word[word.length - 1] ?? [];
    if (!cell.chord && (endsMidWord(column) || isNarrowerThanChord(column))) column.push(cell);
    else if (endsMidWord(column)) word.push([cell]);
    else words.push([[cell]]);
  }
  return words;
}
