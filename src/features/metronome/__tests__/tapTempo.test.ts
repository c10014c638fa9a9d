import { createTapRecorder } from '../tapTempo';

it.each([
  ['has no tempo after one tap', [1_000], null],
  ['averages uneven taps', [0, 480, 1_030, 1_500], 120],
  ['accepts 30 BPM', [0, 2_000], 30],
  ['starts a new sequence after the timeout', [0, 500, 5_000, 6_000], 60],
  ['starts a new sequence if the clock moves back', [5_000, 1_000], null],
  ['uses the last eight taps', [0, 2_000, 2_500, 3_000, 3_500, 4_000, 4_500, 5_000, 5_500], 120],
])('%s', (_title, timestampsMs, expectedBpm) => {
  const recordTap = createTapRecorder();

  expect(timestampsMs.map(recordTap).at(-1)).toBe(expectedBpm);
});
