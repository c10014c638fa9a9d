import { getDisplayLines, getLabels } from './displayHelpers';

describe('chords', () => {
  it("keeps the author's accidentals in the written key", () => {
    expect(getLabels('[Bb][A#][Cb][F♯7♭9]', {})).toBe('Bb A# Cb F#7b9');
  });

  it("uses the reader's note names in the written key", () => {
    expect(getLabels('[Bm][Bb][G/B]', { notation: 'german' })).toBe('Hm B G/H');
  });

  it.each([
    ['byKey', 'A#'],
    ['sharps', 'A#'],
    ['flats', 'Bb'],
  ] as const)('spells by the setting %s', (spelling, expected) => {
    expect(getLabels('[F]', { displayKey: 'C', spelling })).toBe(expected);
  });

  it('spells capo shapes in the key of the shapes', () => {
    expect(getLabels('[G][G/B]', { displayKey: 'Eb', capo: 1 })).toBe('D D/F#');
  });

  it('marks a word that is not a chord', () => {
    const label = [
      { type: 'chord', text: 'E ' },
      { type: 'word', text: 'riff' },
    ];

    expect(getDisplayLines('[E riff]', {})).toMatchObject([{ segments: [{ label }] }]);
  });
});

describe('numbers', () => {
  it.each([
    ['G', '[G][D][Em][G/B][D7][F][Ami7]', '1 5 6m 1/3 5^7 b7 2m^7'],
    ['Am', '[Am][C][F][G][E]', '1m b3 b6 b7 5'],
    ['C', '[Cmaj7][Cma7][CM7][Cmin][D7/F#]', '1^maj7 1^ma7 1^M7 1m 2^7/#4'],
  ])('counts from the tonic of %s', (writtenKey, body, expected) => {
    expect(getLabels(body, { writtenKey, mode: 'numbers' })).toBe(expected);
  });

  it('ignores the capo', () => {
    expect(getLabels('[G][D]', { mode: 'numbers', capo: 3 })).toBe('1 5');
  });
});

describe('a key change', () => {
  const body = '[B]\n{key: A}\n[D]';

  it('shows its sounding key', () => {
    expect(getDisplayLines(body, { displayKey: 'Ab', capo: 1 })[1]).toMatchObject({ key: 'Bb' });
  });

  it('sets the spelling from its line on', () => {
    expect(getLabels(body, { displayKey: 'F#' })).toBe('A# Db');
  });

  it('sets the numbers from its line on', () => {
    expect(getLabels(body, { mode: 'numbers' })).toBe('3 4');
  });
});

it('drops labels and chord-only lines in lyrics mode', () => {
  expect(getDisplayLines('| [G] | [D] | 2x\nmi[G]losť [D] tvoja', { mode: 'lyrics' })).toEqual([
    { type: 'lyrics', lineIndex: 1, segments: [{ label: [], text: 'milosť tvoja' }] },
  ]);
});
