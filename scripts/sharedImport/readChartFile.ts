import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import {
  deriveStoredSections,
  hasSectionTag,
  importChart,
  type ImportedSong,
  type StoredSection,
} from '../../src/chart';
import type { Options } from './options';

export interface SongContent extends ImportedSong {
  title: string;
  sections: StoredSection[];
}

const CHART_EXTENSIONS = '.cho .chopro .chord .chordpro .crd .onsong .pro .song .txt'.split(' ');
const MAX_FILE_BYTES = 1_000_000;

export function isHidden(filePath: string): boolean {
  return path.basename(filePath).startsWith('.');
}

function checkChartFile(filePath: string): void {
  if (isHidden(filePath)) throw new Error('hidden file or directory');
  const stats = statSync(filePath);
  if (!stats.isFile()) throw new Error('not a regular file');
  if (!CHART_EXTENSIONS.includes(path.extname(filePath).toLowerCase())) {
    throw new Error(`extension is not one of: ${CHART_EXTENSIONS.join(' ')}`);
  }
  if (stats.size > MAX_FILE_BYTES) {
    throw new Error(`size=${stats.size} exceeds ${MAX_FILE_BYTES} bytes`);
  }
}

function decodeText(bytes: Buffer, encoding: string): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`not valid ${encoding}; import it from a separate directory with --encoding`);
  }
}

function getTitleFromFileName(filePath: string): string {
  return path.parse(filePath).name.replaceAll('_', ' ').normalize();
}

/** Throws an error whose message is the reason to skip the file. The server checks the limits. */
export function readChartFile(filePath: string, options: Options): SongContent {
  checkChartFile(filePath);
  const text = decodeText(readFileSync(filePath), options.encoding);
  if (text.includes('\0')) {
    throw new Error(`contains NUL characters, so it is not ${options.encoding} text`);
  }

  const song = importChart(text, options);
  const body = song.body.trim();
  if (!hasSectionTag(body)) throw new Error('has no lyrics or chords');
  const title = song.title ?? getTitleFromFileName(filePath);
  return { ...song, title, body, sections: deriveStoredSections(body, song.notation) };
}
