import { fireEvent, screen } from '@testing-library/react-native';

import { createSong } from '../../../../dev/testing/factories';
import { OFFLINE_ROUTES, renderApp } from '../../../../dev/testing/renderApp';

it('shows the key in the note names of the user', async () => {
  await renderApp({ songs: [createSong({ key: 'Bm' })], user: { notation: 'german' } });

  expect(screen.getByText('Hm')).toBeOnTheScreen();
});

it('hides the new song button from a member', async () => {
  await renderApp({ role: 'member' });

  expect(screen.getByText('No songs yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New song' })).toBeNull();
});

it('lists the cached songs after a restart without a connection', async () => {
  const { platform } = await renderApp({ songs: [createSong({ title: 'Cached' })] });
  screen.unmount();

  await renderApp({
    platform,
    routes: OFFLINE_ROUTES,
  });

  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

it('offers a retry when the first sync fails', async () => {
  await renderApp({ routes: { 'GET /songs': 'networkError' } });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('searches songs beyond the first index batch', async () => {
  const songs = Array.from({ length: 120 }, (_, index) => createSong({ title: `Song ${index}` }));
  await renderApp({ songs: [...songs, createSong({ title: 'Zion', body: 'hidden lyric' })] });

  fireEvent.changeText(screen.getByLabelText('Search'), 'hidden');

  expect(await screen.findByText('Zion')).toBeOnTheScreen();
});
