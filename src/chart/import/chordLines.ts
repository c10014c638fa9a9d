import { tokenizeBracket } from '../bracket';
import { parseChord } from '../chord';
import { BRACKET } from '../syntax';
import { REPEAT_COUNT_PATTERN } from './labels';

type ItemType = 'chord' | 'annotation' | 'separator' | 'word';

// No chord, `N.C.` or repeat count starts with these letters.
const LYRIC_WORD = /^[I-MO-WYZi-wyz]/;
const NO_CHORD = /^\(?N\.?C\.?\)?$/;
const ANNOTATION = new RegExp(`^(?:${REPEAT_COUNT_PATTERN}|\\([\\p{L} ]+\\))$`, 'iu');
const REPEAT_MARK = /^(?:[[/|]:|:[\]/|])$/;
const TABLATURE = /^[A-Ha-h][#b]? ?[|:]{0,2}-[-\d]-|\|--|--\|/;
// A playing note and a repeat count can contain a space: `(let ring)`, `4 x`.
const ITEM = /\(\p{Ll}{3}[\p{L} ]{0,30}\)(?!\S)|\d{1,2} [x×](?!\S)|\S+/gu;
const DETACHED_SUFFIX = /(^| )([A-H][#b]?) (mi[679]?|maj7|dim|sus[24]|7)(?= |$)/g;
const COLUMN_GAP = /\S {2}/;
const BAR_NOTATION = /[|%]| [/–-]+(?: |$)/;
const WORDS_THAT_PARSE_AS_CHORDS = /^(?:a|am|as|his)$/i;

function getItemType(item: string): ItemType {
  if (LYRIC_WORD.test(item)) return 'word';
  if (parseChord(item, 'english') || NO_CHORD.test(item)) return 'chord';
  if (item === '%' || REPEAT_MARK.test(item)) return 'separator';
  const types = tokenizeBracket(item, 'english').map(token => token.type);
  if (types.includes('word')) return ANNOTATION.test(item) ? 'annotation' : 'word';
  if (!types.includes('chord')) return 'separator';
  // `A:` names a singer, and `[A:]` would not be a bracket.
  return item.endsWith(':') ? 'word' : 'chord';
}

/** `a`, `A-a-a` and `His` are lyrics; `A`, `Am` and `A Am` are chords. */
function isChordLikeLyric(line: string): boolean {
  if (COLUMN_GAP.test(line)) return false;
  const words = line.split(/[ ,.…()-]+/).filter(word => word !== '');
  if (!words.every(word => WORDS_THAT_PARSE_AS_CHORDS.test(word))) return false;
  return /[,.…]$/.test(line) || words.some(word => !word.startsWith('A'));
}

/** Joins `A mi` into `Ami` in a line that is spaced into columns. No other item moves. */
function joinDetachedSuffixes(line: string): string {
  return COLUMN_GAP.test(line) ? line.replace(DETACHED_SUFFIX, '$1$2$3 ') : line;
}

function splitItems(line: string): string[] {
  return joinDetachedSuffixes(line).match(ITEM) ?? [];
}

export function isTablature(line: string): boolean {
  return TABLATURE.test(line);
}

export function hasBracket(line: string): boolean {
  return line.search(BRACKET) !== -1;
}

/** Whether `text` consists of chords without brackets, as written above lyrics. */
export function isChordLine(text: string): boolean {
  const line = text.trim();
  if (line === '' || hasBracket(line) || isTablature(line)) return false;

  // In a line that is spaced into columns, a rare word is a misspelled chord or a playing note.
  const items = splitItems(line);
  const maxWordCount = COLUMN_GAP.test(line) ? Math.floor(items.length / 3) : 0;
  let chordCount = 0;
  let wordCount = 0;
  for (const item of items) {
    const type = getItemType(item);
    if (type === 'chord') chordCount++;
    if (type === 'word') wordCount++;
    if (wordCount > maxWordCount) return false;
  }
  return chordCount > wordCount && !isChordLikeLyric(line);
}

/** Whether the chords of the previous line can be moved into `text`. */
export function acceptsChords(text: string): boolean {
  const line = text.trim();
  return /\p{L}/u.test(line) && !hasBracket(line) && !isTablature(line) && !isChordLine(line);
}

/** Converts a chord line that has no lyrics below it. */
export function bracketChordLine(chordLine: string): string {
  const items = splitItems(chordLine);
  const line = items.join(' ');
  if (BAR_NOTATION.test(line) && !/[[\]]|^:|:$/.test(line)) return `[${line}]`;
  return items
    .map(item => (/^:|:\]?$/.test(item) ? item : `[${item.replace(/(.),$/, '$1')}]`))
    .join(' ');
}

/** Inserts each chord of `chordLine` before the character of `lyricLine` in the same column. */
export function mergeChordLine(chordLine: string, lyricLine: string): string {
  const characters = Array.from(lyricLine.trimEnd());
  let merged = '';
  let previousColumn = 0;
  for (const { 0: item, index } of joinDetachedSuffixes(chordLine).matchAll(ITEM)) {
    if (getItemType(item) === 'separator' && !/^\|+$/.test(item)) continue;
    const splitsRepeatMark = REPEAT_MARK.test(characters.slice(index - 1, index + 1).join(''));
    const column = splitsRepeatMark ? index + 1 : index;
    merged += characters.slice(previousColumn, column).join('');
    merged += `${column > characters.length ? ' ' : ''}[${item.replace(/[,:]$/, '')}]`;
    previousColumn = column;
  }
  return merged + characters.slice(previousColumn).join('');
}
