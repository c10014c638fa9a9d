import { hasPlainB } from '..';
import { importSong } from './importBody';

describe('notation', () => {
  it.each([
    ['G H7 B', 'german'],
    ['G/H Bb', 'german'],
    ['E Bb B', 'english'],
    ['F B C', 'german'],
    ['Dmi B A7', 'german'],
    ['E A B', 'english'],
    ['F# B C# D#m', 'english'],
    ['D G A B Em', 'english'],
    ['F# B D#m/A# C# G#m A#m', 'english'],
    ['C G/B Am A2 G F /B', 'english'],
    ['C G/B Am', 'english'],
    ['C C/B Am F G', 'english'],
  ] as const)('reads %s as %s against the default', (chords, expectedNotation) => {
    const defaultNotation = expectedNotation === 'german' ? 'english' : 'german';

    expect(importSong(chords, { defaultNotation }).notation).toBe(expectedNotation);
  });

  it.each(['G C D', 'B', '[Haleluja!]Hear'])('uses the default for %s', text => {
    expect(importSong(text, { defaultNotation: 'german' }).notation).toBe('german');
    expect(importSong(text, { defaultNotation: 'english' }).notation).toBe('english');
  });

  it('obeys x_notation', () => {
    expect(importSong('{x_notation: english}\nF B C').notation).toBe('english');
  });
});

describe('key', () => {
  it.each([
    ['G D', 'G'],
    ['Ami C G E7', 'Am'],
    ['C D G Em Bm D G', 'G'],
    ['Hmi G A Hmi', 'Bm'],
    ['B Es F B', 'Bb'],
    ['Gb Cb Db', 'Gb'],
    ['no chords here', 'C'],
  ])('suggests a key for %s', (text, expectedKey) => {
    expect(importSong(text).key).toBe(expectedKey);
  });

  it.each([
    ['řeka', 'Am'],
    ['river', 'C'],
  ])('weighs a minor first chord by the language of %s', (word, expectedKey) => {
    expect(importSong(`[Am]${word} [F] [C] [G]`).key).toBe(expectedKey);
  });

  it('converts a stated key to its English name', () => {
    expect(importSong('{key: Hmi}\n[D]one').key).toBe('Bm');
  });
});

it.each([
  ['[B]one', true],
  ['[G/B]one', true],
  ['[Bmi7]one', true],
  ['[Bb]one [H]two', false],
  ['[Bass]B one', false],
])('hasPlainB(%j) is %s', (body, expected) => {
  expect(hasPlainB(body)).toBe(expected);
});
