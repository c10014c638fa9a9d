import fc from 'fast-check';

import {
  getChords,
  getKeyPitch,
  getLyricLines,
  MAJOR_KEYS,
  MINOR_KEYS,
  transposeBody,
  type Notation,
} from '..';
import type { TransposeOptions } from '../transpose';
import { getLabels } from './displayHelpers';

const SEED = 5;
const KEY_PAIRS = [MAJOR_KEYS, MINOR_KEYS].flatMap(keys =>
  keys.flatMap(sourceKey => keys.map(targetKey => ({ sourceKey, targetKey }))),
);

const note = fc.constantFrom(...'C C# Db D Es Eb E E# F Fis Gb G G# Ab A A# Bb B H Cb'.split(' '));
const suffix = fc.constantFrom('', ...'m mi7 7 maj7 sus4 add9 dim 6/9 m7(b5) 4-3 +'.split(' '));
const lyric = fc.constantFrom('', ' ', 'A ja ', 'milosť', 'Am I\n', '[: Ďakujem :]');
const chartBody = fc
  .array(fc.tuple(note, suffix, fc.option(note, { freq: 2 }), lyric), { minLength: 4 })
  .map(segments =>
    segments
      .map(([root, quality, bass, text]) => `[${root}${quality}${bass ? `/${bass}` : ''}]${text}`)
      .join(''),
  );

function assertForAllKeys(
  notation: Notation,
  check: (body: string, options: TransposeOptions) => void,
) {
  const property = fc.property(chartBody, body => {
    KEY_PAIRS.forEach(keys => check(body, { ...keys, notation }));
  });
  fc.assert(property, { seed: SEED, numRuns: 5 });
}

describe.each(['english', 'german'] as const)('between all keys in %s notation', notation => {
  const getPitches = (body: string) =>
    getChords(body, notation).flatMap(({ root, bass }) =>
      bass ? [root.pitch, bass.pitch] : [root.pitch],
    );
  const getSuffixes = (body: string) =>
    getChords(body, notation).map(chord => chord.minorSuffix + chord.extension);

  it('every pitch moves by the distance between the keys', () => {
    assertForAllKeys(notation, (body, options) => {
      const shift = 12 + getKeyPitch(options.targetKey) - getKeyPitch(options.sourceKey);

      expect(getPitches(transposeBody(body, options))).toEqual(
        getPitches(body).map(pitch => (pitch + shift) % 12),
      );
    });
  });

  it('pitches survive a round trip', () => {
    assertForAllKeys(notation, (body, options) => {
      const inverse = { sourceKey: options.targetKey, targetKey: options.sourceKey, notation };

      expect(getPitches(transposeBody(transposeBody(body, options), inverse))).toEqual(
        getPitches(body),
      );
    });
  });

  it('lyrics never change', () => {
    assertForAllKeys(notation, (body, options) => {
      expect(getLyricLines(transposeBody(body, options))).toEqual(getLyricLines(body));
    });
  });

  it('suffixes never change', () => {
    assertForAllKeys(notation, (body, options) => {
      expect(getSuffixes(transposeBody(body, options))).toEqual(getSuffixes(body));
    });
  });
});

it('numbers are equal in every key, across a key change', () => {
  assertForAllKeys('english', (verse, options) => {
    const body = `${verse}\n{key: E}\n${verse}`;
    const expected = getLabels(body, { writtenKey: options.sourceKey, mode: 'numbers' });

    expect(
      getLabels(transposeBody(body, options), { writtenKey: options.targetKey, mode: 'numbers' }),
    ).toBe(expected);
  });
});

it('no text throws', () => {
  const syntax = fc.constantFrom(...'[]{}:/()#\n CHbm7', '{key: ', '{section: ');
  const text = fc.string({
    unit: fc.oneof(syntax, syntax, fc.string({ unit: 'binary', maxLength: 2 })),
    size: 'medium',
  });
  const mode = fc.constantFrom('chords', 'numbers', 'lyrics');

  const property = fc.property(text, fc.string(), mode, (body, key, displayMode) => {
    expect(() =>
      transposeBody(body, { sourceKey: key, targetKey: 'Eb', notation: 'german' }),
    ).not.toThrow();
    expect(() => getLabels(body, { displayKey: key, mode: displayMode })).not.toThrow();
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});
