import { fireEvent, screen, within } from '@testing-library/react-native';

import { createSong } from '../../../../dev/testing/factories';
import { flushPromises, renderApp } from '../../../../dev/testing/renderApp';

async function renderSongView(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ songs: [createSong()], ...options });
  fireEvent.press(await screen.findByText('Hello'));
  await flushPromises();
  return app;
}

async function pressControl(role: 'button' | 'radio' | 'switch', name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

function getChordTexts() {
  return screen.queryAllByTestId('chord').map(chord => within(chord).getByText(/./).children[0]);
}

describe('transposing', () => {
  it('shows the tapped key and names the written key', async () => {
    await renderSongView();

    await pressControl('radio', 'A');

    expect(getChordTexts()).toEqual(['A', 'E']);
    expect(screen.getByTestId('chartKey')).toHaveTextContent('A · written in G');
  });

  it.each([
    ['Up a semitone', ['Ab', 'Eb']],
    ['Down a semitone', ['F#', 'C#']],
  ])('steps with "%s"', async (label, expectedChords) => {
    await renderSongView();

    await pressControl('button', label);

    expect(getChordTexts()).toEqual(expectedChords);
  });

  it('triggers a haptic only when the key changes', async () => {
    const { platform } = await renderSongView();

    await pressControl('radio', 'A');
    await pressControl('radio', 'A');

    expect(platform.haptics.triggeredEffects).toEqual(['selection']);
  });

  it('keeps the key in the header beside numbers', async () => {
    await renderSongView();

    await pressControl('switch', 'Nashville numbers');

    expect(getChordTexts()).toEqual(['1', '5']);
    expect(screen.getByTestId('chartKey')).toHaveTextContent('1 = G');
  });

  it('collapses the key picker', async () => {
    await renderSongView();

    await pressControl('button', 'Key: G');

    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('the Display sheet of a song shown in Bb', () => {
  beforeEach(async () => {
    await renderSongView();
    await pressControl('radio', 'Bb');
    await pressControl('button', 'Display');
  });

  it.each([
    ['radio', 'Lyrics', []],
    ['radio', 'B · H', ['B', 'F']],
    ['radio', 'Sharps', ['A#', 'F']],
    ['button', 'Capo 3 plays Bb with G shapes.', ['G', 'D']],
    ['button', 'Back to the written key, G', ['G', 'D']],
  ] as const)('applies the %s "%s"', async (role, name, expectedChords) => {
    await pressControl(role, name);

    expect(getChordTexts()).toEqual(expectedChords);
  });

  it('keeps the capo fret after a key change', async () => {
    await pressControl('button', 'Capo up a fret');
    await pressControl('button', 'Back to the written key, G');

    expect(screen.getByText('Capo 1 · F# shapes')).toBeOnTheScreen();
  });
});

describe('the song menu', () => {
  it('offers a member no edit action', async () => {
    await renderSongView({ role: 'member' });

    await pressControl('button', 'More');

    expect(screen.getByText(/folder/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Edit/)).toBeNull();
  });

  it.each([
    ['Save', 'A'],
    ['Cancel', 'A · written in G'],
  ])('follows the answer "%s" to saving the key', async (answer, expectedKeyText) => {
    await renderSongView();
    await pressControl('radio', 'A');
    await pressControl('button', 'More');
    await pressControl('button', 'Save in this key');

    await pressControl('button', answer);

    expect(screen.getByTestId('chartKey')).toHaveTextContent(expectedKeyText);
  });
});

it('shows the bar lines and the repeat count of a chord-only line among its chords', async () => {
  await renderSongView({ songs: [createSong({ body: '| [G], [D] | 2x' })] });

  expect(getChordTexts()).toEqual(['|', 'G', 'D', '| 2x']);
});

it('holds the wake lock until the song is closed', async () => {
  const { platform } = await renderSongView();
  expect(platform.wakeLock.isHeld()).toBe(true);

  await pressControl('button', 'Back');

  expect(platform.wakeLock.isHeld()).toBe(false);
});
