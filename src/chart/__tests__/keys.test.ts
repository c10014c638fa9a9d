import {
  formatKey,
  getDiatonicChords,
  getPickerKeys,
  getRelativeKey,
  parseKey,
  suggestCapo,
  transposeKey,
} from '..';

it.each([
  ['G', 'C Db D Eb E F F# G Ab A Bb B'],
  ['Em', 'Cm C#m Dm Ebm Em Fm F#m Gm G#m Am Bbm Bm'],
  ['Gb', 'C Db D Eb E F Gb G Ab A Bb B'],
])('offers twelve keys for a song in %s', (writtenKey, expected) => {
  expect(getPickerKeys(writtenKey).join(' ')).toBe(expected);
});

it.each([
  ['Hmi', 'Bm'],
  ['B', 'Bb'],
  ['Es', 'Eb'],
  ['fis', 'F#m'],
])('parses the German key %s as %s', (text, expected) => {
  expect(parseKey(text, 'german')?.name).toBe(expected);
});

it.each(['', 'H', 'G7', 'C/E', 'Ami', 'major'])('rejects %j as a stored key', text => {
  expect(parseKey(text)?.name).not.toBe(text);
});

it.each([
  ['B', 1, 'C'],
  ['C', -1, 'B'],
  ['Am', 1, 'Bbm'],
])('steps from %s by %d to %s', (key, semitones, expected) => {
  expect(transposeKey(key, semitones)).toBe(expected);
});

it('steps onto the written spelling of a key', () => {
  expect(transposeKey('G', -1, 'Gb')).toBe('Gb');
});

it.each([
  ['G', 'Em'],
  ['Cm', 'Eb'],
])('relates %s to %s', (key, expected) => {
  expect(getRelativeKey(key)).toBe(expected);
});

it.each([
  ['B', 'H'],
  ['Bbm', 'Bm'],
  ['Eb', 'Eb'],
])('formats %s as %s in German notation', (key, expected) => {
  expect(formatKey(key, 'german')).toBe(expected);
});

it.each([
  ['G', 'english', 'G Am Bm C D Em'],
  ['F', 'german', 'F Gm Am B C Dm'],
  ['Em', 'german', 'Em G Am Hm C D'],
] as const)('lists the chords of %s in %s notation', (key, notation, expected) => {
  expect(getDiatonicChords(key, notation).join(' ')).toBe(expected);
});

it.each([
  ['A', { fret: 2, shapeKey: 'G' }],
  ['Eb', { fret: 1, shapeKey: 'D' }],
  ['F#m', { fret: 2, shapeKey: 'Em' }],
  ['G', null],
])('suggests a capo for %s', (key, expected) => {
  expect(suggestCapo(key)).toEqual(expected);
});
