import { createOscMixerClient } from '../oscMixerClient';
import { listSubnetHosts } from '../subnet';

function startDiscovery() {
  jest.useFakeTimers();
  const socket = { send: jest.fn(), close: jest.fn() };
  const openSocket = jest.fn(() => socket);
  const controller = new AbortController();
  const listHosts = async () => listSubnetHosts('127.0.0.1', null);
  createOscMixerClient({ openSocket, listHosts }).discover(controller.signal);
  return { socket, openSocket, controller };
}

it('probes both ports of every host in a /24', async () => {
  const { socket } = startDiscovery();

  await jest.advanceTimersByTimeAsync(2_000);

  const destinations = socket.send.mock.calls.map(([, { host, port }]) => `${host}:${port}`);
  expect(new Set(destinations).size).toBe(253 * 2);
});

it('stops probing and closes every socket on abort', async () => {
  const { socket, openSocket, controller } = startDiscovery();
  await jest.advanceTimersByTimeAsync(200);
  socket.send.mockClear();

  controller.abort();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(socket.send).not.toHaveBeenCalled();
  expect(socket.close).toHaveBeenCalledTimes(openSocket.mock.calls.length);
});
