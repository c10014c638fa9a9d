import type { Chord } from '../chord';
import { MAJOR_KEYS, MINOR_KEYS, resolveKey, type Key } from '../keys';
import { normalizePitch } from '../notes';

interface Triad {
  pitch: number;
  isMinor: boolean;
  count: number;
}

/** Added to a key's mean triad fit, which is between 0 and 1. */
interface KeyWeights {
  firstChord: number;
  lastChord: number;
  minorKey: number;
}

export const DEFAULT_KEY = 'C';

const CANDIDATE_KEYS = [...MAJOR_KEYS, ...MINOR_KEYS].map(resolveKey);

// How typical a triad is of a key, from 0 to 1, indexed by its semitones above the tonic.
const MAJOR_KEY_FIT = {
  major: [1, 0, 0.4, 0.1, 0.3, 1, 0, 1, 0.1, 0.2, 0.4, 0],
  minor: [0, 0, 0.9, 0, 0.8, 0.3, 0, 0.2, 0, 0.9, 0, 0.1],
};
const MINOR_KEY_FIT = {
  major: [0.1, 0.1, 0.2, 0.9, 0, 0.4, 0, 1, 0.9, 0, 0.9, 0],
  minor: [1, 0, 0.2, 0, 0, 1, 0, 0.9, 0, 0, 0, 0],
};
const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const MINOR_SCALE_SEMITONES = [0, 2, 3, 5, 7, 8, 10];
const SCALE_BASS_FIT = 0.5;

// Slovak and Czech charts start on the tonic far more often than English ones do.
const SLOVAK_CZECH_WEIGHTS: KeyWeights = { firstChord: 0.4, lastChord: 0.04, minorKey: 0 };
const DEFAULT_WEIGHTS: KeyWeights = { firstChord: 0.1, lastChord: 0.04, minorKey: -0.05 };
const SLOVAK_CZECH_LETTER = /[čďěľňřšťůýž]/;

function isMinorChord(chord: Chord): boolean {
  return chord.minorSuffix !== '';
}

function countTriads(chords: Chord[]): Triad[] {
  const triads = new Map<string, Triad>();
  for (const chord of chords) {
    const { pitch } = chord.root;
    const isMinor = isMinorChord(chord);
    const id = `${pitch} ${isMinor}`;
    triads.set(id, { pitch, isMinor, count: (triads.get(id)?.count ?? 0) + 1 });
  }
  return Array.from(triads.values());
}

function getTriadFit(triad: Triad, key: Key): number {
  const table = key.isMinor ? MINOR_KEY_FIT : MAJOR_KEY_FIT;
  const fits = triad.isMinor ? table.minor : table.major;
  return fits[normalizePitch(triad.pitch - key.tonic.pitch)] ?? 0;
}

function isTonicChord(chord: Chord | undefined, key: Key): boolean {
  return chord?.root.pitch === key.tonic.pitch && isMinorChord(chord) === key.isMinor;
}

function isInScale(pitch: number, key: Key): boolean {
  const scale = key.isMinor ? MINOR_SCALE_SEMITONES : MAJOR_SCALE_SEMITONES;
  return scale.includes(normalizePitch(pitch - key.tonic.pitch));
}

/** The summed fit of the distinct triads and bass notes of `chords` in the key that suits them best. */
export function getBestKeyFit(chords: Chord[]): number {
  const triads = countTriads(chords);
  const bassPitches = Array.from(new Set(chords.flatMap(chord => chord.bass?.pitch ?? [])));
  const fits = CANDIDATE_KEYS.map(
    key =>
      triads.reduce((sum, triad) => sum + getTriadFit(triad, key), 0) +
      bassPitches.filter(pitch => isInScale(pitch, key)).length * SCALE_BASS_FIT,
  );
  return Math.max(...fits);
}

function scoreKey(key: Key, chords: Chord[], triads: Triad[], weights: KeyWeights): number {
  let score = key.isMinor ? weights.minorKey : 0;
  for (const triad of triads) {
    score += (getTriadFit(triad, key) * triad.count) / chords.length;
  }
  if (isTonicChord(chords[0], key)) score += weights.firstChord;
  if (isTonicChord(chords[chords.length - 1], key)) score += weights.lastChord;
  return score;
}

/** The most likely key of `chords`, spelled as they spell its tonic. */
export function suggestKey(chords: Chord[], lyricLines: string[]): string {
  const isSlovakOrCzech = lyricLines.some(line => SLOVAK_CZECH_LETTER.test(line));
  const weights = isSlovakOrCzech ? SLOVAK_CZECH_WEIGHTS : DEFAULT_WEIGHTS;
  const triads = countTriads(chords);
  const scores = CANDIDATE_KEYS.map(key => scoreKey(key, chords, triads, weights));
  const key = CANDIDATE_KEYS[scores.indexOf(Math.max(...scores))] ?? resolveKey(DEFAULT_KEY);
  const tonic = chords.find(chord => isTonicChord(chord, key))?.root ?? key.tonic;
  return tonic.name + (key.isMinor ? 'm' : '');
}
