import { screen } from '@testing-library/react-native';

import { createBand, createSong } from '../../../../dev/testing/factories';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';

it('replaces the songs when another band is tapped', async () => {
  await renderApp({
    bands: [createBand(), createBand({ id: 'youth', name: 'Youth Band' })],
    songs: [createSong({ title: 'Vespers' }), createSong({ title: 'Campfire', bandId: 'youth' })],
  });
  await pressButton(/Evening Team/);
  await pressButton(/Switch band/);

  await pressButton(/Youth Band/);

  expect(screen.getByText('Campfire')).toBeOnTheScreen();
  expect(screen.queryByText('Vespers')).toBeNull();
});
