import { transposeKey } from './keys';

export interface CapoSuggestion {
  fret: number;
  shapeKey: string;
}

export const MAX_CAPO_FRET = 11;

// Keys whose main chords need few barres on a guitar.
const OPEN_SHAPE_KEYS = ['G', 'C', 'D', 'Em', 'Am', 'Dm'];

/** The lowest fret that plays `key` with open shapes, or null when `key` already has them. */
export function suggestCapo(key: string): CapoSuggestion | null {
  if (OPEN_SHAPE_KEYS.includes(key)) return null;

  for (let fret = 1; fret <= MAX_CAPO_FRET; fret++) {
    const shapeKey = transposeKey(key, -fret);
    if (OPEN_SHAPE_KEYS.includes(shapeKey)) return { fret, shapeKey };
  }
  return null;
}
