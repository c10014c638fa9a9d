import { parseDirective, type Directive } from '../syntax';
import { formatDirective } from './directives';
import {
  createDirectiveLabel,
  matchLabel,
  parseLabel,
  REPEAT_COUNT_PATTERN,
  type SectionLabel,
} from './labels';
import { CAPO_COMMENT_PREFIXES, getLabelKind, type ChartLanguage } from './vocabulary';

export interface TextLine {
  type: 'text';
  /** Spaces replace the label, so that the rest keeps its columns. */
  text: string;
  label?: SectionLabel;
}

export interface HeadingLine {
  /** An `environment` lasts until its end directive, and a `reference` has no lines. */
  type: 'label' | 'environment' | 'reference';
  label: SectionLabel;
  /** The section to copy, when it differs from `label`: `4. = 1.` */
  target?: SectionLabel;
  /** A repeat count or a playing note beside the label. */
  comment?: string;
}

export type SourceLine =
  | TextLine
  | HeadingLine
  | { type: 'directive'; text: string }
  | { type: 'environmentEnd' }
  | { type: 'blank' };

const DIRECTIVE_ALIASES = new Map([
  ['soc', 'start_of_chorus'],
  ['sov', 'start_of_verse'],
  ['sob', 'start_of_bridge'],
  ['eoc', 'end_of_chorus'],
  ['eov', 'end_of_verse'],
  ['eob', 'end_of_bridge'],
]);
const COMMENT_DIRECTIVES = ['c', 'ci', 'cb', 'comment', 'comment_italic', 'comment_box'];
const REPEAT_COUNT = new RegExp(`^${REPEAT_COUNT_PATTERN}[\\])]?:?$`, 'i');
const REPEAT_INSTRUCTION = /^[([]?(?:repeat|opakuj|opakova[tť]) ([^()[\]]{1,30})[)\]]?$/i;
// Only a count may follow the verb, because `(repeat the sounding joy)` is a lyric.
const REPEAT_REMARK =
  /^\(((?:repeat|opakuj|opakova[tť])(?: (?:once|twice|\w+ times|\S+krát|\d ?[x×]|[x×] ?\d))?)\)$/i;
const COPYRIGHT_LINE = /^(?:CCLI |© ?\d{4})/;
const COUNT_BEFORE_LABEL = /^(\d ?[x×]) (.{1,30})$/;
const COMMENT_AFTER_LABEL = /^(\D.{2,20}) \((\p{L}{4}[\p{L}\d ,]{0,40})\):?$/u;

function readSectionDirective(directive: Directive, language: ChartLanguage): SourceLine | null {
  const name = DIRECTIVE_ALIASES.get(directive.name) ?? directive.name;
  const kind = getLabelKind(name.replace(/^(?:start|end)_of_|_/g, ''));
  if (!kind) return null;
  if (name.startsWith('end_of_')) return { type: 'environmentEnd' };

  const label =
    kind === 'other'
      ? createDirectiveLabel(
          'interlude',
          directive.value || name.replace('start_of_', ''),
          language,
        )
      : createDirectiveLabel(kind, directive.value, language);
  return { type: name.startsWith('start_of_') ? 'environment' : 'reference', label };
}

function readComment(text: string, language: ChartLanguage): SourceLine[] {
  if (text === '') return [];
  const label = parseLabel(text, language);
  if (label) return [{ type: 'label', label }];
  return [{ type: 'directive', text: formatDirective('comment', text) }];
}

function readDirective(line: string, directive: Directive, language: ChartLanguage): SourceLine[] {
  const { name, value } = directive;
  if (COMMENT_DIRECTIVES.includes(name)) return readComment(value, language);
  if (name === 'capo') {
    const hasCapo = value !== '' && value !== '0';
    return hasCapo ? readComment(`${CAPO_COMMENT_PREFIXES[language]} ${value}`, language) : [];
  }
  return [readSectionDirective(directive, language) ?? { type: 'directive', text: line }];
}

/** `Repeat chorus`, `2x Ref.`, `Bridge (softly)`. */
function readAnnotatedLabel(line: string, language: ChartLanguage): HeadingLine | null {
  const [, repeatedText] = REPEAT_INSTRUCTION.exec(line) ?? [];
  if (repeatedText) {
    const heading = readText(repeatedText, language);
    return heading.type === 'label' ? { ...heading, type: 'reference' } : null;
  }
  const [, count, countedText] = COUNT_BEFORE_LABEL.exec(line) ?? [];
  const [, labelText = countedText, comment = count] = COMMENT_AFTER_LABEL.exec(line) ?? [];
  const label = labelText ? parseLabel(labelText, language) : null;
  return label && { type: 'label', label, comment };
}

function readText(text: string, language: ChartLanguage): SourceLine {
  const line = text.trimStart();
  const match = matchLabel(line, language);
  if (!match) return readAnnotatedLabel(line, language) ?? { type: 'text', text };

  const { label } = match;
  const rest = line.slice(match.length).trimStart();
  const type = /^\(.*[:.]\)/.test(line) ? 'reference' : 'label';
  if (/^[\])]?:?$/.test(rest)) return { type, label };
  if (REPEAT_COUNT.test(rest)) return { type, label, comment: rest.replace(/[()\]:]/g, '') };

  const target = rest.startsWith('=') && parseLabel(rest.slice(1).trimStart(), language);
  if (target) return { type: 'reference', label, target };
  return { type: 'text', label, text: rest.padStart(text.length) };
}

/** Classifies one line of a chart. A line that states nothing, such as `{capo: 0}`, yields none. */
export function readSourceLine(text: string, language: ChartLanguage): SourceLine[] {
  const line = text.trim();
  if (line === '') return [{ type: 'blank' }];
  if (/^#(?: [^[]*)?$/.test(line)) return readComment(line.slice(1).trim(), language);

  const [, remark] = REPEAT_REMARK.exec(line) ?? [];
  if (remark) return readComment(remark, language);
  if (COPYRIGHT_LINE.test(line)) return readComment(line, language);

  const directive = parseDirective(line);
  return directive
    ? readDirective(line, directive, language)
    : [readText(text.trimEnd(), language)];
}
