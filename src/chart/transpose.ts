import { tokenizeBracket } from './bracket';
import { parseChord, type Chord } from './chord';
import {
  formatKey,
  getKeyAccidentals,
  getKeyPitch,
  matchKeyMode,
  parseKey,
  transposeKey,
} from './keys';
import {
  formatNoteName,
  normalizePitch,
  spellPitch,
  type Accidentals,
  type Notation,
  type Note,
} from './notes';
import { BRACKET, parseDirective } from './syntax';

export type Spelling = 'byKey' | Accidentals;

export interface TransposeOptions {
  sourceKey: string;
  targetKey: string;
  notation: Notation;
}

export interface Transposition {
  semitones: number;
  accidentals: Accidentals | 'asWritten';
  notation: Notation;
}

const LEADING_ACCIDENTAL = /^[#b♯♭]/;

/** The upward distance from `sourceKey` to `targetKey`: 0 to 11. */
export function getSemitoneShift(sourceKey: string, targetKey: string): number {
  return normalizePitch(getKeyPitch(targetKey) - getKeyPitch(sourceKey));
}

export function createTransposition(
  { sourceKey, targetKey, notation }: TransposeOptions,
  spelling: Spelling = 'byKey',
): Transposition {
  const keyAccidentals = sourceKey === targetKey ? 'asWritten' : getKeyAccidentals(targetKey);
  return {
    semitones: getSemitoneShift(sourceKey, targetKey),
    accidentals: spelling === 'byKey' ? keyAccidentals : spelling,
    notation,
  };
}

function transposeNote(note: Note, { semitones, accidentals, notation }: Transposition): string {
  if (accidentals === 'asWritten') return formatNoteName(note.name, notation);
  return formatNoteName(spellPitch(note.pitch + semitones, accidentals), notation);
}

export function transposeChord(chord: Chord, transposition: Transposition): string {
  const root = transposeNote(chord.root, transposition);
  const bass = chord.bass ? `/${transposeNote(chord.bass, transposition)}` : '';
  const suffix = chord.minorSuffix + chord.extension;
  // Without parentheses, `F#b9` a semitone up would read as a chord on G flat.
  const isAmbiguous = root.length === 1 && LEADING_ACCIDENTAL.test(suffix);
  return root + (isAmbiguous ? `(${suffix})` : suffix) + bass;
}

function transposeBracket(content: string, transposition: Transposition): string {
  const chord = parseChord(content, transposition.notation);
  if (chord) return `[${transposeChord(chord, transposition)}]`;

  let text = '';
  for (const token of tokenizeBracket(content, transposition.notation)) {
    text += token.type === 'chord' ? transposeChord(token.chord, transposition) : token.text;
  }
  return `[${text}]`;
}

/** The returned function transposes each distinct bracket once. */
function createLineTransposer(options: TransposeOptions): (line: string) => string {
  const transposition = createTransposition(options);
  const results = new Map<string, string>();

  function replaceBracket(_bracket: string, content: string): string {
    const cachedResult = results.get(content);
    if (cachedResult) return cachedResult;
    const result = transposeBracket(content, transposition);
    results.set(content, result);
    return result;
  }
  return line => line.replace(BRACKET, replaceBracket);
}

/** Rewrites the chords and `{key}` directives of `body`. Every other character stays. */
export function transposeBody(body: string, options: TransposeOptions): string {
  const { sourceKey, notation } = options;
  const targetKey = matchKeyMode(options.targetKey, sourceKey);
  if (targetKey === sourceKey) return body;

  const semitones = getSemitoneShift(sourceKey, targetKey);
  let transposeLine = createLineTransposer({ sourceKey, targetKey, notation });
  const lines = body.split('\n').map(line => {
    const directive = parseDirective(line);
    if (!directive) return transposeLine(line);

    const key = directive.name === 'key' ? parseKey(directive.value, notation) : null;
    if (!key) return line;
    const transposedKey = transposeKey(key.name, semitones);
    transposeLine = createLineTransposer({
      sourceKey: key.name,
      targetKey: transposedKey,
      notation,
    });
    return line.replace(/\{[^}]*\}/, `{key: ${formatKey(transposedKey, notation)}}`);
  });
  return lines.join('\n');
}
