import { formatDirective, hasSectionTag } from '../import';
import { parseChart } from '../parseChart';

/** Line indexes of a section. `end` is exclusive and precedes the trailing blank lines. */
export interface SectionRange {
  id: string;
  name: string;
  /** False for the lines before the first tag, which would join any section placed above them. */
  hasTag: boolean;
  start: number;
  contentStart: number;
  end: number;
}

export function getSectionRanges(body: string): SectionRange[] {
  const lines = body.split('\n');
  // The notation affects no section boundary.
  return parseChart(body, 'english').sections.map(({ id, name, lineStart, lineEnd }) => {
    const hasTag = hasSectionTag(lines[lineStart] ?? '');
    let end = lineEnd;
    while (lines[end - 1]?.trim() === '') end--;
    return { id, name, hasTag, start: lineStart, contentStart: lineStart + (hasTag ? 1 : 0), end };
  });
}

/** Lets `mutateLines` change the lines of `body`. Returns `body` if it has no `sectionIndex`. */
export function editSection(
  body: string,
  sectionIndex: number,
  mutateLines: (lines: string[], section: SectionRange, sections: SectionRange[]) => void,
): string {
  const lines = body.split('\n');
  const sections = getSectionRanges(body);
  const section = sections[sectionIndex];
  if (section) mutateLines(lines, section, sections);
  return lines.join('\n');
}

export function appendSection(body: string, name: string): string {
  const tag = formatDirective('section', name);
  if (body === '' || body.endsWith('\n\n')) return body + tag;
  return `${body}${body.endsWith('\n') ? '\n' : '\n\n'}${tag}`;
}

export function renameSection(body: string, sectionIndex: number, name: string): string {
  return editSection(body, sectionIndex, (lines, section) => {
    if (name === section.name) return;
    lines.splice(section.start, section.hasTag ? 1 : 0, formatDirective('section', name));
  });
}

export function duplicateSection(body: string, sectionIndex: number): string {
  return editSection(body, sectionIndex, (lines, { start, end }) => {
    lines.splice(end, 0, '', ...lines.slice(start, end));
  });
}

/** Also deletes the blank lines after the section, or before it when it is the last. */
export function deleteSection(body: string, sectionIndex: number): string {
  return editSection(body, sectionIndex, (lines, section, sections) => {
    const nextSection = sections[sectionIndex + 1];
    const start = nextSection ? section.start : (sections[sectionIndex - 1]?.end ?? section.start);
    lines.splice(start, (nextSection?.start ?? section.end) - start);
  });
}

/** Reorders tagged sections. The blank lines between sections keep their positions. */
export function moveSection(body: string, sourceIndex: number, targetIndex: number): string {
  return editSection(body, sourceIndex, (lines, section, sections) => {
    if (!section.hasTag || !sections[targetIndex]?.hasTag) return;

    const blocks = sections.map(({ start, end }) => lines.slice(start, end));
    blocks.splice(targetIndex, 0, ...blocks.splice(sourceIndex, 1));
    // From the last to the first, so that the remaining ranges stay valid.
    for (const { start, end } of sections.reverse()) {
      lines.splice(start, end - start, ...(blocks.pop() ?? []));
    }
  });
}
