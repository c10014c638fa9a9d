import { tokenizeBracket } from './bracket';
import type { Chord } from './chord';
import type { Notation } from './notes';
import { BRACKET, parseDirective } from './syntax';

/** Two pitch classes, the lower one first. */
export type RootChange = [number, number];

/** Every chord of `body`, in order. */
export function getChords(body: string, notation: Notation): Chord[] {
  const chords: Chord[] = [];
  for (const line of body.split('\n')) {
    const brackets = line.match(BRACKET);
    if (!brackets || parseDirective(line)) continue;
    for (const token of brackets.flatMap(bracket =>
      tokenizeBracket(bracket.slice(1, -1), notation),
    )) {
      if (token.type === 'chord') chords.push(token.chord);
    }
  }
  return chords;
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
