import { tokenizeBracket } from '../bracket';
import type { Chord } from '../chord';
import { getDiatonicChords } from '../keys';
import type { Notation } from '../notes';
import { getChords } from '../progression';
import { transposeChord } from '../transpose';
import { parseChordLine } from './chordLine';

export function formatChord(chord: Chord, notation: Notation): string {
  return transposeChord(chord, { semitones: 0, accidentals: 'asWritten', notation });
}

/** Renames the chords of a bracket without changing their pitch. Words and separators stay. */
export function convertNotation(content: string, source: Notation, target: Notation): string {
  return tokenizeBracket(content.trim(), source)
    .map(token => (token.type === 'chord' ? formatChord(token.chord, target) : token.text))
    .join('');
}

export function isValidBracketContent(content: string): boolean {
  return parseChordLine(`[${content}]`).chords[0]?.content === content;
}

/** The triads of `key`, then the other chords of `body`. A triad keeps the body's minor suffix. */
export function getPaletteChords(body: string, key: string, notation: Notation): string[] {
  const writtenNames = new Map<string, string>();
  for (const chord of getChords(body, notation)) {
    const name = formatChord({ ...chord, minorSuffix: chord.minorSuffix && 'm' }, notation);
    if (!writtenNames.has(name)) writtenNames.set(name, formatChord(chord, notation));
  }
  const triads = getDiatonicChords(key, notation);
  // Sorted by name, so that moving a chord in the body does not reorder the palette.
  const names = new Set([...triads, ...Array.from(writtenNames.keys()).sort()]);
  return Array.from(names, name => writtenNames.get(name) ?? name);
}
