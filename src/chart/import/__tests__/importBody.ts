import { importChart, type ImportOptions } from '..';

export function importSong(text: string, options: Partial<ImportOptions> = {}) {
  return importChart(text, { defaultNotation: 'english', language: 'en', ...options });
}

export function importBody(text: string, options: Partial<ImportOptions> = {}) {
  return importSong(text, options).body;
}
