// Bounds time and memory. Longer sequences are paired by index.
const MAX_TABLE_CELLS = 4_000_000;

/**
 * Pairs items in order, for the highest total of integer scores. Items that score 0 are never
 * paired, and a tie goes to the earlier item.
 */
export function alignSequences<Item extends object>(
  sources: readonly Item[],
  targets: readonly Item[],
  getScore: (source: Item, target: Item) => number,
): Map<Item, Item> {
  const width = targets.length + 1;
  const cellCount = (sources.length + 1) * width;
  const isAligned = cellCount <= MAX_TABLE_CELLS;
  const totals = new Uint32Array(isAligned ? cellCount : 0);
  const getTotal = (row: number, column: number): number => totals[row * width + column] ?? 0;
  const getPairTotal = (row: number, column: number): number => {
    const source = sources[row];
    const target = targets[column];
    const score = source && target ? getScore(source, target) : 0;
    return score > 0 ? score + getTotal(row + 1, column + 1) : 0;
  };

  for (let row = sources.length - 1; isAligned && row >= 0; row--) {
    for (let column = targets.length - 1; column >= 0; column--) {
      const skipTotal = Math.max(getTotal(row + 1, column), getTotal(row, column + 1));
      totals[row * width + column] = Math.max(getPairTotal(row, column), skipTotal);
    }
  }

  const pairs = new Map<Item, Item>();
  let column = 0;
  sources.forEach((source, row) => {
    const getBestTotal = (): number =>
      Math.max(getPairTotal(row, column), getTotal(row + 1, column));
    while (getBestTotal() < getTotal(row, column)) column++;
    const target = targets[column];
    const pairTotal = getPairTotal(row, column);
    const isPaired = target && pairTotal > 0 && pairTotal >= getTotal(row, column);
    if (isPaired) pairs.set(source, target);
    if (isPaired || !isAligned) column++;
  });
  return pairs;
}
