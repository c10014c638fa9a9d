import { getSectionLyrics, setSectionLyrics } from '..';

const TAG = '{section: Verse}\n';

it.each([
  ['an inserted word', '[G]blue [D]door', 'my blue old door', 'my [G]blue old [D]door'],
  ['a corrected word', 'A[G]mazng [C]grase', 'Amazing grace', 'A[G]mazing [C]grace'],
  ['a deleted word', '[G]my [C]blue door', 'my door', '[G]my [C]door'],
  ['a split line', '[G]blue [D]door[C]', 'blue\ndoor', '[G]blue\n[D]door[C]'],
  ['joined lines', '[G]blue\n[D]door', 'blue door', '[G]blue [D]door'],
  ['a split word', '[G]to[D]day', 'to day', '[G]to [D]day'],
  ['swapped lines', '[G]blue\n[D]door', 'door\nblue', '[D]door\n[G]blue'],
  ['a deleted line', '[G]red sky\n[D]blue door', 'blue doors', '[D]blue doors'],
  ['a rewritten line', '[G]red sky [D]high', 'one more night', '[G]one more [D]night'],
  ['a typed bracket', '[G]blue door', 'blue [D]door', '[G]blue [D]door'],
  ['a first lyric', '[G] [D]', 'la', '[G] [D]\nla'],
  [
    'lines around directives',
    '{x_a: [b]}\n[F G]red\n{key: A}\n[A] [E]\n[A]sky\n{comment: end}',
    'new\nred\nsky high',
    '{x_a: [b]}\nnew\n[F G]red\n{key: A}\n[A] [E]\n[A]sky high\n{comment: end}',
  ],
])('keeps the chords on their syllables after %s', (_name, lines, lyrics, expectedLines) => {
  expect(setSectionLyrics(TAG + lines, 0, lyrics, 'en')).toBe(TAG + expectedLines);
});

it('omits chords, chord-only lines and directives from the lyrics', () => {
  expect(getSectionLyrics(`${TAG}[G] [D]\n[G]red\n{key: A}\n\nsky\n`, 0)).toBe('red\n\nsky');
});
