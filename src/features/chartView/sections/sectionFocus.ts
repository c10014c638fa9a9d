import type { Chart, ChartSection } from '../../../chart';

/** Highlights one section of a chart and scrolls to it. */
export interface SectionFocus {
  /** Null stands for the top of the chart. */
  sectionId: string | null;
  /** Each new value scrolls to the section again. Null leaves the scrolling to the user. */
  scrollKey: number | null;
  onSectionPress?: (sectionId: string) => void;
  onManualScroll?: () => void;
}

/** Returns false for the unnamed comments that precede the first section tag. */
export function isPlayableSection({ name, lines }: ChartSection<unknown>): boolean {
  return name !== '' || lines.some(line => line.type === 'lyrics');
}

/** Returns the first line of the section, or null if the chart is shown from its top. */
export function findFocusLineIndex(chart: Chart, sectionId: string | null): number | null {
  const laterSections = chart.sections.filter(isPlayableSection).slice(1);
  return laterSections.find(section => section.id === sectionId)?.lineStart ?? null;
}
