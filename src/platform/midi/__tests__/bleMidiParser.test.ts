import fc from 'fast-check';

import { parseBleMidiPacket } from '../bleMidiParser';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 2000 };

function parseHex(hex: string) {
  const packet = hex.split(' ').map(byte => Number.parseInt(byte, 16));
  return parseBleMidiPacket(packet).map(({ type, number, value }) => `${type} ${number}=${value}`);
}

it.each([
  ['a control change', '80 80 B0 40 7F', ['cc 64=127']],
  ['a program change', 'A7 88 C0 05', ['program 5=0']],
  ['a note-off whose header, timestamp and status are equal', '80 80 80 3C 40', ['note 60=0']],
  ['running status with a timestamp', '80 81 90 3C 64 82 3C 00', ['note 60=100', 'note 60=0']],
  ['running status without a timestamp', '80 80 B0 50 7F 51 7F', ['cc 80=127', 'cc 81=127']],
  ['running status after a clock', '80 80 B0 40 7F 81 F8 82 40 00', ['cc 64=127', 'cc 64=0']],
  [
    'running status after a song position',
    '80 80 B0 40 7F 81 F2 01 02 82 40 00',
    ['cc 64=127', 'cc 64=0'],
  ],
  ['timestamps that look like statuses', '80 F7 B0 40 7F F8 C0 02', ['cc 64=127', 'program 2=0']],
  ['the start of a SysEx', '80 80 F0 7D 01 02', []],
  ['the end of a SysEx', '80 03 04 81 F7 82 B0 40 7F', ['cc 64=127']],
  ['a SysEx that a clock interrupts', '80 80 B0 40 7F 81 F0 01 82 F8 02 03 83 F7', ['cc 64=127']],
  ['a truncated message', '80 80 B0 40', []],
  ['channel 16', '80 80 BF 40 7F', ['cc 64=127']],
  ['a message after pitch bend and pressure', '80 80 E0 00 40 80 D0 10 80 C0 01', ['program 1=0']],
])('parses %s', (_description, hex, expectedMessages) => {
  expect(parseHex(hex)).toEqual(expectedMessages);
});

it('returns only 7-bit values for any packet, and never throws', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 64, size: 'max' }), packet =>
    parseBleMidiPacket([...packet]).every(({ number, value }) => number < 128 && value < 128),
  );

  expect(fc.check(property, PROPERTY_OPTIONS).counterexample).toBeNull();
});

it('decodes control changes with any timestamps', () => {
  const events = fc.array(fc.tuple(fc.integer({ min: 128, max: 255 }), fc.nat(127), fc.nat(127)));

  fc.assert(
    fc.property(events, tuples => {
      const bytes = tuples.flatMap(([timestamp, ...data]) => [timestamp, 0xb0, ...data]);

      expect(parseBleMidiPacket([0x80, ...bytes])).toEqual(
        tuples.map(([, number, value]) => ({ type: 'cc', number, value })),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
