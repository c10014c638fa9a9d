import { hasLowerCaseRoot, matchChord, parseChord, SEPARATOR_PATTERN, type Chord } from './chord';
import type { Notation } from './notes';

export type BracketToken =
  { type: 'chord'; text: string; chord: Chord } | { type: 'separator' | 'word'; text: string };

const SEPARATOR = new RegExp(`${SEPARATOR_PATTERN}|\\.`, 'y');
const WORD = /[^\s|(),;]+/y;
// Words whose first letter would otherwise be read as a chord: `A tempo`, `A-men`.
const PERFORMANCE_DIRECTION = /a (?:tempo|cap{1,2}el{1,2}a)/iy;
const HYPHENATED_WORD = /[a-h]-[i-w][^\s|(),;]*/iy;

function matchAt(pattern: RegExp, text: string, index: number): string | undefined {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0];
}

function readToken(content: string, index: number, notation: Notation): BracketToken {
  const separator = matchAt(SEPARATOR, content, index);
  if (separator) return { type: 'separator', text: separator };

  const phrase =
    matchAt(PERFORMANCE_DIRECTION, content, index) ?? matchAt(HYPHENATED_WORD, content, index);
  if (phrase) return { type: 'word', text: phrase };

  const match = matchChord(content, index, notation);
  if (match) return { type: 'chord', text: match.text, chord: match.chord };

  return { type: 'word', text: matchAt(WORD, content, index) ?? content.charAt(index) };
}

function readTokens(content: string, notation: Notation): BracketToken[] {
  const tokens: BracketToken[] = [];
  for (let index = 0; index < content.length;) {
    const token = readToken(content, index, notation);
    tokens.push(token);
    index += token.text.length;
  }
  if (!tokens.some(token => token.type === 'word')) return tokens;

  // Beside a word, a lower-case root is a word too: `basa a bicie`.
  return tokens.map(token =>
    hasLowerCaseRoot(token.text) ? { type: 'word', text: token.text } : token,
  );
}

/** Splits the text between `[` and `]`. The tokens' texts concatenate to `content`. */
export function tokenizeBracket(content: string, notation: Notation): readonly BracketToken[] {
  // Nearly every bracket is one chord, which a single match reads.
  const chord = parseChord(content, notation);
  return chord ? [{ type: 'chord', text: content, chord }] : readTokens(content, notation);
}
