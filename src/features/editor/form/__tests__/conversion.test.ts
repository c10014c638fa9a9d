import { createSong } from '../../../../../dev/testing/factories';
import { convertForSave, convertPaste } from '../conversion';
import { createFormValues, type SongFormValues } from '../songForm';

const OPTIONS = { defaultNotation: 'english', language: 'en' } as const;
const NEW_SONG = createFormValues(null, 'english');

function pasteAtEnd(values: SongFormValues, text: string) {
  const { length } = values.body;
  return convertPaste(values, { start: length, end: length, text }, OPTIONS).values;
}

describe('convertPaste', () => {
  it('suggests the key and the notation of a new song', () => {
    expect(pasteAtEnd(NEW_SONG, 'F    B C\nblue door')).toMatchObject({
      key: 'F',
      notation: 'german',
    });
  });

  it('keeps the key and the notation of a saved song', () => {
    const values = createFormValues(createSong({ key: 'G', body: '' }), 'english');

    expect(pasteAtEnd(values, 'F    B C\nblue door')).toMatchObject({
      key: 'G',
      notation: 'english',
    });
  });

  it('fills only the empty fields', () => {
    const values = pasteAtEnd(
      { ...NEW_SONG, title: 'Mine' },
      '{t: Door}\n{artist: Eva}\nblue door',
    );

    expect(values).toMatchObject({ title: 'Mine', author: 'Eva' });
  });

  it('keeps a first line that the filled title field cannot take', () => {
    const values = pasteAtEnd({ ...NEW_SONG, title: 'Mine' }, 'Blue Door\n\n[C]one');

    expect(values.body).toBe('{comment: Blue Door}\n\n{section: Verse 1}\n[C]one');
  });

  it('adds no section inside a section', () => {
    const values = pasteAtEnd({ ...NEW_SONG, body: '{section: A}\none' }, '\nC\ntwo\n\nthree\n');

    expect(values.body).toBe('{section: A}\none\n[C]two\n\nthree\n');
  });

  it('leaves words pasted inside a line as they are', () => {
    expect(pasteAtEnd({ ...NEW_SONG, body: 'easy as' }, ' A B C').body).toBe('easy as A B C');
  });
});

describe('convertForSave', () => {
  it('imports a body without a section tag', () => {
    expect(convertForSave({ ...NEW_SONG, body: '[G]Hello [D]world' }, OPTIONS)).toMatchObject({
      key: 'G',
      body: '{section: Verse 1}\n[G]Hello [D]world',
    });
  });

  it('converts chord lines typed below a section tag', () => {
    const values = convertForSave(
      { ...NEW_SONG, body: '{section: A}\nG    D\nblue door' },
      OPTIONS,
    );

    expect(values).toMatchObject({ key: 'G', body: '{section: A}\n[G]blue [D]door' });
  });

  it("suggests the key in the user's reading of B", () => {
    const values = {
      ...NEW_SONG,
      body: '[B]Hello',
      notation: 'german',
      notationSource: 'user',
    } as const;

    expect(convertForSave(values, OPTIONS).key).toBe('Bb');
  });

  it('keeps a key that the pasted chart stated', () => {
    const values = pasteAtEnd(NEW_SONG, 'Key: D\n[G]Hello [C]world');

    expect(convertForSave(values, OPTIONS).key).toBe('D');
  });
});
