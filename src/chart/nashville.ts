import type { Chord } from './chord';
import { getPitchName } from './notes';

export interface NashvilleNumber {
  /** The scale degree, with `m` for a minor chord. */
  degree: string;
  extension: string;
  /** The bass degree with its slash, or empty. */
  bass: string;
}

const DEGREES = ['1', 'b2', '2', 'b3', '3', '4', '#4', '5', 'b6', '6', 'b7', '7'];

export function getNashvilleNumber(chord: Chord, tonicPitch: number): NashvilleNumber {
  return {
    degree: getPitchName(DEGREES, chord.root.pitch - tonicPitch) + (chord.minorSuffix ? 'm' : ''),
    extension: chord.extension,
    bass: chord.bass ? `/${getPitchName(DEGREES, chord.bass.pitch - tonicPitch)}` : '',
  };
}
