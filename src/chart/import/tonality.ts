import { tokenizeBracket } from '../bracket';
import { parseChord, type Chord } from '../chord';
import { parseKey } from '../keys';
import { normalizePitch, type Notation } from '../notes';
import { getChords } from '../progression';
import { BRACKET, getLyricLines, parseDirective } from '../syntax';
import { isKeyDirective } from './directives';
import type { Metadata } from './metadata';
import { getBestKeyFit, suggestKey } from './suggestKey';

export interface Tonality {
  key: string;
  notation: Notation;
}

const NOTE_H = /(?:^|\/)h/i;
const NOTE_B_FLAT = /(?:^|\/)[Bb][b♭]/;
const PLAIN_B = /(?:^|\/)[Bb](?![#b♯♭]|es)/;
const NOTE_A_SHARP = /(?:^|\/)A[#♯]/;
const BASS_NOTE = /^\/[A-H][#b]?$/;
const SHARP_TRIAD = /^[A-G][#♯](?!dim)/;
// In the units of getBestKeyFit, where a diatonic triad adds about 1.
const CLEAR_FIT_MARGIN = 0.35;
const CHORD_TONE_BASS_FIT = 0.5;
// A chart that is spelled with sharps would write B flat as `A#`.
const SHARP_SPELLING_FIT = 0.3;
const A_SHARP_FIT = 0.3;
// B natural is the dominant of E, while B flat is a tritone from it.
const RESOLUTION_TO_E_FIT = 0.5;

/** A bass note alone, as in `[/B]`, keeps its slash so that it does not count as a triad. */
function getBracketChordTexts(content: string): string[] {
  if (BASS_NOTE.test(content)) return [content];
  return tokenizeBracket(content, 'english').flatMap(token =>
    token.type === 'chord' ? [token.text] : [],
  );
}

/** The distinct chords and key changes of `body`, as typed. */
function getChordTexts(body: string): string[] {
  const contents = body.split('\n').flatMap(line => {
    const directive = parseDirective(line);
    if (directive) return directive.name === 'key' ? [directive.value] : [];
    return (line.match(BRACKET) ?? []).map(bracket => bracket.slice(1, -1));
  });
  return Array.from(new Set(Array.from(new Set(contents)).flatMap(getBracketChordTexts)));
}

/** Whether the pitch of any chord in `body` depends on the notation. */
export function hasPlainB(body: string): boolean {
  return getChordTexts(body).some(text => PLAIN_B.test(text));
}

/** True for `G/B` read as English and for `Gm/B` read as German. */
function hasChordToneBass({ root, bass, minorSuffix }: Chord): boolean {
  const chordToneSemitones = [minorSuffix === '' ? 4 : 3, 7];
  return bass !== null && chordToneSemitones.includes(normalizePitch(bass.pitch - root.pitch));
}

function getNotationFit(chordTexts: string[], notation: Notation): number {
  const chords = chordTexts.flatMap(text => parseChord(text, notation) ?? []);
  const bassFit = chords.filter(hasChordToneBass).length * CHORD_TONE_BASS_FIT;
  return getBestKeyFit(chords) + bassFit;
}

function alwaysResolvesBToE(body: string): boolean {
  const roots = getChords(body, 'english').map(chord => chord.root.name);
  const nextRoots = roots.filter((root, index) => root !== 'B' && roots[index - 1] === 'B');
  return nextRoots.length > 0 && nextRoots.every(root => root === 'E');
}

/** Evidence for B natural that the set of pitches does not show. */
function getEnglishBonus(body: string): number {
  if (!hasPlainB(body)) return 0;
  const chordTexts = getChordTexts(body);
  let bonus = alwaysResolvesBToE(body) ? RESOLUTION_TO_E_FIT : 0;
  if (chordTexts.some(text => SHARP_TRIAD.test(text))) bonus += SHARP_SPELLING_FIT;
  if (chordTexts.some(text => NOTE_A_SHARP.test(text))) bonus += A_SHARP_FIT;
  return bonus;
}

function detectNotation(body: string, keyText: string, defaultNotation: Notation): Notation {
  const chordTexts = [keyText, ...getChordTexts(body)];
  if (chordTexts.some(text => NOTE_H.test(text))) return 'german';
  if (chordTexts.some(text => NOTE_B_FLAT.test(text))) return 'english';
  if (!chordTexts.some(text => PLAIN_B.test(text))) return defaultNotation;

  const englishFit = getNotationFit(chordTexts, 'english') + getEnglishBonus(body);
  const germanFit = getNotationFit(chordTexts, 'german');
  if (Math.abs(germanFit - englishFit) < CLEAR_FIT_MARGIN) return defaultNotation;
  return germanFit > englishFit ? 'german' : 'english';
}

/** The chords before the first key change, or all chords when none precedes it. */
function getOpeningChords(body: string, notation: Notation): Chord[] {
  const lines = body.split('\n');
  const openingLines = lines.slice(0, Math.max(0, lines.findIndex(isKeyDirective)));
  const chords = getChords(openingLines.join('\n'), notation);
  return chords.length > 0 ? chords : getChords(body, notation);
}

/** Derives from the chords of `body` whichever of key and notation `stated` lacks. */
export function detectTonality(
  body: string,
  defaultNotation: Notation,
  stated: Pick<Metadata, 'keyText' | 'notation'> = {},
): Tonality {
  const { keyText = '' } = stated;
  const notation = stated.notation ?? detectNotation(body, keyText, defaultNotation);
  const key =
    parseKey(keyText, notation)?.name ??
    suggestKey(getOpeningChords(body, notation), getLyricLines(body));
  return { key, notation };
}
