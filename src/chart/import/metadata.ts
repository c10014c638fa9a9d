import { parseKey } from '../keys';
import type { Notation } from '../notes';
import { parseDirective } from '../syntax';
import { hasBracket, isChordLine } from './chordLines';
import { formatDirective } from './directives';

export interface Metadata {
  title?: string;
  author?: string;
  /** As the chart writes it, because a plain `B` depends on the notation. */
  keyText?: string;
  bpm?: number;
  timeSignature?: string;
  notation?: Notation;
}

type FieldParser = (value: string) => Metadata | null;

function parseKeyField(value: string): Metadata | null {
  const keyText = value
    .replace(/^\[(.*)\]$/, '$1')
    .replace(/[ -]?(?:major|dur)$/i, '')
    .replace(/[ -]?(?:minor|moll?)$/i, 'm');
  return parseKey(keyText) ? { keyText } : null;
}

function parseTempoField(value: string): Metadata | null {
  const [, digits] = /^(\d{2,3})(?:[.,]\d+)? ?(?:bpm)?$/i.exec(value) ?? [];
  return digits ? { bpm: Number(digits) } : null;
}

const FIELD_PARSERS = new Map<string, FieldParser>([
  ['title', title => ({ title })],
  ['t', title => ({ title })],
  ['artist', author => ({ author })],
  ['author', author => ({ author })],
  ['key', parseKeyField],
  ['tempo', parseTempoField],
  ['time', value => (/^[1-9]\d?\/[1-9]\d?$/.test(value) ? { timeSignature: value } : null)],
  ['x_notation', value => (value === 'english' || value === 'german' ? { notation: value } : null)],
]);

function parseMetadataLine(line: string): Metadata | null {
  const directive = parseDirective(line);
  const parseField = directive && FIELD_PARSERS.get(directive.name);
  if (!directive || !parseField) return null;
  return directive.value === '' ? {} : parseField(directive.value);
}

export function isMetadataDirective(line: string): boolean {
  return parseMetadataLine(line) !== null;
}

/** Removes the directives that state a song field. A directive with an unreadable value stays. */
export function extractMetadata(
  lines: string[],
  isInsideSection = false,
): { metadata: Metadata; lines: string[] } {
  const firstChordIndex = lines.findIndex(
    line => !parseDirective(line) && (hasBracket(line) || isChordLine(line.replace(/^\S+:/, ''))),
  );
  const remainingLines: string[] = [];
  const authors = new Set<string>();
  let metadata: Metadata = {};

  lines.forEach((line, index) => {
    const fields = parseMetadataLine(line);
    const isInsideSong = isInsideSection || (firstChordIndex !== -1 && index > firstChordIndex);
    if (!fields) remainingLines.push(line);
    else if (fields.author) authors.add(fields.author);
    else if (!fields.keyText || !isInsideSong) metadata = { ...fields, ...metadata };
    else remainingLines.push(formatDirective('key', fields.keyText));
  });

  if (authors.size > 0) metadata.author = Array.from(authors).join(', ');
  return { metadata, lines: remainingLines };
}
