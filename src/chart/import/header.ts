import { parseDirective } from '../syntax';
import { hasBracket, isChordLine } from './chordLines';
import { formatDirective } from './directives';
import { matchLabel } from './labels';
import { isMetadataDirective } from './metadata';
import { isBlank } from './normalizeText';

const FIELD_NAMES: [string, RegExp][] = [
  ['title', /^(?:title|song|n[áa]zov|n[áa]zev)$/i],
  ['artist', /^(?:artist|author|autor|interpret)$/i],
  ['key', /^(?:key|t[óo]nina)$/i],
  ['tempo', /^(?:tempo|bpm)$/i],
  ['time', /^(?:time|time signature|takt)$/i],
];
const FIELD_LINE = /^(\p{L}[\p{L} ()#]{1,30}):(.*)$/u;
const CAPO_LINE = /^\(?(?:capo|kapo(?:daste?r)?)\b\D{0,12}(\d{1,2}).{0,12}$/i;
// The OnSong format starts with the title and the artist, without field names.
const POSITIONAL_FIELDS = ['title', 'artist'];

function convertField(line: string): string | null {
  const [, capoFret] = CAPO_LINE.exec(line) ?? [];
  if (capoFret) return formatDirective('capo', capoFret);

  const [, fieldName = '', value = ''] = FIELD_LINE.exec(line) ?? [];
  const [name] = FIELD_NAMES.find(([, pattern]) => pattern.test(fieldName.trim())) ?? [];
  const directive = name && formatDirective(name, value);
  return directive && isMetadataDirective(directive) ? directive : null;
}

function startsSong(line: string): boolean {
  if (matchLabel(line, 'en') || isChordLine(line)) return true;
  return hasBracket(line) && !/(?:key|nina): ?\[[^[\]]*\]$/i.test(line) && !convertField(line);
}

/** Returns null when `paragraph` has no known field, and so consists of lyrics. */
function convertParagraph(paragraph: string[], isFirst: boolean): string[] | null {
  const fields = paragraph.map(convertField);
  const firstFieldIndex = fields.findIndex(field => field !== null);
  if (firstFieldIndex === -1) return paragraph.every(parseDirective) ? paragraph : null;

  const hasTitle = !isFirst || fields.some(field => field?.startsWith('{title'));
  return paragraph.map((line, index) => {
    const field = fields[index];
    if (field) return field;
    if (FIELD_LINE.test(line)) return formatDirective('comment', line);
    const name = !hasTitle && index < firstFieldIndex && POSITIONAL_FIELDS[index];
    return name && !parseDirective(line) ? formatDirective(name, line) : line;
  });
}

/** Rewrites leading lines such as `Title: …` and `Capo 3` as the equivalent directives. */
export function convertHeader(lines: string[]): string[] {
  const header: string[][] = [];
  let paragraph: string[] = [];
  let isFirst = true;
  for (const line of [...lines.map(text => text.trim()), '']) {
    if (!isBlank(line) && !startsSong(line)) {
      paragraph.push(line);
      continue;
    }
    const converted = convertParagraph(paragraph, isFirst);
    if (converted) header.push(converted);
    if (!converted?.every(parseDirective) || !isBlank(line)) break;
    header.push(['']);
    isFirst &&= paragraph.length === 0;
    paragraph = [];
  }
  const headerLines = header.flat();
  return headerLines.concat(lines.slice(headerLines.length));
}
