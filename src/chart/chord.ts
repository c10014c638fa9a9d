import { NOTE_PATTERN, parseNote, type Notation, type Note } from './notes';

export interface Chord {
  root: Note;
  /** `m`, `mi` or `min` as typed, `m` for a lower-case root, and empty when not minor. */
  minorSuffix: string;
  /** The rest of the suffix, as typed. */
  extension: string;
  bass: Note | null;
}

export interface ChordMatch {
  text: string;
  chord: Chord;
}

const MINOR = '[Mm]in|[Mm]i|m(?!aj|a\\d)';
const QUALITY = '[Mm]aj|MAJ|[Mm]a(?=\\d)|M|[Ss]us|SUS|[Aa]dd|dim|aug|alt|omit|no(?=[35])|o(?=7)';
const SUFFIX_PART = `${QUALITY}|[\\d#b♯♭+°ºøΔ∆^]`;
// Before a letter, `-` separates two chords: `C-G`.
const MINUS = '-(?![A-Za-z>-])';
const SLASH_INTERVAL = '/(?=[#b+-]?\\d|maj|add|sus)';
// Bounded repetition keeps the cost of a failed match constant.
const GROUP = `\\((?:${SUFFIX_PART}|[-,/]){1,12}\\)`;
const EXTENSION = `(?:${SUFFIX_PART}|${MINUS}|${SLASH_INTERVAL}|${GROUP}){0,12}`;

/** Regular expression source for one separator between the chords of a bracket. */
export const SEPARATOR_PATTERN = "[\\s|(),;:*/\\\\>~–—→…-]|\\.{2,3}|['’](?!\\w)";

const CHORD = new RegExp(
  `(${NOTE_PATTERN})(${MINOR})?(${EXTENSION})(?:/(${NOTE_PATTERN}))?(?=$|${SEPARATOR_PATTERN})`,
  'y',
);

export function hasLowerCaseRoot(chordText: string): boolean {
  const letter = chordText.charAt(0);
  return letter >= 'a' && letter <= 'h';
}

/** Reads the chord that starts at `index` and ends at a separator or at the end of `text`. */
export function matchChord(text: string, index: number, notation: Notation): ChordMatch | null {
  CHORD.lastIndex = index;
  const match = CHORD.exec(text);
  if (!match) return null;

  // Array destructuring runs an iterator, which is slow without a JIT compiler.
  const { 0: chordText, 1: root = '', 2: minorSuffix, 3: extension = '', 4: bass } = match;
  const isBassOnly = text.charAt(index - 1) === '/' && chordText === root;
  const impliesMinor = hasLowerCaseRoot(root) && !isBassOnly && !extension.startsWith('dim');
  return {
    text: chordText,
    chord: {
      root: parseNote(root, notation),
      minorSuffix: minorSuffix ?? (impliesMinor ? 'm' : ''),
      extension,
      bass: bass === undefined ? null : parseNote(bass, notation),
    },
  };
}

/** Returns null unless all of `text` is one chord. */
export function parseChord(text: string, notation: Notation): Chord | null {
  const match = matchChord(text, 0, notation);
  return match?.text === text ? match.chord : null;
}
