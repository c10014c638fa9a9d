export const SECOND_MS = 1_000;
export const MINUTE_MS = 60_000;

const MINUTES_AND_SECONDS = /^(\d{1,3})(?::([0-5]\d))?$/;

/** Reads "20" or "2:30". Returns null for other text, and for zero. */
export function parseDurationMs(text: string): number | null {
  const [, minutes = 0, seconds = 0] = MINUTES_AND_SECONDS.exec(text.replace(/\s/g, '')) ?? [];
  return Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS || null;
}

/** Minutes go on past 59, so that the text stays short enough for the toolbar. */
export function formatSeconds(totalSeconds: number): string {
  const parts = [Math.floor(totalSeconds / 60), totalSeconds % 60];
  return parts.map(part => String(part).padStart(2, '0')).join(':');
}
