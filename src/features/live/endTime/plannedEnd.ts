import type { TFunction } from 'i18next';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;

export const STEP_MINUTES = 5;
export const EXTENSION_MINUTES = 15;
export const WARNING_MINUTES = 5;

export function addMinutes(timeMs: number, minutes: number): number {
  return timeMs + minutes * MINUTE_MS;
}

/** Counts a started minute as a whole one. The result is 0 or less after `plannedEnd`. */
export function countRemainingMinutes(plannedEnd: string, nowMs: number): number {
  return Math.ceil((Date.parse(plannedEnd) - nowMs) / MINUTE_MS);
}

/** Returns the time `minutes` after `startMs`, rounded to the step of the picker. */
export function createPlannedEnd(startMs: number, minutes: number): string {
  const stepMs = STEP_MINUTES * MINUTE_MS;
  return new Date(Math.round(addMinutes(startMs, minutes) / stepMs) * stepMs).toISOString();
}

/** An end that has passed is extended from `nowMs`. */
export function extendPlannedEnd(plannedEnd: string, nowMs: number): string {
  const startMs = Math.max(Date.parse(plannedEnd), nowMs);
  return new Date(addMinutes(startMs, EXTENSION_MINUTES)).toISOString();
}

function formatDuration(t: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return t('live.duration.minutes', { minutes });
  if (minutes === 0) return t('live.duration.hours', { hours });
  return t('live.duration.hoursAndMinutes', { hours, minutes });
}

export function formatRemainingTime(t: TFunction, plannedEnd: string, nowMs: number): string {
  const minutes = countRemainingMinutes(plannedEnd, nowMs);
  if (minutes <= 0) return t('live.endTime.passed');
  return t('live.endTime.remaining', { duration: formatDuration(t, minutes) });
}
