/** Decides only how a plain `B` is read and written: B natural in `english`, B flat in `german`. */
export type Notation = 'english' | 'german';

export type Accidentals = 'sharps' | 'flats';

export interface Note {
  /** Pitch class: 0 is C, 11 is B natural. */
  pitch: number;
  /** English name with the author's choice of sharp or flat, such as `Cb` or `F#`. */
  name: string;
}

export const SEMITONES_PER_OCTAVE = 12;
export const ACCIDENTAL_SIGNS: Record<Accidentals, string> = { sharps: '#', flats: 'b' };

/** Regular expression source that matches every text that `parseNote` accepts. */
export const NOTE_PATTERN = '[AaEe]s|[CDFGHBcdfghb]es|[AC-Hac-h]is|[A-Ha-h][#b♯♭]?';

const NOTE_NAMES = {
  sharps: ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'],
  flats: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'],
};
const ACCIDENTAL_SEMITONES = { '': 0, '#': 1, b: -1 };
const SHARP_SIGNS = ['#', '♯', 'is'];

// Bounded, because NOTE_PATTERN matches about 110 texts.
const notesByText: Record<Notation, Record<string, Note>> = { english: {}, german: {} };

export function normalizePitch(semitones: number): number {
  return ((semitones % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

/** Looks `pitch` up in `names`, a table with one entry for each pitch class. */
export function getPitchName(names: readonly string[], pitch: number): string {
  const name = names[normalizePitch(pitch)];
  if (name === undefined) throw new RangeError(`pitch=${pitch} is not an integer`);
  return name;
}

export function spellPitch(pitch: number, accidentals: Accidentals): string {
  return getPitchName(NOTE_NAMES[accidentals], pitch);
}

function parseAccidental(sign: string): keyof typeof ACCIDENTAL_SEMITONES {
  if (sign === '') return '';
  return SHARP_SIGNS.includes(sign) ? '#' : 'b';
}

function createNote(text: string, notation: Notation): Note {
  const isGermanB = notation === 'german' && text.toUpperCase() === 'B';
  const accidental = isGermanB ? 'b' : parseAccidental(text.slice(1));
  const letter = text.charAt(0).toUpperCase().replace('H', 'B');
  const pitch = NOTE_NAMES.sharps.indexOf(letter) + ACCIDENTAL_SEMITONES[accidental];
  return { pitch: normalizePitch(pitch), name: letter + accidental };
}

/** `text` must match `NOTE_PATTERN`. */
export function parseNote(text: string, notation: Notation): Note {
  return (notesByText[notation][text] ??= createNote(text, notation));
}

/** Converts an English note name to `notation`. */
export function formatNoteName(name: string, notation: Notation): string {
  if (notation === 'english') return name;
  return name === 'Bb' ? 'B' : name.replace('B', 'H');
}
