import { importChart } from './import';
import { escapeBody, escapeDirectiveValue, VERBATIM_DIRECTIVE } from './import/verbatim';
import { formatKey } from './keys';
import type { Notation } from './notes';

export interface ExportedSong {
  title: string;
  author: string;
  key: string;
  bpm: number | null;
  timeSignature: string;
  notation: Notation;
  body: string;
}

function formatHeader(song: ExportedSong): string {
  const directives = {
    title: song.title,
    artist: song.author,
    key: formatKey(song.key, song.notation),
    tempo: song.bpm ?? '',
    time: song.timeSignature,
    x_notation: song.notation,
  };
  return Object.entries(directives)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `{${name}: ${value}}`)
    .join('\n');
}

function importsUnchanged(text: string, song: ExportedSong): boolean {
  const options = { defaultNotation: song.notation, language: 'en' } as const;
  const { title, author = '', body } = importChart(text, options);
  return title === song.title && author === song.author && body === song.body;
}

/**
 * Returns ChordPro text from which `importChart` restores every field of `song`. The text is marked
 * as verbatim only if import would alter it, as with a brace in the title or a tab in the body.
 */
export function exportChart(song: ExportedSong): string {
  const text = `${formatHeader(song)}\n\n${song.body}`;
  if (importsUnchanged(text, song)) return text;

  const title = escapeDirectiveValue(song.title);
  const author = escapeDirectiveValue(song.author);
  const header = formatHeader({ ...song, title, author });
  return `${header}\n${VERBATIM_DIRECTIVE}\n\n${escapeBody(song.body)}`;
}
