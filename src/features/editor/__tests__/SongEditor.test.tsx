import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createBand } from '../../../../dev/testing/factories';
import { flushPromises, renderApp } from '../../../../dev/testing/renderApp';
import { BODY_LABEL, changeText, getRequestBody, pressControl } from './editorActions';

async function renderNewSong(body: string, options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl('New song');
  await changeText('Title', 'Door');
  await changeText(BODY_LABEL, body);
  return app;
}

it('requires a title and a section', async () => {
  const { http } = await renderApp();
  await pressControl('New song');

  await pressControl('Save');

  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  expect(screen.getByText(/Add at least one section/)).toBeOnTheScreen();
  expect(http.countRequests('POST /songs')).toBe(0);
});

it('names the size limit as soon as the body exceeds it', async () => {
  await renderNewSong('la '.repeat(17_000));

  expect(screen.getByText('A song can have at most 50,000 characters.')).toBeOnTheScreen();
});

it('opens the details when the BPM is out of range', async () => {
  await renderNewSong('{tempo: 400}\n[G]blue door');

  await pressControl('Save');

  expect(await screen.findByText('Use 30 to 300.')).toBeOnTheScreen();
});

it('saves the details', async () => {
  const { http } = await renderNewSong('{section: A}\n[G]blue door');
  await pressControl(/Details/);
  await changeText('Author', ' Eva ');
  await changeText('BPM', '72');
  await pressControl('6/8', 'radio');
  await pressControl('Done');

  await pressControl('Save');

  expect(getRequestBody(http, 'POST /songs')).toMatchObject({
    author: 'Eva',
    bpm: 72,
    timeSignature: '6/8',
  });
});

it('moves no chord when the key changes', async () => {
  const body = '{section: A}\n[G]blue door';
  const { http } = await renderNewSong(body);
  await pressControl(/Details/);
  await pressControl('Minor', 'radio');
  await pressControl('Bm', 'radio');
  await pressControl('Done');

  await pressControl('Save');

  expect(getRequestBody(http, 'POST /songs')).toMatchObject({ key: 'Bm', body });
});

it('undoes a conversion except in the fields edited since', async () => {
  const chart = '{t: Door}\n{artist: Eva}\nblue door';
  await renderApp();
  await pressControl('New song');
  await changeText(BODY_LABEL, chart);
  await changeText('Title', 'Blue Door');

  await pressControl('Undo');

  expect(screen.getByLabelText(BODY_LABEL)).toHaveProp('value', chart);
  expect(screen.queryByText('Eva')).toBeNull();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Blue Door');
});

it('changes how a plain B is read with one tap', async () => {
  const { http } = await renderNewSong('F    B C\nblue door');
  expect(screen.getByText('“B” is read as B flat.')).toBeOnTheScreen();

  await pressControl('Change');
  await pressControl('Save');

  expect(getRequestBody(http, 'POST /songs')).toMatchObject({ notation: 'english' });
});

it("labels chord buttons in the user's notation and writes in the song's", async () => {
  await renderNewSong('{section: A}\n[E]blue [H]door', { user: { notation: 'english' } });

  await pressControl('Insert B');

  expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue(/door\[H\]$/);
});

it('offers the chords of the key change before the cursor', async () => {
  await renderNewSong('{section: A}\n[C]blue\n{key: E}\ndoor');

  expect(screen.getByRole('button', { name: 'Insert G#m' })).toBeOnTheScreen();
});

it('collapses the other fields while the keyboard is open for the body', async () => {
  await renderNewSong('door');

  jest.mocked(useKeyboardState).withImplementation(
    () => true,
    () => fireEvent(screen.getByLabelText(BODY_LABEL), 'focus'),
  );

  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(screen.getByRole('button', { name: 'Hide the keyboard' })).toBeOnTheScreen();
});

it('keeps the form when the song cannot be stored', async () => {
  const { platform } = await renderNewSong('door');
  platform.fileSystem.setDiskFull(true);

  await pressControl('Save');

  expect(screen.getAllByText(/Couldn’t save to this phone/)[0]).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Door');
});

it('shows the no-permission state when the user becomes a member', async () => {
  const { http, platform } = await renderNewSong('door');
  http.routes['GET /bands'] = { body: { items: [createBand({ role: 'member' })] } };

  await act(async () => {
    platform.appLifecycle.setForeground(false);
    platform.appLifecycle.setForeground(true);
  });
  await flushPromises();

  expect(screen.getByText('You can’t edit songs')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
