export { tokenizeBracket, type BracketToken } from './bracket';
export { MAX_CAPO_FRET, suggestCapo } from './capo';
export type { Chord } from './chord';
export * from './display';
export * from './edit';
export * from './exportChart';
export * from './import';
export {
  formatKey,
  getDiatonicChords,
  getKeyAccidentals,
  getKeyPitch,
  getPickerKeys,
  getRelativeKey,
  MAJOR_KEYS,
  matchKeyMode,
  MINOR_KEYS,
  parseKey,
  transposeKey,
  type Key,
} from './keys';
export {
  ACCIDENTAL_SIGNS,
  formatNoteName,
  SEMITONES_PER_OCTAVE,
  spellPitch,
  type Accidentals,
  type Notation,
  type Note,
} from './notes';
export * from './parseChart';
export * from './progression';
export { getLyricLines, parseDirective } from './syntax';
export { getSemitoneShift, transposeBody, type Spelling } from './transpose';
