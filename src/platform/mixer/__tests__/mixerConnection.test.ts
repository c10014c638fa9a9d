import { createFakeMixerClient, FAKE_MIXER_ADDRESS } from '../../../../dev/fakes/fakeMixerClient';

const SEND_ADDRESS = '/ch/01/mix/03/level';

function connectToBus(busNumber = 3) {
  jest.useFakeTimers();
  const client = createFakeMixerClient();
  const states = [];
  const connection = client.connect(FAKE_MIXER_ADDRESS, busNumber, state => states.push(state));
  jest.advanceTimersByTime(601);
  return { client, mixer: client.mixer, connection, states };
}

afterEach(() => jest.clearAllTimers());

it('times out 2 s after the last reply', () => {
  const { mixer, states } = connectToBus();
  mixer.setResponding(false);

  jest.advanceTimersByTime(1_999);
  expect(states.at(-1).status).toBe('connected');
  jest.advanceTimersByTime(1);
  expect(states.at(-1).status).toBe('notResponding');
});

it('ignores a delayed reply that predates a set', () => {
  const { client, connection, states } = connectToBus();
  client.setReplyDelay(300);
  // The poll at 1,200 ms is now in flight.
  jest.advanceTimersByTime(660);
  states.length = 0;

  connection.setSend(1, 0.25);
  jest.advanceTimersByTime(3_000);

  expect(new Set(states.map(state => state.channels[0].level))).toEqual(new Set([0.25]));
});

it('refuses a set after a gap in replies that is shorter than the timeout', () => {
  const { mixer, connection } = connectToBus();
  mixer.setResponding(false);
  jest.advanceTimersByTime(1_000);
  mixer.setResponding(true);

  connection.setSend(1, 1);
  jest.advanceTimersByTime(3_000);

  expect(mixer.writes).toEqual([]);
});

it('discards a set that was queued before the JavaScript thread stalled', () => {
  const { mixer, connection } = connectToBus();

  connection.setSend(1, 1);
  jest.setSystemTime(Date.now() + 900);
  jest.advanceTimersByTime(3_000);

  expect(mixer.writes).toEqual([]);
});

it('returns to the level of the mixer when a set is lost', () => {
  const { mixer, connection, states } = connectToBus();
  mixer.setResponding(false);
  connection.setSend(1, 1);
  jest.advanceTimersByTime(200);

  mixer.setResponding(true);
  jest.advanceTimersByTime(2_000);

  expect(states.at(-1).channels[0]).toMatchObject({ level: 0.75, isConfirmed: true });
  expect(mixer.writes).toEqual([]);
});

it('coalesces a burst of sets into the last level', () => {
  const { mixer, connection } = connectToBus();

  [0.7, 0.6, 0.5].forEach(level => connection.setSend(1, level));
  jest.advanceTimersByTime(1_000);

  expect(new Set(mixer.writes.map(({ args }) => args[0].value))).toEqual(new Set([0.5]));
});

it.each([
  ['no bus', null, 1, 0.5],
  ['an effect send', 7, 1, 0.5],
  ['the even bus of a stereo pair', 6, 1, 0.5],
  ['a missing channel', 3, 17, 0.5],
  ['NaN', 3, 1, NaN],
  ['Infinity', 3, 1, Infinity],
])('writes nothing for %s', (_, busNumber, channelNumber, level) => {
  const { mixer, connection } = connectToBus(busNumber);

  connection.setSend(channelNumber, level);
  jest.advanceTimersByTime(1_000);

  expect(mixer.writes).toEqual([]);
});

it('still receives pushed changes after the first subscription has expired', () => {
  const { mixer, states } = connectToBus();
  jest.advanceTimersByTime(12_000);

  mixer.setValue(SEND_ADDRESS, { tag: 'f', value: 0.5 });
  jest.advanceTimersByTime(50);

  expect(states.at(-1).channels[0].level).toBe(0.5);
});

it('sends nothing after it is closed', () => {
  const { mixer, connection } = connectToBus();
  const packetCount = mixer.getPacketCount();

  connection.setSend(1, 1);
  connection.close();
  jest.advanceTimersByTime(10_000);

  expect(mixer.getPacketCount()).toBe(packetCount);
});
