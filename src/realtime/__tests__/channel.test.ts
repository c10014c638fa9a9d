import fc from 'fast-check';
import { z } from 'zod';

import { openChannel } from '../local/channel';
import { createFrameDecoder } from '../local/frameDecoder';

function openTestChannel() {
  const socket = { setListener: jest.fn(), write: jest.fn(), close: jest.fn() };
  const onMessage = jest.fn();
  const onClose = jest.fn();
  openChannel({ socket, schema: z.string(), maxFrameBytes: 16, onMessage, onClose });
  const receiveText = text => socket.setListener.mock.lastCall[0].onData(Buffer.from(text));
  return { socket, onMessage, onClose, receiveText };
}

beforeEach(() => jest.useFakeTimers());

it('decodes the same frames for every chunk size', () => {
  const frameArbitrary = fc.string({ unit: 'grapheme' }).map(text => JSON.stringify(`ť${text}`));
  const property = fc.property(
    fc.array(frameArbitrary),
    fc.integer({ min: 1, max: 40 }),
    (frames, chunkSize) => {
      const bytes = Buffer.from(frames.map(frame => `${frame}\n`).join(''));
      const decodeFrames = createFrameDecoder(1_000);
      const decodedFrames = [];
      for (let index = 0; index < bytes.length; index += chunkSize) {
        decodedFrames.push(...decodeFrames(bytes.subarray(index, index + chunkSize)));
      }
      expect(decodedFrames).toEqual(frames);
    },
  );

  fc.assert(property, { seed: 1 });
});

it.each([
  ['text that is not JSON', ['hello\n']],
  ['a message of another type', ['42\n']],
  ['an unfinished frame above the size limit', ['"123456789', '123456789']],
])('closes after %s', (_name, chunks) => {
  const { onClose, onMessage, receiveText } = openTestChannel();

  chunks.forEach(receiveText);
  expect(onClose).toHaveBeenCalledTimes(1);

  receiveText('"next"\n');
  expect(onMessage).not.toHaveBeenCalled();
});

it('stays open while heartbeats arrive, and sends its own', () => {
  const { socket, onClose, receiveText } = openTestChannel();

  jest.advanceTimersByTime(6_000);
  receiveText('\n');
  jest.advanceTimersByTime(6_000);

  expect(onClose).not.toHaveBeenCalled();
  expect(socket.write.mock.calls).toEqual(Array(6).fill(['\n']));
});

it('closes after 8 s without data', () => {
  const { socket } = openTestChannel();

  jest.advanceTimersByTime(8_000);

  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
