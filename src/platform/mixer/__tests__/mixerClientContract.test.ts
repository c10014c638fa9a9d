import { waitFor } from '@testing-library/react-native';

import { createFakeMixerClient, FAKE_MIXER_ADDRESS } from '../../../../dev/fakes/fakeMixerClient';
import { LOOPBACK_HOST, startLoopbackMixer } from '../../../../dev/fakes/loopbackMixer';

const SEND_ADDRESS = '/ch/01/mix/03/level';
const { signal } = new AbortController();
const waitUntil = assertion => waitFor(assertion, { timeout: 10_000, interval: 20 });

function startFakeMixer() {
  const client = createFakeMixerClient();
  return { client, mixer: client.mixer, close: () => undefined };
}

describe.each([
  ['the fake', 'XR18', 16, FAKE_MIXER_ADDRESS.host, startFakeMixer],
  ['lossy UDP', 'X32', 32, LOOPBACK_HOST, startLoopbackMixer],
])('MixerClient on %s with an %s', (_, model, channelCount, host, startMixer) => {
  let client, mixer, close, connection, state;

  async function connectToBus(busNumber) {
    connection = client.connect(await client.probeHost(host, signal), busNumber, nextState => {
      state = nextState;
    });
    await waitUntil(() => expect(state?.status).toBe('connected'));
  }

  function waitForLevel(level) {
    return waitUntil(() => expect(state.channels[0]).toMatchObject({ level, isConfirmed: true }));
  }

  beforeEach(async () => {
    jest.useRealTimers();
    state = undefined;
    ({ client, mixer, close } = await startMixer(model));
  });

  afterEach(() => {
    connection?.close();
    close();
  });

  it('discovers the mixer once', async () => {
    expect(await client.discover(signal)).toMatchObject([{ host, model, name: 'Main hall' }]);
  });

  it('finds no mixer at a silent host', async () => {
    mixer.setResponding(false);

    expect(await client.probeHost(host, signal)).toBeNull();
  });

  it('lists the buses by name, with one entry for a stereo pair', async () => {
    await connectToBus(null);

    expect(state.buses).toContainEqual({ number: 3, name: 'Keys in-ear', isStereo: false });
    expect(state.buses.filter(bus => bus.isStereo)).toMatchObject([{ number: 5 }]);
  });

  it('reads the name and level of every channel', async () => {
    await connectToBus(3);

    await waitUntil(() =>
      expect(state.channels.filter(channel => channel.isConfirmed)).toHaveLength(channelCount),
    );
    expect(state.channels[4]).toMatchObject({ number: 5, name: 'Bass', level: 0.5 });
  });

  it('writes only the send to the chosen bus', async () => {
    await connectToBus(3);
    await waitForLevel(0.75);

    connection.setSend(1, 0);

    await waitForLevel(0);
    expect(mixer.getValue(SEND_ADDRESS)).toBe(0);
    expect(mixer.writes.filter(({ address }) => address !== SEND_ADDRESS)).toEqual([]);
  });

  it('follows a change made on the mixer', async () => {
    await connectToBus(3);
    await waitForLevel(0.75);

    mixer.setValue(SEND_ADDRESS, { tag: 'f', value: 0.25 });

    await waitForLevel(0.25);
  });

  it('recovers from a timeout without sending the levels set during the outage', async () => {
    await connectToBus(3);
    await waitForLevel(0.75);
    mixer.setResponding(false);
    connection.setSend(1, 1);
    await waitUntil(() => expect(state.status).toBe('notResponding'));
    connection.setSend(1, 0.9);

    mixer.setResponding(true);

    await waitForLevel(0.75);
    expect(state.status).toBe('connected');
    expect(mixer.writes).toEqual([]);
  });
});
