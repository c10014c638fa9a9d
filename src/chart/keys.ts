import { parseChord } from './chord';
import {
  formatNoteName,
  getPitchName,
  spellPitch,
  type Accidentals,
  type Notation,
  type Note,
} from './notes';

export interface Key {
  /** The stored form, with English note names: `G`, `Bb`, `F#m`. */
  name: string;
  tonic: Note;
  isMinor: boolean;
}

export const MAJOR_KEYS: readonly string[] = 'C Db D Eb E F F# G Ab A Bb B'.split(' ');
export const MINOR_KEYS: readonly string[] = 'Cm C#m Dm Ebm Em Fm F#m Gm G#m Am Bbm Bm'.split(' ');

const C_MAJOR: Key = { name: 'C', tonic: { pitch: 0, name: 'C' }, isMinor: false };
const NATURAL_FLAT_KEYS = ['F', 'Dm', 'Gm', 'Cm', 'Fm'];
const RELATIVE_MAJOR_SEMITONES = 3;

const MAJOR_KEY_TRIAD_SEMITONES = [0, 2, 4, 5, 7, 9];
const MINOR_KEY_TRIAD_SEMITONES = [0, 3, 5, 7, 8, 10];
// The tonic, subdominant and dominant have the key's mode, and the other triads the opposite one.
const PRIMARY_TRIAD_SEMITONES = [0, 5, 7];

/** Reads a key as people write it (`F#m`, `Hmi`, `Es`, `d`). Returns null for other text. */
export function parseKey(text: string, notation: Notation = 'english'): Key | null {
  const chord = parseChord(text.trim(), notation);
  if (!chord || chord.extension !== '' || chord.bass) return null;

  const isMinor = chord.minorSuffix !== '';
  return { name: chord.root.name + (isMinor ? 'm' : ''), tonic: chord.root, isMinor };
}

const PICKER_KEYS_BY_NAME = new Map(
  [...MAJOR_KEYS, ...MINOR_KEYS].map(name => [name, parseKey(name)]),
);

/** Reads a stored key. An invalid `key` counts as C major, so that its song still opens. */
export function resolveKey(key: string): Key {
  return PICKER_KEYS_BY_NAME.get(key) ?? parseKey(key) ?? C_MAJOR;
}

/** The pitch class of the tonic: 0 is C. */
export function getKeyPitch(key: string): number {
  return resolveKey(key).tonic.pitch;
}

export function formatKey(key: string, notation: Notation): string {
  const { tonic, isMinor } = resolveKey(key);
  return formatNoteName(tonic.name, notation) + (isMinor ? 'm' : '');
}

/** The twelve keys in the mode of `writtenKey`, indexed by pitch. `writtenKey` keeps its name. */
export function getPickerKeys(writtenKey: string): string[] {
  const { name, tonic, isMinor } = resolveKey(writtenKey);
  const keys = [...(isMinor ? MINOR_KEYS : MAJOR_KEYS)];
  keys[tonic.pitch] = name;
  return keys;
}

/** Moves `key` by `semitones` within the picker keys of `writtenKey`. */
export function transposeKey(key: string, semitones: number, writtenKey: string = key): string {
  return getPitchName(getPickerKeys(writtenKey), getKeyPitch(key) + semitones);
}

export function getRelativeKey(key: string): string {
  const { tonic, isMinor } = resolveKey(key);
  if (isMinor) return getPitchName(MAJOR_KEYS, tonic.pitch + RELATIVE_MAJOR_SEMITONES);
  return getPitchName(MINOR_KEYS, tonic.pitch - RELATIVE_MAJOR_SEMITONES);
}

/** Returns `key`, or its relative key when its mode differs from that of `writtenKey`. */
export function matchKeyMode(key: string, writtenKey: string): string {
  const isSameMode = resolveKey(key).isMinor === resolveKey(writtenKey).isMinor;
  return isSameMode ? key : transposeKey(getRelativeKey(key), 0, writtenKey);
}

export function getKeyAccidentals(key: string): Accidentals {
  return key.includes('b') || NATURAL_FLAT_KEYS.includes(key) ? 'flats' : 'sharps';
}

/** The six major and minor triads of `key` in scale order: `G Am Bm C D Em`. */
export function getDiatonicChords(key: string, notation: Notation): string[] {
  const { tonic, isMinor } = resolveKey(key);
  return (isMinor ? MINOR_KEY_TRIAD_SEMITONES : MAJOR_KEY_TRIAD_SEMITONES).map(semitones => {
    const root = spellPitch(tonic.pitch + semitones, getKeyAccidentals(key));
    const isMinorTriad = PRIMARY_TRIAD_SEMITONES.includes(semitones) ? isMinor : !isMinor;
    return formatNoteName(root, notation) + (isMinorTriad ? 'm' : '');
  });
}
