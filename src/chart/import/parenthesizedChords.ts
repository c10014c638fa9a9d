import { parseChord } from '../chord';
import { hasBracket } from './chordLines';

const PARENTHESIZED_TEXT = /\(([A-H][^\s()]{0,12})\)/g;
const PARENTHESIZED_PREFIX = new RegExp(`${PARENTHESIZED_TEXT.source}\\p{Ll}`, 'gu');
// One alone may be a copyright sign or a variant of a word.
const MIN_CHORD_COUNT = 2;

function isChord(text = ''): boolean {
  return parseChord(text, 'english') !== null;
}

/** Converts a chart that writes `(G)blue (C)door` and uses no square brackets. */
export function bracketParenthesizedChords(lines: string[]): string[] {
  const text = lines.join('\n');
  const chords = Array.from(text.matchAll(PARENTHESIZED_PREFIX)).filter(match => isChord(match[1]));
  if (chords.length < MIN_CHORD_COUNT || hasBracket(text)) return lines;
  return text
    .replace(PARENTHESIZED_TEXT, (match, content: string) =>
      isChord(content) ? `[${content}]` : match,
    )
    .split('\n');
}
