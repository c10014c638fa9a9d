import {
  type DisplayChart,
  type DisplayLine,
  type DisplaySection,
  isChordOnlyLine,
} from '../../../chart';
import { MIN_ROW_HEIGHTS_EM } from '../lines/chartStyles';
import { MIN_HEADING_HEIGHT_PT } from './SectionHeading';

export interface LineRange {
  firstLineIndex: number;
  lastLineIndex: number;
}

export interface ChartViewport {
  topLineIndex: number;
  heightPt: number;
  /** The lyrics' size after the system font scale. */
  fontSizePt: number;
}

interface Row {
  lineIndex: number;
  minHeightPt: number;
}

function getMinHeightEm(line: DisplayLine): number {
  if (line.type !== 'lyrics') return 0;
  const { chords, lyrics } = MIN_ROW_HEIGHTS_EM;
  const hasChords = line.segments.some(segment => segment.label.length > 0);
  return (hasChords ? chords : 0) + (isChordOnlyLine(line.segments) ? 0 : lyrics);
}

function listRows({ name, lineStart, lines }: DisplaySection, fontSizePt: number): Row[] {
  const rows = lines.map(line => ({
    lineIndex: line.lineIndex,
    minHeightPt: getMinHeightEm(line) * fontSizePt,
  }));
  if (name === '') return rows;
  return [{ lineIndex: lineStart, minHeightPt: MIN_HEADING_HEIGHT_PT }, ...rows];
}

/** The lines that can be visible, assuming that no line wraps. */
export function getVisibleLineRange(
  chart: DisplayChart,
  { topLineIndex, heightPt, fontSizePt }: ChartViewport,
): LineRange {
  const rows = chart.sections.flatMap(section => listRows(section, fontSizePt));
  // The top line may be almost scrolled out, so its height is not counted.
  let remainingPt = heightPt;
  for (const row of rows.filter(({ lineIndex }) => lineIndex > topLineIndex)) {
    remainingPt -= row.minHeightPt;
    if (remainingPt <= 0) return { firstLineIndex: topLineIndex, lastLineIndex: row.lineIndex };
  }
  // Near the end, a focused line cannot reach the top, and earlier lines fill the viewport.
  for (const row of rows.filter(({ lineIndex }) => lineIndex < topLineIndex).reverse()) {
    remainingPt -= row.minHeightPt;
    if (remainingPt <= 0) return { firstLineIndex: row.lineIndex, lastLineIndex: Infinity };
  }
  return { firstLineIndex: 0, lastLineIndex: Infinity };
}

/** Takes the lines within `range` from `current`, and the others from `previous`. */
export function mergeVisibleLines(
  current: DisplaySection,
  previous: DisplaySection,
  range: LineRange,
): DisplaySection {
  if (current === previous) return current;
  const isAbove = (line: DisplayLine): boolean => line.lineIndex < range.firstLineIndex;
  const isBelow = (line: DisplayLine): boolean => line.lineIndex > range.lastLineIndex;
  const lines = [
    ...previous.lines.filter(isAbove),
    ...current.lines.filter(line => !isAbove(line) && !isBelow(line)),
    ...previous.lines.filter(isBelow),
  ];
  return { ...current, lines };
}
