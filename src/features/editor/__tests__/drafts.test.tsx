import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createBand, createSong } from '../../../../dev/testing/factories';
import { flushPromises, renderApp } from '../../../../dev/testing/renderApp';
import { BODY_LABEL, changeText, getRequestBody, openEditor, pressControl } from './editorActions';

async function restartApp(options: NonNullable<Parameters<typeof renderApp>[0]>) {
  options.platform?.appLifecycle.setForeground(false);
  await flushPromises();
  screen.unmount();
  return renderApp(options);
}

async function renderChangedSong() {
  const app = await renderApp();
  await pressControl('New song');
  await changeText('Title', 'Door');
  return app;
}

it('restores the draft of a new song after a restart', async () => {
  const { platform } = await renderChangedSong();

  await restartApp({ platform });
  await pressControl('New song');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Door');
});

it('bases the save of a restored draft on the version that was edited', async () => {
  const song = createSong();
  const { platform } = await renderApp({ songs: [song] });
  await openEditor(song.title);
  await changeText('Title', 'Door');
  const newerSong = createSong({ id: song.id, author: 'Eva', revision: 2 });
  const { http } = await restartApp({
    platform,
    songs: [newerSong],
    bands: [createBand({ revision: 2 })],
  });
  await openEditor(song.title);
  expect(screen.getByText(/The song has changed since/)).toBeOnTheScreen();

  await pressControl('Save');

  expect(getRequestBody(http, `PUT /songs/${song.id}`)).toMatchObject({
    title: 'Door',
    baseVersionId: song.versionId,
  });
});

it('sends no write for an unchanged song', async () => {
  const song = createSong();
  const { http } = await renderApp({ songs: [song] });
  await openEditor(song.title);

  await pressControl('Save');

  expect(screen.queryByLabelText(BODY_LABEL)).toBeNull();
  expect(http.countRequests(`PUT /songs/${song.id}`)).toBe(0);
});

it('deletes the draft on save', async () => {
  const { platform } = await renderChangedSong();
  await changeText(BODY_LABEL, 'door');

  await pressControl('Save');

  await restartApp({ platform });
  await pressControl('New song');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it('deletes the draft on discard', async () => {
  await renderChangedSong();

  await pressControl('Close');
  await pressControl('Discard');

  await pressControl('New song');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it("asks before Android's back button discards changes", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderChangedSong();
  const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;

  await act(async () => handleBackPress());
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Door');
});

it('closes without asking when nothing changed', async () => {
  await renderApp();
  await pressControl('New song');

  await pressControl('Close');

  expect(screen.queryByLabelText(BODY_LABEL)).toBeNull();
});
