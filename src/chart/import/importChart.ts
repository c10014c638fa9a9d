import type { Notation } from '../notes';
import { formatDirective, isSectionTag, splitInlineDirectives } from './directives';
import { groupSections, type SourceSection } from './groupSections';
import { convertHeader } from './header';
import { convertChordLines, inlineChordLines } from './inlineChords';
import { extractMetadata, type Metadata } from './metadata';
import { nameSections } from './nameSections';
import { splitNormalizedLines } from './normalizeText';
import { bracketParenthesizedChords } from './parenthesizedChords';
import { CHORD_REFERENCE, resolveChordReferences, resolveSectionReferences } from './references';
import { readSourceLine } from './sourceLines';
import type { KnownFields } from './titleLines';
import { detectTonality, type Tonality } from './tonality';
import { parseVerbatimChart } from './verbatim';
import type { ChartLanguage } from './vocabulary';

export interface ImportOptions {
  defaultNotation: Notation;
  /** The language of the section names and comments that import writes. */
  language: ChartLanguage;
  /** The text continues a song: only a label starts a section, and any `{key}` is a key change. */
  isInsideSection?: boolean;
  /** What the song already has. A title or author line that differs stays in the body. */
  knownFields?: KnownFields;
}

export interface ImportedSong extends Tonality {
  body: string;
  title?: string;
  author?: string;
  bpm?: number;
  timeSignature?: string;
}

function formatBody(sections: SourceSection[]): string {
  return sections
    .map(({ label, lines }) => (label ? [formatDirective('section', label.name), ...lines] : lines))
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

function createSong(body: string, metadata: Metadata, tonality: Tonality): ImportedSong {
  const { title, author, bpm, timeSignature } = metadata;
  return { body, ...tonality, title, author, bpm, timeSignature };
}

/** Text with a section tag is in the stored format. Only its metadata and chord lines change. */
function importStoredFormat(lines: string[], options: ImportOptions): ImportedSong {
  const firstTagIndex = lines.findIndex(isSectionTag);
  const { metadata, lines: preamble } = extractMetadata(
    lines.slice(0, firstTagIndex),
    options.isInsideSection,
  );
  const text = convertChordLines(preamble.concat(lines.slice(firstTagIndex)).join('\n'));
  const body = preamble.length < firstTagIndex ? text.trimStart() : text;
  return createSong(body, metadata, detectTonality(body, options.defaultNotation, metadata));
}

function importForeignFormat(textLines: string[], options: ImportOptions): ImportedSong {
  const { defaultNotation, language, isInsideSection = false } = options;
  const { metadata, lines } = extractMetadata(
    convertHeader(bracketParenthesizedChords(textLines).flatMap(splitInlineDirectives), options),
    isInsideSection,
  );
  const sourceLines = inlineChordLines(lines.flatMap(line => readSourceLine(line, language)));
  const sections = nameSections(groupSections(sourceLines, isInsideSection), language);

  const tonality = detectTonality(formatBody(sections), defaultNotation, metadata);
  const resolved = resolveSectionReferences(resolveChordReferences(sections, tonality), tonality);
  const body = formatBody(resolved);
  if (!lines.some(line => line.includes(CHORD_REFERENCE)))
    return createSong(body, metadata, tonality);
  // Dropping a `[%]` can join a letter and a combining accent, or leave a chord line.
  return createSong(convertChordLines(body.normalize('NFC')), metadata, tonality);
}

/** Converts a chart, as people write and publish them, to the stored format. Never throws. */
export function importChart(text: string, options: ImportOptions): ImportedSong {
  const verbatimChart = parseVerbatimChart(text, options.isInsideSection);
  if (verbatimChart) {
    const { body, metadata } = verbatimChart;
    return createSong(body, metadata, detectTonality(body, options.defaultNotation, metadata));
  }
  const lines = splitNormalizedLines(text);
  if (lines.some(isSectionTag)) return importStoredFormat(lines, options);
  return importForeignFormat(lines, options);
}
