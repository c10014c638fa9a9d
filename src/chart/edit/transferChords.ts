import type { ChartLanguage } from '../import';
import { alignSequences } from './alignSequences';
import type { ChordLine, LineChord } from './chordLine';
import { getSyllableOffsets } from './syllables';

/** A syllable, or the end of a line. */
interface Anchor {
  line: ChordLine;
  start: number;
  end: number;
  isLineEnd: boolean;
  /** The syllable and its word without case, diacritics and punctuation. */
  syllable: string;
  word: string;
}

const SCORES = { sameWord: 12, sameSyllable: 9, lineEnd: 4, similar: 2, different: 1 };

function normalizeLetters(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}

function getAnchors(line: ChordLine, language: ChartLanguage): Anchor[] {
  const lyrics = line.lyrics.trimEnd();
  if (lyrics === '') return [];
  return [...getSyllableOffsets(lyrics, language), lyrics.length].map((start, index, starts) => {
    const end = starts[index + 1] ?? line.lyrics.length;
    const [word = ''] = lyrics.slice(lyrics.lastIndexOf(' ', start) + 1).split(' ', 1);
    const syllable = normalizeLetters(lyrics.slice(start, end));
    const isLineEnd = start === lyrics.length;
    return { line, start, end, isLineEnd, syllable, word: normalizeLetters(word) };
  });
}

function scoreAnchors(source: Anchor, target: Anchor): number {
  if (source.isLineEnd !== target.isLineEnd) return 0;
  if (source.isLineEnd) return SCORES.lineEnd;
  if (source.syllable === target.syllable) {
    return source.word === target.word ? SCORES.sameWord : SCORES.sameSyllable;
  }
  return source.syllable[0] === target.syllable[0] ? SCORES.similar : SCORES.different;
}

/** The chord of a deleted syllable goes to the next one that remains, or after the last. */
function transferChord({ offset, content }: LineChord, linePairs: [Anchor, Anchor][]): void {
  const pair =
    linePairs.find(([source]) => offset < source.end || source.isLineEnd) ??
    linePairs[linePairs.length - 1];
  if (!pair) return;

  const [source, target] = pair;
  const distance = offset < source.end ? Math.max(0, offset - source.start) : Infinity;
  const chord = { offset: Math.min(target.start + distance, target.end), content };
  const { chords } = target.line;
  chords.splice(chords.filter(other => other.offset <= chord.offset).length, 0, chord);
}

/**
 * Adds the chords of `sources` to the corresponding syllables of `targets`, and returns the target
 * in which each source line now starts. A line with no remaining syllable loses its chords.
 */
export function transferChords(
  sources: ChordLine[],
  targets: ChordLine[],
  language: ChartLanguage,
): Map<ChordLine, ChordLine> {
  const sourceAnchors = sources.flatMap(line => getAnchors(line, language));
  const targetAnchors = targets.flatMap(line => getAnchors(line, language));
  const pairs = Array.from(alignSequences(sourceAnchors, targetAnchors, scoreAnchors));
  const targetsBySource = new Map<ChordLine, ChordLine>();

  for (const line of sources) {
    const linePairs = pairs.filter(([source]) => source.line === line);
    const firstTarget = linePairs[0]?.[1];
    if (!firstTarget || firstTarget.isLineEnd) continue;
    targetsBySource.set(line, firstTarget.line);
    line.chords.forEach(chord => transferChord(chord, linePairs));
  }
  return targetsBySource;
}
