import { formatLevel } from '../labels';

it.each([
  [1, '+10,0 dB'],
  [0.75, '0,0 dB'],
  [0.5, '−10,0 dB'],
  [0.25, '−30,0 dB'],
  [0.0625, '−60,0 dB'],
  [0.025, '−78,0 dB'],
  [0, '−∞ dB'],
])('formats the level %d with a decimal comma as %s', (level, expectedText) => {
  expect(formatLevel(() => ',', level)).toBe(expectedText);
});
