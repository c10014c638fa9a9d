/** Row heights in points by row id. Ids ascend from the top of the content. */
export type RowHeights = ReadonlyMap<number, number>;

export interface ScrollAnchor {
  rowId: number;
  /** The share of the row that is scrolled out of view: 0 to 1. */
  hiddenFraction: number;
}

/** A line's row has its line index as its id, which starts at 0. */
export const HEADER_ROW_ID = -1;

/** The id of the notes under the row `rowId`, which sorts before the next line. */
export function getNotesRowId(rowId: number): number {
  return rowId + 0.5;
}

/** The row at the top of the viewport, or null when the content is not scrolled. */
export function findScrollAnchor(rowHeights: RowHeights, offset: number): ScrollAnchor | null {
  if (offset <= 0) return null;

  let rowTop = 0;
  for (const [rowId, height] of Array.from(rowHeights).sort(([a], [b]) => a - b)) {
    if (offset < rowTop + height) return { rowId, hiddenFraction: (offset - rowTop) / height };
    rowTop += height;
  }
  return null;
}

/** The scroll offset that shows `anchor` at the top, or the next row if its row is gone. */
export function getAnchorOffset(rowHeights: RowHeights, anchor: ScrollAnchor): number {
  let offset = 0;
  rowHeights.forEach((height, rowId) => {
    if (rowId < anchor.rowId) offset += height;
    if (rowId === anchor.rowId) offset += height * anchor.hiddenFraction;
  });
  return offset;
}
