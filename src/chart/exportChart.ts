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

/** Returns ChordPro text from which `importChart` restores every field of `song`. */
export function exportChart(song: ExportedSong): string {
  const directives = {
    title: song.title,
    artist: song.author,
    key: formatKey(song.key, song.notation),
    tempo: song.bpm ?? '',
    time: song.timeSignature,
    x_notation: song.notation,
  };
  const headerLines = Object.entries(directives)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `{${name}: ${value}}`);
  return `${headerLines.join('\n')}\n\n${song.body}`;
}
