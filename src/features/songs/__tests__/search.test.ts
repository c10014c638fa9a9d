import { createSong } from '../../../../dev/testing/factories';
import { indexSongs } from '../search/searchIndex';
import { findSearchMatch } from '../search/searchMatch';
import { searchSongs } from '../search/searchSongs';

function indexAndSearch(songs, query) {
  indexSongs(songs);
  return searchSongs(songs, query);
}

describe('searchSongs', () => {
  it.each([
    ['without diacritics', 'Tvoja milosť', 'milost'],
    ['in another case', 'Tvoja milosť', 'MILOSŤ'],
    ['with decomposed accents', 'Tvoja milosť', 'milosť'.normalize('NFD')],
    ['in a word that a chord splits', 'Tvoja mi[G]losť', 'milost'],
    ['across a line break', 'nová je milosť,\n[D]každý deň', 'milost kazdy'],
    ['with a straight apostrophe', 'I’ll follow', "i'll follow"],
    ['in hyphenated syllables', 'A-le-[C]lu-ja', 'aleluja'],
    ['with extra spaces', 'still water', '  still\u00a0 water '],
    ['by words that are not adjacent', 'the river runs to the sea', 'sea river'],
  ])('finds lyrics %s', (_, body, query) => {
    expect(indexAndSearch([createSong({ body })], query)).toHaveLength(1);
  });

  it.each(['Cmaj7', 'Chorus', 'section', 'softly'])('does not match the markup "%s"', query => {
    const song = createSong({ body: '{section: Chorus}\n{comment: softly}\n[Cmaj7]la' });

    expect(indexAndSearch([song], query)).toEqual([]);
  });

  it('ranks title prefixes, titles, authors, then lyrics', () => {
    const expectedSongs = [
      createSong({ title: 'Light of day' }),
      createSong({ title: 'Morning light' }),
      createSong({ author: 'A. Lightfoot' }),
      createSong({ body: 'into the light' }),
    ];

    expect(indexAndSearch([...expectedSongs].reverse(), 'light')).toEqual(expectedSongs);
  });
});

describe('findSearchMatch', () => {
  it('returns the match as it is written', () => {
    const match = findSearchMatch(createSong({ title: 'Tvoja milosť, Pane' }), 'milost');

    expect(match).toEqual({
      field: 'title',
      prefix: 'Tvoja ',
      matchedText: 'milosť',
      suffix: ', Pane',
    });
  });

  it('starts a lyrics excerpt at a word boundary', () => {
    const song = createSong({ body: 'Keď ráno vstávam, [G]nová je mi[D]losť' });

    expect(findSearchMatch(song, 'milost')).toMatchObject({ prefix: '…nová je ' });
  });
});
