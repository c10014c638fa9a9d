import { screen, waitFor } from '@testing-library/react-native';

import { createSong } from '../../../../dev/testing/factories';
import { createErrorResponse } from '../../../../dev/testing/mockHttp';
import { openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createTestApi, createTestStorage } from '../../../../dev/testing/testServices';
import { loadSyncedContent } from '../../../sync';

const song = createSong({ title: 'Theirs' });
const UPDATE_ROUTE = `PUT /songs/${song.id}`;
const FORBIDDEN = createErrorResponse(403, 'forbidden');
const UNAUTHORIZED = createErrorResponse(401, 'not_authenticated');

/** Starts the app with a queued edit that renames `song` to "Mine". */
async function renderWithEdit(updateResponse) {
  const { platform } = await renderApp({ songs: [song] });
  screen.unmount();
  const { collections } = await loadSyncedContent(
    createTestApi(),
    createTestStorage(platform.fileSystem),
  );
  await collections.songs.update({ ...song, title: 'Mine' });
  const routes = { [UPDATE_ROUTE]: updateResponse, 'POST /auth/refresh': UNAUTHORIZED };
  return renderApp({ platform, songs: [song], routes });
}

it('shows the number of pending changes while offline', async () => {
  await renderWithEdit('networkError');

  expect(screen.getByText('Offline. 1 change will sync later.')).toBeOnTheScreen();
});

it.each([
  ['stored', null, 'Mine (copy)'],
  ['request', song, 'Theirs (copy)'],
])(
  'keeps the losing version as a copy when the %s version wins',
  async (winner, overwritten, expectedTitle) => {
    await renderWithEdit({ body: { item: song, conflict: { winner, overwritten } } });

    await pressButton('Review');
    await pressButton(/as a copy/);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

describe('a rejected edit', () => {
  it('does not hide the version of the band', async () => {
    await renderWithEdit(FORBIDDEN);

    expect(screen.getByText('Theirs')).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    const { http } = await renderWithEdit(FORBIDDEN);

    await pressButton('Review');
    await pressButton('Try again');

    expect(http.countRequests(UPDATE_ROUTE)).toBe(2);
  });

  it('can be shared as text', async () => {
    const { platform } = await renderWithEdit(FORBIDDEN);

    await pressButton('Review');
    await pressButton('Share as text');

    await waitFor(() => expect(platform.shareSheet.sharedTexts[0]).toContain(song.body));
  });
});

it('asks before signing out with a pending edit', async () => {
  const { platform } = await renderWithEdit('networkError');
  await openTab('Settings');

  await pressButton('Sign out');

  expect(screen.getByText(/1 change exists only on this phone/)).toBeOnTheScreen();
  expect(await platform.tokenStore.readTokens()).not.toBeNull();
});

it('sends the queue after the user signs in again', async () => {
  const { platform } = await renderWithEdit(UNAUTHORIZED);
  expect(screen.getByText(/sign-in has expired/)).toBeOnTheScreen();
  screen.unmount();

  const { http } = await renderApp({ platform });

  expect(http.countRequests(UPDATE_ROUTE)).toBe(1);
});

it("removes another member's overwritten version when the band is lost", async () => {
  const { platform } = await renderWithEdit({
    body: { item: song, conflict: { winner: 'request', overwritten: song } },
  });
  screen.unmount();

  await renderApp({ platform, bands: [] });

  expect(screen.getByText('Create or join a band')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
});
