import type { Chord } from './chord';
import type { Notation } from './notes';
import { parseChart } from './parseChart';

/** Two pitch classes, the lower one first. */
export type RootChange = [number, number];

/** Every chord of `body`, in order. */
export function getChords(body: string, notation: Notation): Chord[] {
  return parseChart(body, notation)
    .sections.flatMap(section => section.lines)
    .flatMap(line => (line.type === 'lyrics' ? line.segments : []))
    .flatMap(segment => segment.tokens)
    .flatMap(token => (token.type === 'chord' ? [token.chord] : []));
}

/** The distinct pairs of roots that follow each other in `body`, in either direction. */
export function getRootChanges(body: string, notation: Notation): RootChange[] {
  const changes = new Map<string, RootChange>();
  let previousPitch: number | null = null;
  for (const { root } of getChords(body, notation)) {
    if (previousPitch !== null && previousPitch !== root.pitch) {
      const change: RootChange =
        previousPitch < root.pitch ? [previousPitch, root.pitch] : [root.pitch, previousPitch];
      changes.set(change.join(), change);
    }
    previousPitch = root.pitch;
  }
  return Array.from(changes.values());
}
