import { createSong } from '../../../../dev/testing/factories';
import { createSongSorter } from '../songSorter';

const createSongs = titles => titles.map(title => createSong({ title }));
const getTitles = songs => songs.map(song => song.title);

it.each([
  ['sk', ['Cesta', 'Čas', 'Hora', 'Chvála']],
  ['en', ['Čas', 'Cesta', 'Chvála', 'Hora']],
])('follows the %s alphabet', (language, expectedTitles) => {
  const songs = createSongs(['Chvála', 'Hora', 'Čas', 'Cesta']);

  expect(getTitles(createSongSorter(language)(songs))).toEqual(expectedTitles);
});

it('orders a long list of numbered titles by value', () => {
  const songs = createSongs(Array.from({ length: 150 }, (_, index) => `Psalm ${index + 1}`));

  expect(createSongSorter('en')([...songs].reverse())).toEqual(songs);
});

it('moves a renamed song', () => {
  const sortSongs = createSongSorter('en');
  const [firstSong, ...otherSongs] = sortSongs(createSongs(['A', 'B', 'D']));

  const songs = sortSongs([{ ...firstSong, title: 'C' }, ...otherSongs]);

  expect(getTitles(songs)).toEqual(['B', 'C', 'D']);
});
