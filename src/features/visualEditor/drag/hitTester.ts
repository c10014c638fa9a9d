import type { ChordPosition } from '../../../chart';
import { findNearest, type Point, type Rect } from './geometry';
import { getCellPosition, type LayoutRegistry, measureViews } from './layoutRegistry';

export type DropTarget =
  | { type: 'cell'; position: ChordPosition; rect: Rect }
  | { type: 'section'; sectionIndex: number; y: number };

export interface HitTester {
  findCell(point: Point): Promise<DropTarget | null>;
  findSection(point: Point, sourceIndex: number): Promise<DropTarget | null>;
}

// Farther from every line, such as over collapsed sections, a drop does nothing.
const MAX_LINE_DISTANCE_PT = 40;

/** Valid until the height of a line changes. */
export function createHitTester({ contentRef, lines, sections }: LayoutRegistry): HitTester {
  const measuredLines = measureViews(lines, contentRef.current);
  const measuredSections = measureViews(sections, contentRef.current);

  async function findCell(point: Point): Promise<DropTarget | null> {
    const line = findNearest(await measuredLines, point);
    if (!line) return null;
    const { y, height } = line.rect;
    if (Math.max(y - point.y, point.y - y - height) > MAX_LINE_DISTANCE_PT) return null;

    const cell = findNearest(await measureViews(line.value.cells, contentRef.current), point);
    return (
      cell && { type: 'cell', position: getCellPosition(line.value, cell.value), rect: cell.rect }
    );
  }

  async function findSection(point: Point, sourceIndex: number): Promise<DropTarget | null> {
    const section = findNearest(await measuredSections, point);
    if (!section || section.value === sourceIndex) return null;
    const { y, height } = section.rect;
    const edgeY = section.value > sourceIndex ? y + height : y;
    return { type: 'section', sectionIndex: section.value, y: edgeY };
  }

  return { findCell, findSection };
}
