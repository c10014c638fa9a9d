import { tokenizeBracket, type BracketToken } from './bracket';
import { parseKey } from './keys';
import type { Notation } from './notes';
import { BRACKET, parseDirective, type Directive } from './syntax';

/** A bracket and the lyrics up to the next one. `tokens` is empty before the first bracket. */
export interface ChartSegment {
  tokens: readonly BracketToken[];
  text: string;
}

/** `lineIndex` is the line's index in `body.split('\n')`. */
export type ChartLine<Segment = ChartSegment> =
  | { type: 'lyrics'; lineIndex: number; segments: Segment[] }
  | { type: 'comment'; lineIndex: number; text: string }
  | { type: 'keyChange'; lineIndex: number; key: string }
  | { type: 'blank'; lineIndex: number };

export interface ChartSection<Segment = ChartSegment> {
  id: string;
  /** Empty for the lines before the first section tag. */
  name: string;
  /** Index of the section's tag line. */
  lineStart: number;
  /** Exclusive. */
  lineEnd: number;
  lines: ChartLine<Segment>[];
}

export interface Chart<Segment = ChartSegment> {
  sections: ChartSection<Segment>[];
}

function parseSegments(line: string, notation: Notation): ChartSegment[] {
  // Splitting on a capturing pattern alternates lyrics and bracket contents.
  const [leadingText = '', ...parts] = line.split(BRACKET);
  const segments: ChartSegment[] = leadingText === '' ? [] : [{ tokens: [], text: leadingText }];
  for (let index = 0; index < parts.length; index += 2) {
    const [content = '', text = ''] = parts.slice(index, index + 2);
    segments.push({ tokens: tokenizeBracket(content.trim(), notation), text });
  }
  return segments;
}

function parseTextLine(line: string, lineIndex: number, notation: Notation): ChartLine {
  const text = line.trim();
  if (text === '') return { type: 'blank', lineIndex };
  return { type: 'lyrics', lineIndex, segments: parseSegments(text, notation) };
}

function parseDirectiveLine(
  { name, value }: Directive,
  lineIndex: number,
  notation: Notation,
): ChartLine | null {
  if (name === 'comment') return { type: 'comment', lineIndex, text: value };
  const key = name === 'key' ? parseKey(value, notation) : null;
  return key && { type: 'keyChange', lineIndex, key: key.name };
}

function createSectionId(name: string, occurrenceCounts: Map<string, number>): string {
  const slug = name.toLowerCase().replace(/\s+/g, '-') || 'section';
  const occurrence = (occurrenceCounts.get(slug) ?? 0) + 1;
  occurrenceCounts.set(slug, occurrence);
  return `${slug}-${occurrence}`;
}

function trimBlankLines(lines: ChartLine[]): ChartLine[] {
  const hasContent = lines.map(line => line.type !== 'blank');
  return lines.slice(hasContent.indexOf(true), hasContent.lastIndexOf(true) + 1);
}

/** A section's `lines` omit its tag, hidden directives and leading and trailing blank lines. */
export function parseChart(body: string, notation: Notation): Chart {
  let currentSection: Omit<ChartSection, 'id'> = { name: '', lineStart: 0, lineEnd: 0, lines: [] };
  const sections = [currentSection];

  body.split('\n').forEach((text, lineIndex) => {
    const directive = parseDirective(text);
    if (directive?.name === 'section') {
      currentSection = {
        name: directive.value,
        lineStart: lineIndex,
        lineEnd: lineIndex + 1,
        lines: [],
      };
      sections.push(currentSection);
      return;
    }
    const line = directive
      ? parseDirectiveLine(directive, lineIndex, notation)
      : parseTextLine(text, lineIndex, notation);
    if (line) currentSection.lines.push(line);
    currentSection.lineEnd = lineIndex + 1;
  });

  const occurrenceCounts = new Map<string, number>();
  return {
    sections: sections
      .map(section => ({ ...section, lines: trimBlankLines(section.lines) }))
      .filter((section, index) => index > 0 || section.lines.length > 0)
      .map(section => ({ id: createSectionId(section.name, occurrenceCounts), ...section })),
  };
}
