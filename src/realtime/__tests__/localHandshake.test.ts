import { createFakeLan } from '../../../dev/fakes/fakeLan';
import { DEFAULT_PORT } from '../local/address';
import { band, createPhone, HOST_ADDRESS, joinHost, startHost } from './localFixtures';

const HELLO = { type: 'hello', nonce: '0'.repeat(32) };

function listFrames({ packets }, ...types) {
  const frames = packets.filter(packet => packet.type === 'data').map(packet => packet.text);
  return frames.filter(frame => types.includes(JSON.parse(frame).type));
}

async function openSocket({ lan }) {
  const socket = await createPhone(lan).localNetwork.connect({
    host: HOST_ADDRESS,
    port: DEFAULT_PORT,
  });
  const messageTypes = [];
  const onClose = jest.fn();
  socket.setListener({
    onData(chunk) {
      const frame = Buffer.from(chunk).toString().trim();
      if (frame) messageTypes.push(JSON.parse(frame).type);
    },
    onClose,
  });
  return { socket, messageTypes, onClose };
}

beforeEach(() => jest.useFakeTimers());

it('rejects a follower with another secret, and sends nothing of the band', async () => {
  const host = await startHost();

  const result = joinHost(host, { band: { localSecret: 'previous secret' } });

  await expect(result).rejects.toMatchObject({ code: 'local_rejected' });
  const traffic = JSON.stringify(host.packets);
  const privateTexts = [band.id, band.name, 'secret', 'Anna', 'Milosť', 'Sunday evening'];
  expect(privateTexts.filter(text => traffic.includes(text))).toEqual([]);
});

it('sends no event or content during the handshake', async () => {
  const host = await startHost();
  const { socket, messageTypes } = await openSocket(host);

  socket.write(`${JSON.stringify(HELLO)}\n`);
  await host.transport.request('update_session', { sessionId: host.session.id, isBlank: true });
  host.setContent(host.content);
  await jest.advanceTimersByTimeAsync(0);

  expect(messageTypes).toEqual(['challenge']);
});

it('closes a socket that sends a request before the handshake', async () => {
  const host = await startHost();
  const { socket, messageTypes, onClose } = await openSocket(host);
  const request = { name: 'join_session', payload: { sessionId: host.session.id } };

  socket.write(`${JSON.stringify({ type: 'request', id: 1, request })}\n`);
  await jest.advanceTimersByTimeAsync(0);

  expect(messageTypes).toEqual([]);
  expect(onClose).toHaveBeenCalled();
});

it('closes a socket that has not finished the handshake after 5 s', async () => {
  const { onClose } = await openSocket(await startHost());

  await jest.advanceTimersByTimeAsync(5_000);

  expect(onClose).toHaveBeenCalled();
});

it("rejects a follower's proof from an earlier connection", async () => {
  const host = await startHost();
  await joinHost(host);
  const { socket, messageTypes } = await openSocket(host);

  listFrames(host, 'hello', 'proof').forEach(socket.write);
  await jest.advanceTimersByTimeAsync(0);

  expect(messageTypes).toEqual(['challenge', 'rejected']);
});

it("rejects a host's proof from an earlier connection", async () => {
  const host = await startHost();
  await joinHost(host);
  const frames = listFrames(host, 'challenge', 'accepted', 'song', 'playlist');
  const lan = createFakeLan();
  await createPhone(lan, HOST_ADDRESS).localNetwork.listen(DEFAULT_PORT, socket =>
    socket.setListener({ onData: () => socket.write(frames.join('')), onClose() {} }),
  );

  await expect(joinHost({ lan })).rejects.toMatchObject({ code: 'local_rejected' });
});
