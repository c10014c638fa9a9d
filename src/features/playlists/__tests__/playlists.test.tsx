import { act, screen, within } from '@testing-library/react-native';

import { createBand, createPlaylist, createSong } from '../../../../dev/testing/factories';
import { flushPromises, openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';

const songs = ['Alpha', 'Beta', 'Gamma', 'Delta', 'Omega'].map(title => createSong({ title }));

async function renderPlaylist(playlist = createPlaylist(songs), options = {}) {
  const app = await renderApp({ songs, playlists: [playlist], ...options });
  await openTab('Playlists');
  await pressButton(/Sunday evening/);

  async function syncItems(items) {
    const changedPlaylist = {
      ...playlist,
      revision: 2,
      sections: [{ ...playlist.sections[0], items }],
    };
    app.http.routes['GET /bands'] = { body: { items: [createBand({ revision: 2 })] } };
    app.http.routes['GET /playlists'] = {
      body: { items: [changedPlaylist], deletedIds: [], revision: 2, hasMore: false },
    };
    app.platform.appLifecycle.setForeground(false);
    act(() => app.platform.appLifecycle.setForeground(true));
    await flushPromises();
  }
  return { ...app, items: playlist.sections[0].items, syncItems };
}

function createPlaylistInKey(keyOverride: string) {
  const playlist = createPlaylist(songs);
  playlist.sections[0].items[0].keyOverride = keyOverride;
  return playlist;
}

const getCurrentPage = () => within(screen.getByTestId('currentPage'));

describe('playlist view', () => {
  it('shows a member no editing controls', async () => {
    await renderPlaylist(undefined, { role: 'member' });
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();

    await pressButton('Back');
    expect(screen.queryByText('New playlist')).toBeNull();
  });

  it('marks a deleted song and pages past it', async () => {
    await renderPlaylist(undefined, { songs: songs.slice(1) });

    await pressButton(/Deleted song/);
    await pressButton('Next song');

    expect(getCurrentPage().getByText('Beta')).toBeOnTheScreen();
  });

  it('deletes the playlist after a confirmation', async () => {
    await renderPlaylist();

    await pressButton('More');
    await pressButton('Delete playlist');
    await pressButton('Delete');

    expect(await screen.findByText('No playlists yet')).toBeOnTheScreen();
  });
});

describe('song pager', () => {
  it('mounts only the current chart and its neighbors', async () => {
    await renderPlaylist();

    await pressButton(/Gamma/);

    expect(screen.getAllByTestId('chart', { includeHiddenElements: true })).toHaveLength(3);
  });

  it('starts with the key picker collapsed', async () => {
    await renderPlaylist();

    await pressButton(/Alpha/);

    expect(screen.getByRole('button', { name: 'Key: G' })).toBeCollapsed();
  });

  it('reads an override in the other mode as its relative key', async () => {
    await renderPlaylist(createPlaylistInKey('Am'));

    await pressButton(/Alpha/);

    expect(getCurrentPage().getAllByTestId('chord')[0]).toHaveTextContent('C');
  });

  it('sends no request for a personal shift', async () => {
    const { http } = await renderPlaylist();
    await pressButton(/Alpha/);
    const requestCount = http.requests.length;

    await pressButton('Up a semitone');

    expect(http.requests).toHaveLength(requestCount);
  });

  it('keeps a personal shift until the playlist is closed', async () => {
    await renderPlaylist(createPlaylistInKey('A'));
    await pressButton(/Alpha/);
    await pressButton('Up a semitone');

    for (const name of ['Back', /Alpha/]) await pressButton(name);
    expect(screen.getByText('You: Bb · Band: A')).toBeOnTheScreen();

    for (const name of ['Back', 'Back', /Sunday evening/, /Alpha/]) await pressButton(name);
    expect(screen.getByRole('button', { name: 'Key: A' })).toBeOnTheScreen();
  });

  it('stays on the song when a sync reorders the playlist', async () => {
    const { items, syncItems } = await renderPlaylist();
    await pressButton(/Beta/);

    await syncItems([...items].reverse());

    expect(await screen.findByText(/4 of 5/)).toBeOnTheScreen();
    expect(getCurrentPage().getByText('Beta')).toBeOnTheScreen();
  });

  it('shows the next song when a sync removes the current one', async () => {
    const { items, syncItems } = await renderPlaylist();
    await pressButton(/Beta/);

    await syncItems(items.filter(item => item !== items[1]));

    expect(await screen.findByText(/2 of 4/)).toBeOnTheScreen();
    expect(getCurrentPage().getByText('Gamma')).toBeOnTheScreen();
  });
});
