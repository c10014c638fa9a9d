/** The mixer rounds a send to a multiple of 1 / LEVEL_STEP_COUNT. */
export const LEVEL_STEP_COUNT = 160;

export function clampLevel(level: number): number {
  return Math.min(1, Math.max(0, level));
}

export function quantizeLevel(level: number): number {
  return Math.round(clampLevel(level) * LEVEL_STEP_COUNT) / LEVEL_STEP_COUNT;
}

/** The fader law of both mixer families has four linear segments. */
export function convertLevelToDecibels(level: number): number {
  if (level >= 0.5) return 40 * level - 30;
  if (level >= 0.25) return 80 * level - 50;
  if (level >= 0.0625) return 160 * level - 70;
  return level > 0 ? 480 * level - 90 : -Infinity;
}
