import { parseDirective } from '../syntax';
import { extractMetadata, type Metadata } from './metadata';

/** Ends a header whose body import must not convert. Such a chart can hold `\uXXXX` escapes. */
export const VERBATIM_DIRECTIVE = '{x_verbatim}';

const HEADER_END = /\n\{x_verbatim\} *(?:\n *(?:\n|$)|\n|$)/;
// NUL and surrogates are left escaped, because the server cannot store them.
const ESCAPE_SEQUENCE = /\\u(?!0000|d[89a-f])([0-9a-f]{4})/g;
const UNSAFE_BODY_CHARACTER = /\r|\\(?=u)/g;
const UNSAFE_VALUE_CHARACTER = /[{}]|[^\S ]|^ | $|\\(?=u)/g;

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

function unescapeText(text: string): string {
  return text.replace(ESCAPE_SEQUENCE, (_sequence, digits: string) =>
    String.fromCharCode(parseInt(digits, 16)),
  );
}

export function escapeBody(body: string): string {
  return body.replace(UNSAFE_BODY_CHARACTER, escapeCharacter);
}

export function escapeDirectiveValue(value: string): string {
  return value.replace(UNSAFE_VALUE_CHARACTER, escapeCharacter);
}

/** Returns null unless `text` starts with directives of which the last is `VERBATIM_DIRECTIVE`. */
export function parseVerbatimChart(
  text: string,
  isInsideSection?: boolean,
): { metadata: Metadata; body: string } | null {
  const chart = text.trimStart().replace(/\r\n?/g, '\n');
  const headerEnd = HEADER_END.exec(chart);
  if (!headerEnd) return null;
  const headerLines = chart.slice(0, headerEnd.index).split('\n');
  if (!headerLines.every(parseDirective)) return null;

  const { metadata, lines } = extractMetadata(headerLines, isInsideSection);
  const title = metadata.title && unescapeText(metadata.title);
  const author = metadata.author && unescapeText(metadata.author);
  const body = unescapeText(chart.slice(headerEnd.index + headerEnd[0].length));
  return { metadata: { ...metadata, title, author }, body: [...lines, body].join('\n') };
}
