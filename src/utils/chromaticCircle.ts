export interface Point {
  x: number;
  y: number;
}

const POINT_COUNT = 12;

export const CIRCLE_INDEXES = Array.from({ length: POINT_COUNT }, (_, index) => index);

/** Returns the position of a semitone around the origin: index 0 at the top, then clockwise. */
export function getCirclePoint(index: number, radius: number): Point {
  const angleRadians = (index / POINT_COUNT) * 2 * Math.PI;
  return { x: radius * Math.sin(angleRadians), y: -radius * Math.cos(angleRadians) };
}

/** Returns SVG path data with one straight line for each pair of semitones. */
export function getLinesPath(lines: Iterable<readonly [number, number]>, radius: number): string {
  let path = '';
  for (const [startIndex, endIndex] of lines) {
    const start = getCirclePoint(startIndex, radius);
    const end = getCirclePoint(endIndex, radius);
    path += `M${formatPoint(start)}L${formatPoint(end)}`;
  }
  return path;
}

/** Returns SVG path data that draws the twelve semitones as dots when stroked with round caps. */
export function getDotsPath(radius: number): string {
  return CIRCLE_INDEXES.map(index => `M${formatPoint(getCirclePoint(index, radius))}h0.01`).join(
    '',
  );
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}
