import { createHostSchema } from '../hostSchema';

const schema = createHostSchema('Invalid');

it.each([' 192.168.0.20 ', '192,168,0,20', '192.168.000.020'])('accepts "%s"', text => {
  expect(schema.parse(text)).toBe('192.168.0.20');
});

it.each(['', '192.168.1', '192.168.1.256', 'mixer.local'])('rejects "%s"', text => {
  expect(schema.safeParse(text).error.issues[0].message).toBe('Invalid');
});
