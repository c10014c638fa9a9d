import { fireEvent, screen } from '@testing-library/react-native';

import { createBand, createPlaylist, createSong } from '../../../../dev/testing/factories';
import { flushPromises, openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';

const songs = ['Alpha', 'Beta'].map(title => createSong({ title }));
const playlist = createPlaylist(songs);

async function renderPlaylists(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp({ songs, playlists: [playlist], ...options });
  await openTab('Playlists');
  return app;
}

async function restartApp(options: Parameters<typeof renderApp>[0]) {
  await flushPromises();
  screen.unmount();
  return renderPlaylists(options);
}

async function openEditor() {
  await pressButton(/Sunday evening/);
  await pressButton('Edit');
}

async function renderChangedPlaylist() {
  const app = await renderPlaylists();
  await openEditor();
  await pressButton('Remove Alpha');
  return app;
}

it('restores the draft of a new playlist after a restart', async () => {
  const { platform } = await renderPlaylists();
  await pressButton('New playlist');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Concert');

  await restartApp({ platform });
  await pressButton('New playlist');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Concert');
});

it('bases the save of a restored draft on the version that was edited', async () => {
  const { platform } = await renderChangedPlaylist();
  const { http } = await restartApp({
    platform,
    playlists: [{ ...playlist, versionId: 'newer-version', revision: 2 }],
    bands: [createBand({ revision: 2 })],
  });
  await openEditor();
  await screen.findByText(/The playlist has changed since/);

  await pressButton('Save');

  const request = http.requests.find(({ route }) => route === `PUT /playlists/${playlist.id}`);
  expect(request?.body).toMatchObject({
    baseVersionId: playlist.versionId,
    sections: [{ items: [{ songId: songs[1]?.id }] }],
  });
});

it.each([[['Save']], [['Close', 'Discard']]])('deletes the draft after %j', async buttonNames => {
  await renderChangedPlaylist();

  for (const name of buttonNames) await pressButton(name);
  await pressButton('Edit');

  expect(screen.queryByText(/Unsaved changes restored/)).toBeNull();
});
