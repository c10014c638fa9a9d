import fc from 'fast-check';

import { exportChart, importChart } from '..';

const OPTIONS = { defaultNotation: 'english', language: 'en' };
const SONG = {
  title: 'Ráno',
  author: 'Ján Polák',
  key: 'Bb',
  bpm: 72,
  timeSignature: '3/4',
  notation: 'german',
  body: '{section: Sloha 1}\n[B]Ráno [F]vstávam\n\n{section: Refrén}\n{key: C}\n[C]Spievam',
};
const VERBATIM_SONG = { ...SONG, title: 'Ráno {live}' };
const FRAGMENTS = [...'{}[]:\\ \t\r\n\u00a0\u0301\u200b\u2028\ufeffaž🎸', '\\u007b', 'u0041'];
const BODY_LINES = [
  ...[
    '',
    '{section: Verse}',
    '{section: Refrén}',
    '[G]blue [B]door',
    '[Hmi]žltá ruža',
    'A ja viem',
  ],
  ...['{key: B}', '{key: F#m}', '{comment: softly}', '{title: Other}', '{artist: Other}', 'C   G'],
  ...['{tempo: 99}', '{x_notation: german}', '{x_verbatim}', '{chorus}', 'R:', '  1. [%]la  '],
];

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }).filter(text => !text.includes('\0')),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS) }),
);
const anyName = fc.oneof(fc.constant('Ráno'), anyText);
const anyLine = fc.oneof({ arbitrary: fc.constantFrom(...BODY_LINES), weight: 5 }, anyText);
const anySong = fc.record({
  title: anyName.filter(title => title !== ''),
  author: anyName,
  key: fc.stringMatching(/^[A-G][#b]?m?$/),
  bpm: fc.option(fc.integer({ min: 30, max: 300 })),
  timeSignature: fc.stringMatching(/^[1-9]\d?\/[1-9]\d?$/),
  notation: fc.constantFrom('english', 'german'),
  body: fc.array(anyLine).map(lines => lines.join('\n')),
});
const anyOptions = fc.record({
  defaultNotation: fc.constantFrom('english', 'german'),
  language: fc.constantFrom('sk', 'cs', 'en'),
});

it('exports any song so that it imports unchanged', () => {
  const property = fc.property(anySong, anyOptions, (song, options) => {
    const { author = '', bpm = null, ...fields } = importChart(exportChart(song), options);

    expect({ ...fields, author, bpm }).toEqual(song);
  });

  fc.assert(property, { seed: 6, numRuns: 1000 });
});

it('exports an ordinary song as directives above its body', () => {
  const expectedHeader =
    '{title: Ráno}\n{artist: Ján Polák}\n{key: B}\n{tempo: 72}\n{time: 3/4}\n{x_notation: german}';

  expect(exportChart(SONG)).toBe(`${expectedHeader}\n\n${SONG.body}`);
});

it('escapes the braces of a title', () => {
  expect(exportChart(VERBATIM_SONG)).toContain('{title: Ráno \\u007blive\\u007d}');
});

it.each([SONG, VERBATIM_SONG])('restores "$title" from a file with a BOM and CRLF', song => {
  const text = `\ufeff${exportChart(song).replaceAll('\n', '\r\n')}`;

  expect(importChart(text, OPTIONS)).toEqual(song);
});

it('keeps the key of a verbatim chart that is pasted inside a section', () => {
  const { body } = importChart(exportChart(VERBATIM_SONG), { ...OPTIONS, isInsideSection: true });

  expect(body).toBe(`{key: B}\n${SONG.body}`);
});
