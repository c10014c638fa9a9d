export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

const EDGE_ZONE_PT = { top: 72, bottom: 44 };
const MAX_SCROLL_PT_PER_MS = 0.7;

function getDistance(value: number, start: number, length: number): number {
  return Math.max(start - value, value - start - length, 0);
}

/** The row decides before the column, so a point beside a short row stays on that row. */
export function findNearest<Item extends { rect: Rect }>(items: Item[], point: Point): Item | null {
  const distances = items.map(item => ({
    item,
    x: getDistance(point.x, item.rect.x, item.rect.width),
    y: getDistance(point.y, item.rect.y, item.rect.height),
  }));
  return distances.sort((left, right) => left.y - right.y || left.x - right.x)[0]?.item ?? null;
}

/** In points per millisecond, negative upwards. Zero below the viewport, where the palette is. */
export function getScrollVelocity(pointerY: number, viewportHeight: number): number {
  if (pointerY > viewportHeight) return 0;
  const topZone = Math.min(EDGE_ZONE_PT.top, viewportHeight / 4);
  const bottomZone = Math.min(EDGE_ZONE_PT.bottom, viewportHeight / 4);
  const topDepth = Math.min(1, Math.max(0, 1 - pointerY / topZone));
  const bottomDepth = Math.max(0, 1 - (viewportHeight - pointerY) / bottomZone);
  return (bottomDepth - topDepth) * MAX_SCROLL_PT_PER_MS;
}
