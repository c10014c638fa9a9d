export interface Directive {
  /** Lower case. */
  name: string;
  value: string;
}

/** Captures a bracket's content. Skips unbalanced brackets and the repeat marks `[:` and `:]`. */
export const BRACKET = /\[(?!:)([^[\]\n]*[^[\]\n:])\]/g;

const DIRECTIVE = /^\{\s*([\w-]+)([\s:][^{}]*)?\}$/;

/** Returns null unless all of `line` is one `{name}` or `{name: value}`. */
export function parseDirective(line: string): Directive | null {
  if (!line.includes('{')) return null;
  const match = DIRECTIVE.exec(line.trim());
  if (!match) return null;

  const { 1: name = '', 2: argument = '' } = match;
  return { name: name.toLowerCase(), value: argument.replace(/^\s*:/, '').trim() };
}

/** The non-empty lyric lines of `body`, trimmed, without brackets and directives. */
export function getLyricLines(body: string): string[] {
  const lyricLines: string[] = [];
  for (const line of body.split('\n')) {
    if (parseDirective(line)) continue;
    const lyrics = line.replace(BRACKET, '').trim();
    if (lyrics !== '') lyricLines.push(lyrics);
  }
  return lyricLines;
}
