/** Slightly longer than one beat at 30 BPM. */
const TAP_TIMEOUT_MS = 2_300;
const MAX_TAP_COUNT = 8;

/** Returns the mean BPM of the recent taps, or null for the first tap of a sequence. */
type RecordTap = (timestampMs: number) => number | null;

export function createTapRecorder(): RecordTap {
  let timestampsMs: number[] = [];

  return timestampMs => {
    const elapsedMs = timestampMs - (timestampsMs.at(-1) ?? -Infinity);
    const continuesSequence = elapsedMs > 0 && elapsedMs <= TAP_TIMEOUT_MS;
    const earlierTimestampsMs = continuesSequence ? timestampsMs.slice(1 - MAX_TAP_COUNT) : [];
    timestampsMs = [...earlierTimestampsMs, timestampMs];

    const [firstTimestampMs] = earlierTimestampsMs;
    if (firstTimestampMs === undefined) return null;
    return (60_000 * earlierTimestampsMs.length) / (timestampMs - firstTimestampMs);
  };
}
