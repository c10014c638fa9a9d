import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createSong } from '../../../../dev/testing/factories';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { exportChart } from '../../../chart';

const sharedSong = createSong({ title: 'Old Hymn', bandId: null });

async function openSharedSongMenu(role) {
  const app = await renderApp({ role, songs: [sharedSong] });
  fireEvent.press(screen.getByRole('radio', { name: 'Shared database' }));
  await pressButton(/Old Hymn/);
  await pressButton('More');
  return app;
}

it('lets an admin copy a shared song but not edit it', async () => {
  await openSharedSongMenu('admin');

  expect(screen.getByRole('button', { name: 'Copy to band' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('does not let a member copy a shared song', async () => {
  await openSharedSongMenu('member');

  expect(screen.getByRole('button', { name: 'Add to folder' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy to band' })).toBeNull();
});

it('shares a song as ChordPro text', async () => {
  const { platform } = await openSharedSongMenu('member');

  await pressButton('Share as ChordPro');

  await waitFor(() => expect(platform.shareSheet.sharedTexts).toEqual([exportChart(sharedSong)]));
});
