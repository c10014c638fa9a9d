import { fireEvent, screen } from '@testing-library/react-native';

import { createBand, createFolder, createSong } from '../../../../dev/testing/factories';
import {
  flushPromises,
  OFFLINE_ROUTES,
  openTab,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

const song = createSong({ title: 'Vespers' });

async function renderFolder(folder, options = {}) {
  await renderApp({ songs: [song], folders: [folder], ...options });
  await openTab('Library');
  await pressButton(/Hymns/);
}

it('adds songs from the folder', async () => {
  await renderFolder(createFolder());

  await pressButton('Add songs');
  fireEvent.press(screen.getByRole('checkbox', { name: /Vespers/ }));
  await pressButton(/Add 1/);

  expect(screen.getByRole('button', { name: /Vespers/ })).toBeOnTheScreen();
});

it('says that the folder already holds every song of the band', async () => {
  await renderFolder(createFolder({ songIds: [song.id] }));

  await pressButton('Add songs');

  expect(screen.getByText(/already in this folder/)).toBeOnTheScreen();
});

it('offers no removal in a folder whose songs are all deleted', async () => {
  await renderFolder(createFolder({ songIds: ['deleted'] }));

  await pressButton('More');

  expect(await screen.findByText('Rename folder')).toBeOnTheScreen();
  expect(screen.queryByText('Remove songs')).toBeNull();
});

it('names the Library beside the back button of a song opened from it', async () => {
  await renderFolder(createFolder({ songIds: [song.id] }));

  await pressButton(/Vespers/);

  expect(screen.getByTestId('chart')).toBeOnTheScreen();
  expect(screen.getByText('Library')).toBeOnTheScreen();
  expect(screen.queryByText('Songs')).toBeNull();
});

it('adds a song from Song view', async () => {
  await renderApp({ songs: [song], folders: [createFolder()], role: 'member' });
  await pressButton(/Vespers/);
  await pressButton('More');
  await pressButton('Add to folder');

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Hymns' }));
  await flushPromises();

  expect(screen.getByRole('checkbox', { name: 'Hymns' })).toBeChecked();
});

it('removes two songs that are tapped in quick succession', async () => {
  const songs = [song, createSong({ title: 'Matins' })];
  await renderFolder(createFolder({ songIds: songs.map(({ id }) => id) }), { songs });
  await pressButton('More');
  await pressButton('Remove songs');

  fireEvent.press(screen.getByRole('button', { name: /Vespers/ }));
  await pressButton(/Matins/);

  expect(screen.getByText('This folder is empty')).toBeOnTheScreen();
});

it('renames a folder', async () => {
  await renderFolder(createFolder());
  await pressButton('More');
  await pressButton('Rename folder');

  fireEvent.changeText(await screen.findByLabelText('Folder name'), 'Advent');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Advent' })).toBeOnTheScreen();
});

it('deletes a folder and keeps its songs', async () => {
  await renderFolder(createFolder({ songIds: [song.id] }));
  await pressButton('More');

  await pressButton('Delete folder');
  await pressButton('Delete');

  expect(screen.getByText('Your own folders')).toBeOnTheScreen();
  await openTab('Songs');
  expect(screen.getByText('Vespers')).toBeOnTheScreen();
});

it('counts songs of other bands, but not of a band that the user has left', async () => {
  const songs = [song, createSong({ bandId: 'youth' }), createSong({ bandId: 'former' })];
  await renderApp({
    bands: [createBand(), createBand({ id: 'youth', name: 'Youth Band' })],
    songs,
    folders: [createFolder({ songIds: songs.map(({ id }) => id) })],
  });
  await pressButton(/Evening Team/);

  await openTab('Library');

  expect(screen.getByText('2 songs')).toBeOnTheScreen();
});

it('lists the stored folders without a connection', async () => {
  const { platform } = await renderApp({ folders: [createFolder()] });
  screen.unmount();
  await renderApp({ platform, routes: OFFLINE_ROUTES });

  await openTab('Library');

  expect(screen.getByText('Hymns')).toBeOnTheScreen();
});

it('does not fetch unchanged folders again', async () => {
  const folders = [createFolder()];
  const { platform } = await renderApp({ folders });
  screen.unmount();

  const { http } = await renderApp({ platform, folders });

  expect(http.countRequests('GET /sync-state')).toBeGreaterThan(0);
  expect(http.countRequests('GET /folders')).toBe(0);
});
