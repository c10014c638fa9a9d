import type { DisplayChart, DisplayLine } from '../../chart';
import { getLineHeightEm } from './chartStyles';

export interface LineRange {
  firstLineIndex: number;
  lastLineIndex: number;
}

function getMinHeightEm(line: DisplayLine): number {
  if (line.type !== 'lyrics') return 0;
  return getLineHeightEm(line.segments.some(segment => segment.label.length > 0));
}

/** The lines that can be visible in a viewport of `heightEm`, assuming that no line wraps. */
export function getVisibleLineRange(
  chart: DisplayChart,
  topLineIndex: number,
  heightEm: number,
): LineRange {
  const lines = chart.sections.flatMap(section => section.lines);
  // The top line may be almost scrolled out, so its height is not counted.
  let remainingEm = heightEm;
  for (const line of lines.filter(({ lineIndex }) => lineIndex > topLineIndex)) {
    remainingEm -= getMinHeightEm(line);
    if (remainingEm <= 0) return { firstLineIndex: topLineIndex, lastLineIndex: line.lineIndex };
  }
  // Near the end, a focused line cannot reach the top, and earlier lines fill the viewport.
  for (const line of lines.filter(({ lineIndex }) => lineIndex < topLineIndex).reverse()) {
    remainingEm -= getMinHeightEm(line);
    if (remainingEm <= 0) return { firstLineIndex: line.lineIndex, lastLineIndex: Infinity };
  }
  return { firstLineIndex: 0, lastLineIndex: Infinity };
}
