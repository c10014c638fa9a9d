import { formatDirective } from './directives';

export interface KnownFields {
  title: string;
  author: string;
}

const MAX_TITLE_CHARACTERS = 80;
const MAX_TITLE_WORDS = 8;
const SONG_NUMBER = /^\d{1,4}\. +/;
const AUTHOR_SEPARATOR = / [-–—] | chords by /i;
const CREDIT_PREFIX =
  /^(?:(?:words|music)(?: (?:and|&) music)? by|(?:text|hudba|slov[aá])(?: a \p{L}+)?:) +/iu;
const CAPITALIZED_NAME =
  /^(?:by )?\(?(\p{Lu}[\p{L}.'’-]*(?:,? (?:\p{Lu}[\p{L}.'’-]*|&)){0,5})\)?$/u;

export function isCreditLine(line: string): boolean {
  return CREDIT_PREFIX.test(line) && /^\p{Lu}/u.test(line.replace(CREDIT_PREFIX, ''));
}

function parseAuthorLine(line: string): string | undefined {
  return isCreditLine(line) ? line.replace(CREDIT_PREFIX, '') : CAPITALIZED_NAME.exec(line)?.[1];
}

function isPlausibleTitle(text: string): boolean {
  return (
    /^\p{Lu}[^:[{|]*$/u.test(text) &&
    !/[,.;…]$/.test(text) &&
    text.split(' ').length <= MAX_TITLE_WORDS
  );
}

/** An unnamed field may be a lyric, so it stays as a comment where `knownValue` would replace it. */
export function formatUnnamedField(name: string, value: string, knownValue = ''): string {
  const isStored = knownValue === '' || knownValue.trim().toLowerCase() === value.toLowerCase();
  return formatDirective(isStored ? name : 'comment', value);
}

/** Converts `Title`, `Title - Author` or a title above an author. Returns null for other lines. */
export function convertTitleLines(lines: string[], knownFields?: KnownFields): string[] | null {
  const [titleLine = '', authorLine] = lines;
  if (lines.length > 2 || lines.some(line => line.length > MAX_TITLE_CHARACTERS)) return null;

  const heading = titleLine.replace(SONG_NUMBER, '');
  const [title = '', ...authors] = authorLine
    ? [heading, parseAuthorLine(authorLine)]
    : heading.split(AUTHOR_SEPARATOR);
  if (!isPlausibleTitle(title) || authors.includes(undefined)) return null;

  const titleField = formatUnnamedField('title', title, knownFields?.title);
  if (authors.length === 0) return [titleField];
  return [titleField, formatUnnamedField('author', authors.join(', '), knownFields?.author)];
}
