import fc from 'fast-check';

import { getLyricLines, parseKey } from '../..';
import { importBody, importSong } from './importBody';

const PARAMETERS = { seed: 5, numRuns: 400 };
const LYRIC_LINES = ['žltá ruža', 'A ja viem', 'Am I yours', 'blue door', '/: over the hill :/'];
const STRUCTURE_LINES = [
  ...['', '', 'C    G', '  Ami  H7', 'Intro: G D', '| C | G |', 'R:', '(R:)', '[Chorus]', '3.=1.'],
  ...['{soc}', '{eoc}', '{sov}', '{chorus}', '{key: A}', '{c: softly}', '{capo: 2}', '{t: Door}'],
];
const FRAGMENTS = [
  ...LYRIC_LINES,
  ...STRUCTURE_LINES,
  ...'[]{}:%#\n\n\n\r\t\u0301 a',
  '[%]',
  '[G]',
  'Key: ',
  '{section: A}',
];

const malformedText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS.filter(Boolean)), maxLength: 40, size: 'max' }),
);
const lyricLine = fc.record({
  prefix: fc.constantFrom('', '  ', '1. ', 'R: ', '[G]', '2. [%]'),
  lyrics: fc.constantFrom(...LYRIC_LINES),
});
const structureLine = fc.record({
  prefix: fc.constantFrom(...STRUCTURE_LINES),
  lyrics: fc.constant(''),
});
const chartLines = fc.array(fc.oneof(lyricLine, structureLine), { maxLength: 30, size: 'max' });
const chartText = chartLines.map(lines => lines.map(line => line.prefix + line.lyrics).join('\n'));

it('returns a valid key for any text', () => {
  const property = fc.property(malformedText, text => {
    const { key } = importSong(text);
    return parseKey(key)?.name === key;
  });

  fc.assert(property, PARAMETERS);
});

it('is idempotent', () => {
  const property = fc.property(fc.oneof(chartText, malformedText), text => {
    const body = importBody(text);

    expect(importBody(body)).toBe(body);
  });

  fc.assert(property, PARAMETERS);
});

it('keeps every lyric line in the body or the title', () => {
  const property = fc.property(chartLines, lines => {
    const uniqueLyrics = lines.map(({ lyrics }, index) => lyrics && `${lyrics} ${index}`);
    const text = lines.map(({ prefix }, index) => prefix + uniqueLyrics[index]).join('\n');

    const { title, body } = importSong(text);
    const inferredTitle = title === 'Door' ? undefined : title;
    const importedLyrics = Array.from(new Set([inferredTitle, ...getLyricLines(body)])).filter(
      Boolean,
    );

    expect(importedLyrics).toEqual(uniqueLyrics.filter(Boolean));
  });

  fc.assert(property, PARAMETERS);
});
