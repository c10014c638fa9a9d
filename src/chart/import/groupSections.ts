import { BRACKET } from '../syntax';
import { isTablature } from './chordLines';
import { formatDirective, isKeyDirective } from './directives';
import type { SectionLabel } from './labels';
import type { HeadingLine, SourceLine } from './sourceLines';
import { isInstrumentalKind } from './vocabulary';

export interface SourceSection {
  /** A `continuation` gets no section tag: it precedes the first section of the imported text. */
  type: HeadingLine['type'] | 'paragraph' | 'continuation';
  label?: SectionLabel;
  target?: SectionLabel;
  lines: string[];
  hasText: boolean;
  hasLyrics: boolean;
}

function createSection(start: Pick<SourceSection, 'type' | 'label' | 'target'>): SourceSection {
  const { type, label, target } = start;
  return { type, label, target, lines: [], hasText: false, hasLyrics: false };
}

function containsLyrics(text: string): boolean {
  return /[^\P{L}x]/u.test(text.replace(BRACKET, '')) && !isTablature(text);
}

class SectionGrouper {
  private current = createSection({ type: 'continuation' });
  readonly sections = [this.current];
  /** Directives that belong to the section of the next text line or heading. */
  private pendingDirectives: string[] = [];
  private isAfterBlankLine = false;
  /** Ids of the labels that were directly followed by their lines. */
  private readonly compactLabelIds = new Set<string>();

  constructor(
    private isOpen: boolean,
    private readonly hasVerseLabels: boolean,
  ) {}

  addLine(line: SourceLine): void {
    if (line.type === 'blank') this.isAfterBlankLine = true;
    else if (line.type === 'environmentEnd') this.isOpen = false;
    else if (line.type === 'directive') this.addDirective(line.text);
    else if (line.type === 'text') this.addText(line.text.trim(), line.label);
    else this.addHeading(line);
  }

  flushDirectives(): void {
    for (const directive of this.pendingDirectives) this.current.lines.push(directive);
    this.pendingDirectives = [];
  }

  private addDirective(text: string): void {
    this.pendingDirectives.push(text);
    const isAttached = this.isOpen && !this.isAfterBlankLine && !isKeyDirective(text);
    const isPreamble = this.current.type === 'continuation' && !this.current.hasText;
    if (isAttached || isPreamble) this.flushDirectives();
  }

  private addHeading(heading: HeadingLine): void {
    const { type, label, hasText } = this.current;
    const isAdjacent = this.isOpen && !hasText && !this.isAfterBlankLine;
    // A label beside the start of an environment names that environment.
    if (isAdjacent && type === 'environment' && heading.type === 'label') {
      this.current.label = heading.label;
    } else if (isAdjacent && heading.type === 'environment' && label?.kind === heading.label.kind) {
      this.current.type = 'environment';
    } else {
      this.startSection(createSection(heading));
    }
    if (heading.comment) this.current.lines.push(formatDirective('comment', heading.comment));
  }

  private addText(text: string, label: SectionLabel | undefined): void {
    const hasLyrics = containsLyrics(text);
    if (label) this.addHeading({ type: 'label', label });
    else if (!this.acceptsText(hasLyrics)) this.startSection(createSection({ type: 'paragraph' }));

    const section = this.current;
    if (section.hasText && this.isAfterBlankLine) section.lines.push('');
    if (!section.hasText && !this.isAfterBlankLine && section.label) {
      this.compactLabelIds.add(section.label.id);
    }
    this.flushDirectives();
    section.lines.push(text);
    section.hasText = true;
    section.hasLyrics ||= hasLyrics;
    this.isAfterBlankLine = false;
  }

  private acceptsText(isLyricLine: boolean): boolean {
    const { type, label, hasText, hasLyrics } = this.current;
    if (!this.isOpen) return false;
    if (type === 'environment' || type === 'continuation') return true;
    if (!label) return !this.isAfterBlankLine;
    // A repeated label before a blank line is a reference, unless the chart spaces its labels so.
    if (!hasText) return !this.isAfterBlankLine || !this.compactLabelIds.has(label.id);
    if (isLyricLine && !hasLyrics && isInstrumentalKind(label.kind)) return false;
    return !this.isAfterBlankLine || this.hasVerseLabels;
  }

  private startSection(section: SourceSection): void {
    this.current = section;
    this.sections.push(section);
    this.isOpen = section.type !== 'reference';
    this.isAfterBlankLine = false;
    this.flushDirectives();
  }
}

/** In a chart that labels its verses, an unlabelled paragraph continues the section above it. */
export function groupSections(lines: SourceLine[], isInsideSection: boolean): SourceSection[] {
  const hasVerseLabels = lines.some(line => 'label' in line && line.label?.kind === 'verse');
  const grouper = new SectionGrouper(isInsideSection, hasVerseLabels);
  for (const line of lines) grouper.addLine(line);
  grouper.flushDirectives();
  return grouper.sections.filter(section => section.label || section.lines.length > 0);
}
