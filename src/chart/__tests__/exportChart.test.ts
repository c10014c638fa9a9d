import { exportChart, importChart } from '..';

const SONG = {
  title: 'Ráno',
  author: 'Ján Polák',
  key: 'Bb',
  bpm: 72,
  timeSignature: '3/4',
  notation: 'german',
  body: '{section: Sloha 1}\n[B]Ráno [F]vstávam\n\n{section: Refrén}\n{key: C}\n[C]Spievam',
};

it.each([
  ['German note names', {}],
  ['English note names', { key: 'B', notation: 'english' }],
])('exports a song with %s that imports unchanged', (_, overrides) => {
  const song = { ...SONG, ...overrides };

  expect(
    importChart(exportChart(song), { defaultNotation: 'english', language: 'en' }),
  ).toMatchObject(song);
});
