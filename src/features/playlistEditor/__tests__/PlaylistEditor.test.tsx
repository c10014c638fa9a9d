import { fireEvent, screen } from '@testing-library/react-native';

import { createPlaylist, createSong } from '../../../../dev/testing/factories';
import { openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { limits } from '../../../api';
import { createSection } from '../sectionEdits';

const songs = ['Alpha', 'Beta'].map(title => createSong({ title }));

async function renderEditor() {
  const playlist = createPlaylist(songs);
  playlist.sections.push(createSection('Closing'));
  const { http, platform } = await renderApp({ songs, playlists: [playlist] });
  await openTab('Playlists');
  await pressButton(/Sunday evening/);
  await pressButton('Edit');

  /** Returns each sent section as its name followed by its song titles. */
  async function saveSections() {
    await pressButton('Save');
    const request = http.requests.find(({ route }) => route === `PUT /playlists/${playlist.id}`);
    return request?.body.sections.map(({ name, items }) => [
      name,
      ...items.map(item => songs.find(song => song.id === item.songId).title),
    ]);
  }
  return { platform, saveSections };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Beta', 'moveUp', [['Worship', 'Beta', 'Alpha'], ['Closing']]],
  [
    'Beta',
    'moveDown',
    [
      ['Worship', 'Alpha'],
      ['Closing', 'Beta'],
    ],
  ],
])('moves %s with the screen reader action %s', async (name, actionName, expectedSections) => {
  const { saveSections } = await renderEditor();

  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(await saveSections()).toEqual(expectedSections);
});

it('adds a song a second time', async () => {
  const { saveSections } = await renderEditor();

  await pressButton('Add songs to Closing');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Alpha/ }));
  await pressButton('Add 1 song');

  expect((await saveSections())[1]).toEqual(['Closing', 'Alpha']);
});

it('names the item limit when a selection exceeds it', async () => {
  jest.replaceProperty(limits, 'playlistItemCount', 2);
  await renderEditor();

  await pressButton('Add songs to Closing');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Alpha/ }));

  expect(screen.getByText('A playlist holds at most 2 songs.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 1 song' })).toBeDisabled();
});

it('moves a section with its songs', async () => {
  const { saveSections } = await renderEditor();

  await pressButton('Section options: Worship');
  await pressButton('Move down');

  expect(await saveSections()).toEqual([['Closing'], ['Worship', 'Alpha', 'Beta']]);
});

it('renames a section', async () => {
  const { saveSections } = await renderEditor();

  await pressButton('Section options: Closing');
  await pressButton('Rename');
  fireEvent.changeText(await screen.findByLabelText('Section name'), ' Encore ');
  await pressButton('Done');

  expect((await saveSections())[1]).toEqual(['Encore']);
});

it('deletes a section with songs after a confirmation', async () => {
  const { saveSections } = await renderEditor();

  await pressButton('Section options: Worship');
  await pressButton('Delete section');
  await screen.findByText(/2 songs will be removed/);
  await pressButton('Delete');

  expect(await saveSections()).toEqual([['Closing']]);
});

it('sends nothing for an unchanged playlist', async () => {
  const { saveSections } = await renderEditor();

  expect(await saveSections()).toBeUndefined();
});

it('asks before discarding changes', async () => {
  await renderEditor();
  await pressButton('Remove Alpha');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getAllByTestId('playlistEntry')).toHaveLength(2);
});

it('keeps the changes when the disk is full', async () => {
  const { platform, saveSections } = await renderEditor();
  await pressButton('Remove Alpha');

  platform.fileSystem.setDiskFull(true);
  expect(await saveSections()).toBeUndefined();

  platform.fileSystem.setDiskFull(false);
  expect(await saveSections()).toEqual([['Worship', 'Beta'], ['Closing']]);
});
