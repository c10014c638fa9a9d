import { importBody, importSong } from './importBody';

const EXPECTED_BODY = '{section: Verse 1}\n[C]blue door';

it.each([
  '{title: Blue Door}\n{artist: Eva Lind}\n{key: G}\n{tempo: 72}\n{time: 3/4}',
  '{t:Blue Door}\n\n{artist:Eva Lind}\n{key:G}\n{tempo:72}\n{time:3/4}\n{capo: 0}\n',
  'Title: Blue Door\nArtist: Eva Lind\nKey: [G]\nTempo: 72 BPM\nTime: 3/4\n',
  'Názov: Blue Door\nAutor: Eva Lind\nTónina: G dur\nBPM: 72\nTakt: 3/4',
  'Blue Door\nEva Lind\nKey: G\nTempo: 72\nTime: 3/4\n',
  'Blue Door\nWords and Music by Eva Lind\nKey - G | Tempo - 72 | Time - 3/4\n',
])('reads the fields of %j', header => {
  expect(importSong(`${header}\n[C]blue door`)).toEqual({
    title: 'Blue Door',
    author: 'Eva Lind',
    key: 'G',
    bpm: 72,
    timeSignature: '3/4',
    notation: 'english',
    body: EXPECTED_BODY,
  });
});

it('reads the fields above a body in the stored format', () => {
  const song = importSong(`{title: Blue Door}\n{key: B}\n{x_notation: german}\n\n${EXPECTED_BODY}`);

  expect(song).toEqual({ title: 'Blue Door', key: 'Bb', notation: 'german', body: EXPECTED_BODY });
});

it('keeps a key directive after the first chord as a key change', () => {
  expect(importSong('[G]one\n{key: A}\n[A]two [E]three [A]four')).toMatchObject({
    key: 'G',
    body: '{section: Verse 1}\n[G]one\n{key: A}\n[A]two [E]three [A]four',
  });
});

it('keeps a leading key directive when pasted inside a section', () => {
  expect(importBody('{key: A}\n[A]two', { isInsideSection: true })).toBe('{key: A}\n[A]two');
});

it.each(['{capo: 3}', 'Capo 3', 'Capo: 3rd fret'])('converts %s to a comment', line => {
  expect(importBody(`${line}\n[C]blue door`)).toBe(
    `{comment: Original: capo 3}\n\n${EXPECTED_BODY}`,
  );
});

it.each(['{c: softly}', '{ci:softly}', '# softly'])('converts the comment %s', line => {
  expect(importBody(`[C]blue door\n${line}`)).toBe(`${EXPECTED_BODY}\n{comment: softly}`);
});

it('keeps an unknown header field as a comment', () => {
  expect(importBody('Key: C\nBook: Camp\n\n[C]blue door')).toBe(
    `{comment: Book: Camp}\n\n${EXPECTED_BODY}`,
  );
});

it('keeps an unknown directive', () => {
  expect(importBody('{ccli: 1}\n[C]blue door')).toBe(`{ccli: 1}\n\n${EXPECTED_BODY}`);
});

it('keeps a lyric that starts like a field', () => {
  expect(importBody('Time: it passes')).toBe('{section: Verse 1}\nTime: it passes');
});
