import { joinHost, recordEvents, startHost } from './localFixtures';

const START_MS = Date.parse('2027-01-10T17:00:00Z');
const getTimeMs = minutes => START_MS + minutes * 60_000;
const getIsoTime = minutes => new Date(getTimeMs(minutes)).toISOString();

async function startSession(plannedEnd) {
  let nowMs = START_MS;
  const host = await startHost({ plannedEnd, clock: { now: () => nowMs } });
  const follower = await joinHost(host);
  return {
    host,
    sessionId: host.session.id,
    warnings: recordEvents(follower, 'warning'),
    endEvents: recordEvents(follower, 'end_session'),
    async setElapsedMinutes(minutes) {
      nowMs = getTimeMs(minutes);
      await jest.advanceTimersByTimeAsync(3_000);
    },
  };
}

beforeEach(() => jest.useFakeTimers());

it('warns once, 5 minutes before plannedEnd', async () => {
  const { sessionId, warnings, setElapsedMinutes } = await startSession(getIsoTime(60));

  await setElapsedMinutes(54.9);
  expect(warnings).toEqual([]);

  await setElapsedMinutes(55);
  expect(warnings).toEqual([{ sessionId, plannedEnd: getIsoTime(60) }]);
});

it('warns again before a new plannedEnd', async () => {
  const { host, sessionId, warnings, setElapsedMinutes } = await startSession(getIsoTime(60));
  await setElapsedMinutes(56);

  await host.transport.request('update_session', { sessionId, plannedEnd: getIsoTime(75) });
  await setElapsedMinutes(70);

  expect(warnings.map(warning => warning.plannedEnd)).toEqual([getIsoTime(60), getIsoTime(75)]);
});

it('ends 30 minutes after plannedEnd', async () => {
  const { sessionId, endEvents, setElapsedMinutes } = await startSession(getIsoTime(60));

  await setElapsedMinutes(89.9);
  expect(endEvents).toEqual([]);

  await setElapsedMinutes(90);
  expect(endEvents).toEqual([{ sessionId }]);
});

it('ends 6 hours after the last position if there is no plannedEnd', async () => {
  const { host, sessionId, endEvents, setElapsedMinutes } = await startSession(null);
  await setElapsedMinutes(60);
  await host.transport.request('position', { ...host.session.currentItem, sessionId, seq: 1 });

  await setElapsedMinutes(419);
  expect(endEvents).toEqual([]);

  await setElapsedMinutes(420);
  expect(endEvents).toEqual([{ sessionId }]);
});
