import type { Notation } from '../notes';
import { type ChartSection, parseChart } from '../parseChart';

export type StoredSection = Omit<ChartSection, 'lines'>;

/** Derives the `sections` field that is stored beside a song's body. */
export function deriveStoredSections(body: string, notation: Notation): StoredSection[] {
  return parseChart(body, notation).sections.map(({ lines, ...range }) => range);
}
