import fc from 'fast-check';

import { decodeOscMessage, encodeOscMessage } from '../osc';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 1_000 };
const createStrings = (...values) => values.map(value => ({ tag: 's', value }));
const parseHex = hex => Buffer.from(hex.replaceAll(' ', ''), 'hex');

const EXAMPLES = [
  ['/xinfo', [], '2f78696e 666f0000 2c000000'],
  [
    '/xinfo',
    createStrings('127.0.0.1', 'X32 Emulator', 'X32', '4.06'),
    '2f78696e 666f0000 2c737373 73000000 3132372e 302e302e 31000000 58333220 456d756c 61746f72 00000000 58333200 342e3036 00000000',
  ],
  ['/xremote', [], '2f787265 6d6f7465 00000000 2c000000'],
  [
    '/ch/01/mix/03/level',
    [{ tag: 'f', value: 0.75 }],
    '2f63682f 30312f6d 69782f30 332f6c65 76656c00 2c660000 3f400000',
  ],
  [
    '/ch/01/mix/03/on',
    [{ tag: 'i', value: 1 }],
    '2f63682f 30312f6d 69782f30 332f6f6e 00000000 2c690000 00000001',
  ],
  [
    '/ch/01/config/name',
    createStrings('Kick'),
    '2f63682f 30312f63 6f6e6669 672f6e61 6d650000 2c730000 4b69636b 00000000',
  ],
  [
    '/ch/02/config/name',
    createStrings(''),
    '2f63682f 30322f63 6f6e6669 672f6e61 6d650000 2c730000 00000000',
  ],
];

describe.each(EXAMPLES)('%s %j', (address, args, hex) => {
  it('encodes to the reference bytes', () => {
    expect([...encodeOscMessage({ address, args })]).toEqual([...parseHex(hex)]);
  });

  it('decodes from the reference bytes', () => {
    expect(decodeOscMessage(parseHex(hex))).toEqual({ address, args });
  });

  it('is rejected when truncated at any length', () => {
    const packet = parseHex(hex);

    const messages = [...packet.keys()].map(length => decodeOscMessage(packet.subarray(0, length)));

    expect(messages.filter(Boolean)).toEqual([]);
  });
});

it('decodes every message that it encodes', () => {
  const argument = fc.oneof(
    fc.record({ tag: fc.constant('s'), value: fc.string({ unit: 'grapheme' }) }),
    fc.record({ tag: fc.constant('i'), value: fc.integer() }),
    fc.record({ tag: fc.constant('f'), value: fc.float() }),
  );
  const property = fc.property(fc.string(), fc.array(argument), (path, args) => {
    const message = { address: `/${path}`, args };
    expect(decodeOscMessage(encodeOscMessage(message))).toEqual(message);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('does not throw on random bytes after any prefix of a valid packet', () => {
  const packets = fc.constantFrom(...EXAMPLES.map(([, , hex]) => parseHex(hex)));
  const property = fc.property(packets, fc.nat(40), fc.uint8Array(), (packet, length, suffix) => {
    const corruptPacket = Uint8Array.from([...packet.subarray(0, length), ...suffix]);
    expect(() => decodeOscMessage(corruptPacket)).not.toThrow();
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
