import { transposeBody } from '..';

const C_TO_D = { sourceKey: 'C', targetKey: 'D', notation: 'english' } as const;

describe.each([
  [
    'moves root and bass and keeps the suffix',
    { 'C/E': 'D/F#', 'Fmaj7#4': 'Gmaj7#4', 'G4-3': 'A4-3', 'Dm7(b5)': 'Em7(b5)', C2: 'D2' },
  ],
  [
    'reads a slash before a number as a suffix',
    { 'C6/9': 'D6/9', 'Dm7/4': 'Em7/4', 'Ami7/5-': 'Bmi7/5-', 'C7/b9': 'D7/b9' },
  ],
  [
    'keeps the spelling of the quality',
    { Dmi7: 'Emi7', Fma7: 'Gma7', Amadd9: 'Bmadd9', EMi: 'F#Mi', 'F^7add2': 'G^7add2' },
  ],
  ['reads a lower-case root as minor', { d: 'Em', fis7: 'G#m7', dmi: 'Emi' }],
  ['reads a lower-case bass as a bass', { 'D/fis': 'E/G#', '/g': '/A' }],
  [
    'reads German names',
    { Fism: 'G#m', 'D/Fis': 'E/G#', Es: 'F', Des: 'D#', Esus2: 'F#sus2', Assus4: 'A#sus4' },
  ],
  ['reads rare and Unicode accidentals', { Cb: 'C#', 'E#m': 'Gm', 'F♯': 'G#', 'E♭': 'F' }],
  [
    'moves every chord of a bracket',
    {
      '(F)': '(G)',
      'F(Dm)': 'G(Em)',
      'C / E': 'D / F#',
      'F G, C': 'G A, D',
      '| C /// | G |': '| D /// | A |',
      'Dm*': 'Em*',
      'C-G': 'D-A',
      "A'": "B'",
      'G...': 'A...',
    },
  ],
  ['moves a chord beside a word', { 'E riff': 'F# riff', 'G(2x)': 'A(2x)' }],
  ['keeps an altered suffix apart from the root', { Ebb9: 'F(b9)' }],
])('transposeBody from C to D %s', (_rule, examples) => {
  it.each(Object.entries(examples))('%s becomes %s', (input, expected) => {
    expect(transposeBody(`[${input}]`, C_TO_D)).toBe(`[${expected}]`);
  });
});

describe('transposeBody', () => {
  it.each([
    'N.C.',
    '2x',
    'Haleluja!',
    'Bass',
    'Coda',
    'end',
    'D.C.',
    'a tempo',
    'A cappella',
    'A-men',
    'Go',
    "C'mon",
    'basa a bicie',
  ])('keeps the word %s', word => {
    expect(transposeBody(`[${word}]`, C_TO_D)).toBe(`[${word}]`);
  });

  it.each(['[C la', 'C] la', '[: A ja :]', '[C\n]', '{comment: [C] softly}'])(
    'keeps the text %j',
    text => {
      expect(transposeBody(text, C_TO_D)).toBe(text);
    },
  );

  it('moves a chord between repeat marks', () => {
    expect(transposeBody('[: [C]la :]', C_TO_D)).toBe('[: [D]la :]');
  });

  it.each([
    ['english', '[C#][C][C#]'],
    ['german', '[C#][C][C]'],
  ] as const)('reads only a plain B by the %s notation', (notation, expected) => {
    expect(transposeBody('[H][Bb][B]', { ...C_TO_D, notation })).toBe(expected);
  });

  it('writes chords and key changes in the notation of the song', () => {
    const options = { sourceKey: 'C', targetKey: 'F', notation: 'german' } as const;

    expect(transposeBody('[F][F#]\n{key: F}', options)).toBe('[B][H]\n{key: B}');
  });

  it.each([
    ['G', 'C', 'F', 'A#'],
    ['G', 'F', 'C', 'Bb'],
    ['G', 'Gb', 'D', 'Db'],
    ['Am', 'Dm', 'F', 'Bb'],
    ['Am', 'Gm', 'F', 'Eb'],
    ['Am', 'Cm', 'F', 'Ab'],
    ['Am', 'Fm', 'F', 'Db'],
    ['Am', 'Bm', 'E', 'F#'],
  ])('from %s to %s spells %s as %s', (sourceKey, targetKey, chord, expected) => {
    const body = transposeBody(`[${chord}]`, { sourceKey, targetKey, notation: 'english' });

    expect(body).toBe(`[${expected}]`);
  });

  it('spells by the new key after a key change', () => {
    expect(transposeBody('[E]\n{key: Eb}\n[Ab]', C_TO_D)).toBe('[F#]\n{key: F}\n[Bb]');
  });

  it.each(['C', 'Am'])('leaves a body in C unchanged for targetKey=%s', targetKey => {
    expect(transposeBody('[Bb][fis]', { ...C_TO_D, targetKey })).toBe('[Bb][fis]');
  });
});
