import type { Accent } from '../../platform/audio';

const COMPOUND_GROUP_SIZE = 3;

/** The BPM counts the written note value, so a bar of 6/8 has six beats. */
export function getBeatsPerBar(timeSignature: string): number {
  return Number.parseInt(timeSignature, 10);
}

export function hasEighthNoteBeat(timeSignature: string): boolean {
  return timeSignature.endsWith('/8');
}

/** In 6/8, 9/8 and 12/8 each later group of three starts with a secondary accent. */
export function getAccent(timeSignature: string, indexInBar: number): Accent {
  if (indexInBar === 0) return 'primary';
  const isCompound = getBeatsPerBar(timeSignature) % COMPOUND_GROUP_SIZE === 0;
  return isCompound && indexInBar % COMPOUND_GROUP_SIZE === 0 ? 'secondary' : 'none';
}
