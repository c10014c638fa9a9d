import fc from 'fast-check';

import { createFakeAudioEngine } from '../../../../dev/fakes/fakeAudioEngine';
import { createBeatScheduler } from '../beatScheduler';

const SETTINGS = { bpm: 120, timeSignature: '4/4', timbre: 'click', hasAccent: true };
const ACCENT_SYMBOLS = { primary: 'X', secondary: 'x', none: '.' };

function startScheduler(overrides = {}) {
  jest.useFakeTimers();
  const engine = createFakeAudioEngine();
  const scheduler = createBeatScheduler(engine, { ...SETTINGS, ...overrides });
  scheduler.scheduleBeats();
  return {
    scheduler,
    advanceTime(durationMs, pollIntervalMs = 100) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += pollIntervalMs) {
        jest.advanceTimersByTime(pollIntervalMs);
        scheduler.scheduleBeats();
      }
    },
    listTimesMs: () => engine.listPlayedClicks().map(click => Math.round(click.time * 1_000)),
    getAccentPattern: () =>
      engine
        .listPlayedClicks()
        .map(click => ACCENT_SYMBOLS[click.accent])
        .join(''),
  };
}

it.each([
  [{ timeSignature: '4/4' }, 'X...X...X'],
  [{ timeSignature: '3/4' }, 'X..X..X..'],
  [{ timeSignature: '6/8' }, 'X..x..X..'],
  [{ timeSignature: '7/8' }, 'X......X.'],
  [{ hasAccent: false }, '.........'],
])('accents %j as %s', (overrides, expectedPattern) => {
  const { advanceTime, getAccentPattern } = startScheduler(overrides);

  advanceTime(4_200);

  expect(getAccentPattern()).toBe(expectedPattern);
});

it('counts 6/8 in dotted quarters below 100 BPM', () => {
  const { advanceTime, getAccentPattern } = startScheduler({ timeSignature: '6/8', bpm: 60 });

  advanceTime(4_200);

  expect(getAccentPattern()).toBe('X.X.X');
});

it('misses no beat while the JS thread is blocked for 1.5 s', () => {
  const { advanceTime, listTimesMs } = startScheduler();

  advanceTime(3_000, 1_500);

  expect(listTimesMs()).toEqual([100, 600, 1_100, 1_600, 2_100, 2_600]);
});

it('skips the late beats after a longer block and keeps the bar', () => {
  const { advanceTime, listTimesMs, getAccentPattern } = startScheduler();

  advanceTime(3_200, 3_200);
  advanceTime(1_000);

  expect(listTimesMs()).toEqual([100, 600, 1_100, 1_600, 3_600, 4_100]);
  expect(getAccentPattern()).toBe('X....X');
});

it('measures a new tempo from the last beat', () => {
  const { scheduler, advanceTime, listTimesMs } = startScheduler();
  advanceTime(700);

  scheduler.applySettings({ ...SETTINGS, bpm: 60 }, false);
  advanceTime(2_000);

  expect(listTimesMs()).toEqual([100, 600, 1_600, 2_600]);
});

it('still restarts the bar if another change precedes the next beat', () => {
  const { scheduler, advanceTime, getAccentPattern } = startScheduler();
  advanceTime(700);

  scheduler.applySettings({ ...SETTINGS, timeSignature: '3/4' }, true);
  scheduler.applySettings({ ...SETTINGS, timeSignature: '3/4', timbre: 'wood' }, false);
  advanceTime(2_000);

  expect(getAccentPattern()).toBe('X.X..X');
});

it('reports the beat that sounded last', () => {
  const { scheduler, advanceTime } = startScheduler();

  advanceTime(2_700);

  expect(scheduler.getCurrentBeat()).toMatchObject({ index: 5, indexInBar: 1 });
});

it('never plays faster than the highest tempo, for any tempo changes and delays', () => {
  const bpm = fc.integer({ min: 30, max: 300 });
  const delayMs = fc.oneof(fc.integer({ min: 1, max: 80 }), fc.integer({ min: 1, max: 5_000 }));
  const property = fc.property(fc.array(fc.record({ bpm, delayMs }), { maxLength: 40 }), steps => {
    const { scheduler, advanceTime, listTimesMs } = startScheduler({ bpm: 30 });

    for (const step of steps) {
      scheduler.applySettings({ ...SETTINGS, bpm: step.bpm }, false);
      advanceTime(step.delayMs, step.delayMs);
    }

    const timesMs = listTimesMs();
    const intervalsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
    const highestBpm = Math.max(30, ...steps.map(step => step.bpm));
    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(60_000 / highestBpm - 1);
  });

  fc.assert(property, { seed: 1 });
});
