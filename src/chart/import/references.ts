import { tokenizeBracket } from '../bracket';
import { parseKey } from '../keys';
import { BRACKET, parseDirective } from '../syntax';
import { transposeBody } from '../transpose';
import type { SourceSection } from './groupSections';
import type { SectionLabel } from './labels';
import type { Tonality } from './tonality';

/** Text that a reference can copy, with the key that is in force where it is written. */
interface Original {
  text: string;
  key: string;
}

export const CHORD_REFERENCE = '[%]';
// Both limits keep the output linear in the input. A body that reaches the first cannot be saved.
const MAX_COPIED_CHARACTERS = 50_000;
const MAX_REFERENCED_BRACKET_CHARACTERS = 40;

function getKeyAfterLine(line: string, { key, notation }: Tonality): string {
  const directive = parseDirective(line);
  if (directive?.name !== 'key') return key;
  return parseKey(directive.value, notation)?.name ?? key;
}

/** The key that is in force after `lines`, which start in `tonality.key`. */
export function getKeyAfterLines(lines: string[], tonality: Tonality): string {
  const { notation } = tonality;
  return lines.reduce((key, line) => getKeyAfterLine(line, { key, notation }), tonality.key);
}

function copyOriginal(original: Original, { key, notation }: Tonality): string {
  return transposeBody(original.text, { sourceKey: original.key, targetKey: key, notation });
}

function getChordBrackets(line: string): string[] {
  return (line.match(BRACKET) ?? []).filter(
    bracket =>
      bracket.length <= MAX_REFERENCED_BRACKET_CHARACTERS &&
      tokenizeBracket(bracket.slice(1, -1), 'english').some(token => token.type === 'chord'),
  );
}

/** Replaces the nth `[%]` of a section with the nth chord written in the sections of its kind. */
export function resolveChordReferences(
  sections: SourceSection[],
  { key: initialKey, notation }: Tonality,
): SourceSection[] {
  if (!sections.some(({ lines }) => lines.some(line => line.includes(CHORD_REFERENCE)))) {
    return sections;
  }
  const chordsByKind = new Map<string | undefined, Original[]>();
  let key = initialKey;

  return sections.map(section => {
    const chords = chordsByKind.get(section.label?.kind) ?? [];
    chordsByKind.set(section.label?.kind, chords);
    let referenceIndex = 0;
    const lines = section.lines.map(line => {
      key = getKeyAfterLine(line, { key, notation });
      if (parseDirective(line)) return line;
      for (const text of getChordBrackets(line)) chords.push({ text, key });
      return line.replaceAll(CHORD_REFERENCE, () => {
        const chord = chords[referenceIndex++];
        return chord ? copyOriginal(chord, { key, notation }) : '';
      });
    });
    return { ...section, lines };
  });
}

/** Leading and trailing directives, such as a repeat count, apply to one occurrence only. */
function createOriginal(lines: string[], tonality: Tonality): Original {
  const isText = lines.map(line => !parseDirective(line));
  const startIndex = isText.indexOf(true);
  return {
    text: lines.slice(startIndex, isText.lastIndexOf(true) + 1).join('\n'),
    key: getKeyAfterLines(lines.slice(0, startIndex), tonality),
  };
}

function findOriginal(originals: Map<string, Original>, label: SectionLabel): Original | undefined {
  const matchesAnyOfKind = label.number === undefined && label.kind === 'chorus';
  return originals.get(label.id) ?? (matchesAnyOfKind ? originals.get(label.kind) : undefined);
}

/** Fills each section without text with a copy of the latest one that has the same label. */
export function resolveSectionReferences(
  sections: SourceSection[],
  { key: initialKey, notation }: Tonality,
): SourceSection[] {
  const originals = new Map<string, Original>();
  let key = initialKey;
  let copiedCharacterCount = 0;

  return sections.map(section => {
    const { label, target, lines, hasText } = section;
    if (label && hasText) {
      const original = createOriginal(lines, { key, notation });
      originals.set(label.id, original).set(label.kind, original);
    }
    key = getKeyAfterLines(lines, { key, notation });

    const original = label && !hasText && findOriginal(originals, target ?? label);
    if (!original || copiedCharacterCount > MAX_COPIED_CHARACTERS) return section;
    const copy = copyOriginal(original, { key, notation });
    const copiedLines = copy.split('\n');
    copiedCharacterCount += copy.length;
    key = getKeyAfterLines(copiedLines, { key, notation });
    return { ...section, lines: lines.concat(copiedLines) };
  });
}
