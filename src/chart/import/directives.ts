import { parseDirective } from '../syntax';
import { isBlank } from './normalizeText';

const INLINE_DIRECTIVE = /(\{(?:chorus|comment|c|[se]o[cvb]|(?:start|end)_of_\w+)(?::[^{}]*)?\})/i;

/** Gives each known directive a line of its own: `{chorus}{chorus}` becomes two lines. */
export function splitInlineDirectives(line: string): string[] {
  const parts = line.split(INLINE_DIRECTIVE);
  return parts.length === 1 ? parts : parts.filter(part => !isBlank(part));
}

/** Braces in `value` become parentheses, because a directive cannot contain them. */
export function formatDirective(name: string, value: string): string {
  return `{${name}: ${value.trim().replace(/\{/g, '(').replace(/\}/g, ')')}}`;
}

export function isSectionTag(line: string): boolean {
  return parseDirective(line)?.name === 'section';
}

export function hasSectionTag(body: string): boolean {
  return body.split('\n').some(isSectionTag);
}

export function isKeyDirective(line: string): boolean {
  return parseDirective(line)?.name === 'key';
}
