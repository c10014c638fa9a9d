import { parseDirective } from '../syntax';
import { hasBracket, isChordLine } from './chordLines';
import { formatDirective } from './directives';
import { matchLabel } from './labels';
import { isMetadataDirective } from './metadata';
import { isBlank } from './normalizeText';
import {
  convertTitleLines,
  formatUnnamedField,
  isCreditLine,
  type KnownFields,
} from './titleLines';

interface HeaderOptions {
  isInsideSection?: boolean;
  knownFields?: KnownFields;
}

const MAX_HEADER_LINES = 20;
const FIELD_NAMES: [string, RegExp][] = [
  ['title', /^(?:title|song|n[áa]zov|n[áa]zev)$/i],
  ['artist', /^(?:artist|author|autor|interpret)$/i],
  ['key', /^(?:key|t[óo]nina)$/i],
  ['tempo', /^(?:tempo|bpm)$/i],
  ['time', /^(?:time|time signature|takt)$/i],
];
const FIELD_LINE = /^(\p{L}[\p{L} ()#]{1,30}):(.*)$/u;
const COMMENT_FIELD = /^(?:tuning|difficulty|ladenie|ladění):/i;
const CAPO_LINE = /^\(?(?:capo|kapo(?:daste?r)?)\b\D{0,12}(\d{1,2}).{0,12}$/i;
// The OnSong format starts with the title and the artist, without field names.
const POSITIONAL_FIELDS = ['title', 'author'] as const;
// `Key - G | Tempo - 72 | Time - 4/4`
const FIELD_SEPARATOR = / \| |[,;] /;

function convertField(line: string): string | null {
  const [, capoFret] = CAPO_LINE.exec(line) ?? [];
  if (capoFret) return formatDirective('capo', capoFret);
  if (COMMENT_FIELD.test(line)) return formatDirective('comment', line);

  const [, fieldName = '', value = ''] = FIELD_LINE.exec(line) ?? [];
  const [name] = FIELD_NAMES.find(([, pattern]) => pattern.test(fieldName.trim())) ?? [];
  const directive = name && formatDirective(name, value);
  return directive && isMetadataDirective(directive) ? directive : null;
}

function splitFieldRow(line: string): string[] {
  if (!/^(?:key|t[óo]nina|tempo)\b/i.test(line)) return [line];
  const fields = line.split(FIELD_SEPARATOR).map(field => field.trim().replace(/ [-–] /, ': '));
  return fields.every(convertField) ? fields : [line];
}

function startsSong(line: string): boolean {
  if (matchLabel(line, 'en') || isChordLine(line)) return true;
  return hasBracket(line) && !/(?:key|nina): ?\[[^[\]]*\]$/i.test(line) && !convertField(line);
}

/** Returns null when `paragraph` has no known field, and so consists of lyrics. */
function convertParagraph(
  paragraph: string[],
  isFirst: boolean,
  knownFields?: KnownFields,
): string[] | null {
  const fields = paragraph.map(convertField);
  const firstFieldIndex = fields.findIndex(field => field !== null);
  if (firstFieldIndex === -1) return paragraph.every(parseDirective) ? paragraph : null;

  const hasTitle = !isFirst || fields.some(field => field?.startsWith('{title'));
  return paragraph.map((line, index) => {
    const field = fields[index];
    if (field) return field;
    if (FIELD_LINE.test(line)) return formatDirective('comment', line);
    const name = !hasTitle && index < firstFieldIndex && POSITIONAL_FIELDS[index];
    return name && !parseDirective(line)
      ? formatUnnamedField(name, line, knownFields?.[name])
      : line;
  });
}

function convertFields(
  lines: string[],
  acceptsTitle: boolean,
  knownFields?: KnownFields,
): string[] {
  const header: string[][] = [];
  let paragraph: string[] = [];
  let isFirst = acceptsTitle;
  for (const line of [...lines.map(text => text.trim()), '']) {
    if (!isBlank(line) && !startsSong(line)) {
      paragraph.push(line);
      continue;
    }
    const converted = convertParagraph(paragraph, isFirst, knownFields);
    if (converted) header.push(converted);
    if (!converted?.every(parseDirective) || !isBlank(line)) break;
    header.push(['']);
    isFirst &&= paragraph.length === 0;
    paragraph = [];
  }
  const headerLines = header.flat();
  return headerLines.concat(lines.slice(headerLines.length));
}

function isFieldLine(line: string): boolean {
  return convertField(line) !== null;
}

/** No lyric precedes a field, an intro or the first verse. */
function isOpeningLine(line: string): boolean {
  const labelId = matchLabel(line, 'en')?.label.id;
  return labelId === 'verse 1' || labelId === 'intro 1' || isFieldLine(line);
}

/** The index after the leading lines that can be a title and an author, or 0 without such lines. */
function findTitleEndIndex(lines: string[]): number {
  const firstIndex = lines.findIndex(line => line !== '');
  if (isCreditLine(lines[firstIndex + 1] ?? '') && !isChordLine(lines[firstIndex] ?? ''))
    return firstIndex + 2;

  const index = lines.findIndex(line => startsSong(line) || isFieldLine(line));
  const line = lines[index];
  if (line === undefined) return 0;
  const startsChordParagraph = lines[index - 1] === '' && !matchLabel(line, 'en');
  return isOpeningLine(line) || startsChordParagraph ? index : 0;
}

/** Rewrites leading lines such as a title, `Key: G` and `Capo 3` as the equivalent directives. */
export function convertHeader(
  textLines: string[],
  { isInsideSection, knownFields }: HeaderOptions,
): string[] {
  const lines = textLines
    .slice(0, MAX_HEADER_LINES)
    .flatMap(splitFieldRow)
    .concat(textLines.slice(MAX_HEADER_LINES));
  if (isInsideSection) return convertFields(lines, false);

  const headerLines = lines.slice(0, MAX_HEADER_LINES).map(line => line.trim());
  const statesTitle = headerLines.some(line => /^\{(?:t|title):/i.test(convertField(line) ?? line));
  const endIndex = statesTitle ? 0 : findTitleEndIndex(headerLines);
  const titleFields = convertTitleLines(
    headerLines.slice(0, endIndex).filter(line => line !== ''),
    knownFields,
  );
  if (!titleFields) return convertFields(lines, !statesTitle, knownFields);
  return titleFields.concat(convertFields(lines.slice(endIndex), false));
}
