import { importBody, importSong } from './importBody';

const EXPECTED_BODY = '{section: Verse 1}\n[C]blue door';

it.each([
  'Blue Door\nEva Lind\n\nC\nblue door',
  'Blue Door\n\n(Eva Lind)\n\n[C]blue door',
  'Blue Door - Eva Lind\n[Verse 1]\n[C]blue door',
  'Blue Door Chords by Eva Lind\n\n1. [C]blue door',
  '12. Blue Door\nText a hudba: Eva Lind\n1. [C]blue door',
])('reads the title and the author of %j', text => {
  expect(importSong(text)).toMatchObject({
    title: 'Blue Door',
    author: 'Eva Lind',
    body: EXPECTED_BODY,
  });
});

it('reads a capo line below the title', () => {
  expect(importBody('Blue Door\n\nCapo 2\n\n[C]blue door')).toBe(
    `{comment: Original: capo 2}\n\n${EXPECTED_BODY}`,
  );
});

it.each([
  'Open wide\nThe evening comes\n\n[C]blue door',
  'Open wide,\n\n[C]blue door',
  'Open wide\n[C]blue door',
  'Open wide\nMusic by the river',
  'Open wide\n\nR: [C]blue door',
  'Open wide\n\nblue door',
])('keeps the opening lyric of %j', text => {
  expect(importBody(text)).toContain('{section: Verse 1}\nOpen wide');
});

it('takes no title from text pasted inside a section', () => {
  expect(importBody('Open wide\nKey: A\n[A]door', { isInsideSection: true })).toBe(
    'Open wide\n{key: A}\n[A]door',
  );
});
