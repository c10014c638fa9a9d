import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createNote, createPlaylist, createSong } from '../../../../dev/testing/factories';
import {
  flushPromises,
  OFFLINE_ROUTES,
  openTab,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { advanceTime } from '../../live/__tests__/liveApp';

const SHEET_EXIT_MS = 300;

const song = createSong({ title: 'River', body: '{section: Verse}\n[G]Carry [D]me\n[Em] [C]' });
const lineNote = createNote(song, { lineIndex: 1, lineText: 'Carry me', text: 'Drums out' });

async function renderSong(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ songs: [song], role: 'member', ...options });
  fireEvent.press(await screen.findByText('River'));
  await flushPromises();
  const getRequestBody = (expectedRoute: string) =>
    app.http.requests.find(({ route }) => route === expectedRoute)?.body;
  return { ...app, getRequestBody };
}

async function longPressLine(text = 'Carry') {
  fireEvent(screen.getByText(text), 'longPress');
  await flushPromises();
}

function typeNote(text: string, label = 'Your note') {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function closeWithButton(name: string) {
  await pressButton(name);
  await advanceTime(SHEET_EXIT_MS);
}

describe('line notes', () => {
  it('saves the line index and the lyric without chords', async () => {
    const { getRequestBody } = await renderSong();
    await userEvent.longPress(screen.getByText('Carry'), { duration: 600 });

    typeNote(' Drums out\n');
    await closeWithButton('Save');

    expect(screen.getByTestId('lineNote')).toHaveTextContent('Drums out');
    expect(getRequestBody('POST /notes')).toMatchObject({
      songId: song.id,
      lineIndex: 1,
      lineText: 'Carry me',
      text: 'Drums out',
    });
  });

  it('opens the sheet from the screen reader action', async () => {
    await renderSong();

    fireEvent(screen.getByText('Carry'), 'accessibilityAction', {
      nativeEvent: { actionName: 'addNote' },
    });

    expect(await screen.findByTestId('noteQuote')).toHaveTextContent('VerseCarry me');
  });

  it('quotes a chord-only line in the displayed key', async () => {
    await renderSong();
    fireEvent.press(screen.getByRole('radio', { name: 'A' }));

    await longPressLine('F#m');

    expect(screen.getByTestId('noteQuote')).toHaveTextContent('VerseF#m D');
  });

  it('keeps the note of a chord-only line visible in the lyrics mode', async () => {
    await renderSong({ notes: [{ ...lineNote, lineIndex: 2, lineText: '6m 4' }] });
    await pressButton('Display');

    fireEvent.press(screen.getByRole('radio', { name: 'Lyrics' }));
    await closeWithButton('Close');

    expect(screen.getByTestId('lineNote')).toHaveTextContent('Drums out');
  });

  it('edits a tapped note and stores its current line index', async () => {
    const { getRequestBody } = await renderSong({ notes: [{ ...lineNote, lineIndex: 9 }] });
    await userEvent.press(screen.getByRole('button', { name: 'Drums out' }));

    typeNote('Drums in');
    await closeWithButton('Save');

    expect(getRequestBody(`PUT /notes/${lineNote.id}`)).toMatchObject({
      lineIndex: 1,
      text: 'Drums in',
    });
  });

  it('deletes a note after a confirmation', async () => {
    await renderSong({ notes: [lineNote] });
    await userEvent.press(screen.getByRole('button', { name: 'Drums out' }));

    await pressButton('Delete');
    await closeWithButton('Delete note');

    expect(screen.queryByTestId('lineNote')).toBeNull();
  });

  it('quotes a removed line among the song notes', async () => {
    await renderSong({ notes: [{ ...lineNote, lineText: 'Old lyric' }] });

    expect(screen.getByTestId('songNote')).toHaveTextContent('Drums outRemoved line: “Old lyric”');
  });

  it('shows notes after an offline restart', async () => {
    const { platform } = await renderSong({ notes: [lineNote] });
    screen.unmount();

    await renderSong({ platform, routes: { ...OFFLINE_ROUTES, 'GET /notes': 'networkError' } });

    expect(screen.getByTestId('lineNote')).toHaveTextContent('Drums out');
  });
});

describe('the note form', () => {
  it('keeps an over-long text and says how much to remove', async () => {
    await renderSong();
    await longPressLine();

    typeNote('a'.repeat(1003));

    expect(screen.getByText('1003 / 1000')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/Remove 3 characters/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('counts an emoji and a decomposed letter as one character each', async () => {
    await renderSong();
    await longPressLine();

    typeNote('🎸ť'.normalize('NFD'));

    expect(screen.getByText('2 / 1000')).toBeOnTheScreen();
  });

  it('asks before closing with unsaved text', async () => {
    await renderSong();
    await longPressLine();
    typeNote('Slower');

    await pressButton('Close');
    await closeWithButton('Keep editing');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Slower');
  });

  it('starts empty after a discarded draft', async () => {
    await renderSong();
    await longPressLine();
    typeNote('Slower');
    await pressButton('Close');
    await closeWithButton('Discard');

    await longPressLine();

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('');
  });

  it('keeps the text when the save fails', async () => {
    const { platform } = await renderSong();
    await longPressLine();
    typeNote('Slower');
    platform.fileSystem.setDiskFull(true);

    await closeWithButton('Save');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Slower');
  });
});

describe('the header button', () => {
  it('saves the song note and shows it in the chart', async () => {
    await renderSong();
    await pressButton('Notes');

    typeNote('Capo 2', 'Song note');
    await closeWithButton('Save');

    expect(screen.getByTestId('songNote')).toHaveTextContent('Capo 2');
  });

  it('opens the latest song note and lists the other notes', async () => {
    const latestNote = createNote(song, { text: 'Capo 3', updatedAt: '2026-06-01T10:00:00Z' });
    await renderSong({ notes: [lineNote, latestNote, createNote(song, { text: 'Capo 2' })] });

    await pressButton('Notes');

    const [songRow, lineRow] = screen.getAllByTestId('noteListRow');
    expect(screen.getByLabelText('Song note')).toHaveDisplayValue('Capo 3');
    expect(songRow).toHaveTextContent('Capo 2');
    expect(lineRow).toHaveTextContent('VerseCarry meDrums out');
  });

  it('lists the notes of the current song of a playlist', async () => {
    await renderApp({ songs: [song], playlists: [createPlaylist([song])], notes: [lineNote] });
    await openTab('Playlists');
    await pressButton(/Sunday evening/);
    await pressButton(/River/);

    await pressButton('Notes');

    expect(screen.getByTestId('noteListRow')).toHaveTextContent(/Drums out/);
  });
});
