import type { Accent } from '../../platform/audio';

export interface Tempo {
  bpm: number;
  timeSignature: string;
}

const COMPOUND_TIME_SIGNATURES = ['6/8', '9/8', '12/8'];
const GROUP_SIZE = 3;
const MIN_EIGHTH_NOTE_BPM = 100;

/**
 * Returns the note value that the BPM counts in compound time, or null in any other. Charts give
 * the same 6/8 tempo as 50 dotted quarters or as 150 eighths, so the magnitude decides.
 */
export function getCompoundBeatUnit({
  bpm,
  timeSignature,
}: Tempo): 'dottedQuarter' | 'eighth' | null {
  if (!COMPOUND_TIME_SIGNATURES.includes(timeSignature)) return null;
  return bpm < MIN_EIGHTH_NOTE_BPM ? 'dottedQuarter' : 'eighth';
}

export function getBeatsPerBar(tempo: Tempo): number {
  const noteCount = Number.parseInt(tempo.timeSignature, 10);
  return getCompoundBeatUnit(tempo) === 'dottedQuarter' ? noteCount / GROUP_SIZE : noteCount;
}

export function getAccent(tempo: Tempo, indexInBar: number): Accent {
  if (indexInBar === 0) return 'primary';
  const startsGroup = getCompoundBeatUnit(tempo) === 'eighth' && indexInBar % GROUP_SIZE === 0;
  return startsGroup ? 'secondary' : 'none';
}
