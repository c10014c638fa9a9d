import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createReconnectingTransport } from '../reconnectingTransport';

function createTestTransport() {
  const platform = createFakePlatform();
  const connections = [];
  const transport = createReconnectingTransport({
    platform,
    failureCode: 'network_error',
    openConnection(listener) {
      connections.push({ ...listener, sendRequest: jest.fn(), close: jest.fn() });
      return connections.at(-1);
    },
  });
  return { platform, connections, transport };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});
afterEach(() => jest.restoreAllMocks());

it('doubles the retry delay up to a limit', () => {
  const { connections } = createTestTransport();

  const delaysMs = Array.from({ length: 6 }, () => {
    const startMs = Date.now();
    connections.at(-1).onClose();
    jest.advanceTimersToNextTimer();
    return Date.now() - startMs;
  });

  expect(delaysMs).toEqual([187, 375, 750, 1_500, 3_000, 3_000]);
});

it.each([
  ['foreground', (platform, value) => platform.appLifecycle.setForeground(value)],
  ['network return', (platform, value) => platform.networkStatus.setConnected(value)],
])('reconnects at once on %s', (_name, setValue) => {
  const { platform, connections } = createTestTransport();
  connections[0].onClose();

  setValue(platform, false);
  setValue(platform, true);
  jest.advanceTimersByTime(0);

  expect(connections).toHaveLength(2);
});

it('keeps an open connection on foreground', () => {
  const { platform, connections, transport } = createTestTransport();
  connections[0].onOpen();

  platform.appLifecycle.setForeground(false);
  platform.appLifecycle.setForeground(true);

  expect(transport.isConnected()).toBe(true);
});

it('never sends a request that was made while disconnected', async () => {
  const { connections, transport } = createTestTransport();

  await expect(transport.request('end_session', {})).rejects.toMatchObject({
    code: 'network_error',
  });
  connections[0].onOpen();

  expect(connections[0].sendRequest).not.toHaveBeenCalled();
});

it('replaces a connection that does not answer within 4 s', async () => {
  const { connections, transport } = createTestTransport();
  connections[0].onOpen();

  const result = transport.request('join_session', {});
  jest.advanceTimersByTime(4_250);

  await expect(result).rejects.toMatchObject({ code: 'network_error' });
  expect(connections[0].close).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

it('ignores an attempt that opens after its timeout', () => {
  const { connections, transport } = createTestTransport();
  jest.advanceTimersByTime(15_250);

  connections[0].onOpen();

  expect(connections).toHaveLength(2);
  expect(transport.isConnected()).toBe(false);
});

it('stops reconnecting when a disconnect listener closes it', () => {
  const { platform, connections, transport } = createTestTransport();
  transport.subscribe('disconnect', transport.close);
  connections[0].onOpen();

  connections[0].onClose();
  platform.networkStatus.setConnected(false);

  expect(jest.getTimerCount()).toBe(0);
});
