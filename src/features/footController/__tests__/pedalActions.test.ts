import { screen } from '@testing-library/react-native';

import { createPlaylist, USER_ID } from '../../../../dev/testing/factories';
import { openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import {
  createPosition,
  createSession,
  expectActiveLyric,
  renderLiveApp,
  runAction,
  songs,
} from '../../live/__tests__/liveApp';
import type { PedalAction } from '../service/mappings';
import { createPairedPlatform } from './pairedPlatform';

let device: Awaited<ReturnType<typeof createPairedPlatform>>;

/** The presses arrive together, with no render between them. */
function pressPedals(...actions: PedalAction[]) {
  return runAction(() => actions.forEach(device.pressPedal));
}

function expectSong(expectedTitle: string) {
  expect(screen.getByTestId('currentPage')).toHaveTextContent(new RegExp(`${expectedTitle}Verse`));
}

beforeEach(async () => {
  device = await createPairedPlatform();
});

describe('in a playlist', () => {
  beforeEach(async () => {
    await renderApp({ platform: device.platform, songs, playlists: [createPlaylist(songs)] });
    await openTab('Playlists');
    await pressButton(/Sunday evening/);
    await pressPedals('nextSong');
  });

  it('opens the first song from the overview', () => {
    expectSong('Dawn');
  });

  it('advances one song for each of two simultaneous presses', async () => {
    await pressPedals('nextSong', 'nextSong');

    expectSong('Encore');
  });

  it('stops at the last song', async () => {
    await pressPedals('nextSong', 'nextSong', 'nextSong', 'previousSong');

    expectSong('River');
  });

  it('starts the metronome although an adjacent page is mounted', async () => {
    await pressPedals('toggleMetronome');

    expect(device.platform.audioEngine.isRunning()).toBe(true);
  });

  it('ignores the pedal while another screen is focused', async () => {
    await pressButton('Monitor mix');

    await pressPedals('nextSong');
    await pressButton('Back');

    expectSong('Dawn');
  });

  it('reports a lost connection', async () => {
    await runAction(() => device.platform.midiInput.setInRange(false));

    expect(screen.getByText('The pedal has disconnected.')).toBeOnTheScreen();
  });
});

describe('in a live session', () => {
  it.each<[PedalAction[], number, string]>([
    [['nextSong'], 1, 'verse-1'],
    [['nextSection'], 0, 'chorus-1'],
    [['nextSection', 'nextSection'], 1, 'verse-1'],
    [['nextSong', 'previousSection'], 0, 'chorus-1'],
    [['previousSection'], 0, 'verse-1'],
  ])("publishes the leader's %j as song %i, %s", async (actions, itemIndex, sectionId) => {
    const { liveServer } = await renderLiveApp({ platform: device.platform });
    await runAction(() => liveServer.startSession(createSession({ leaderId: USER_ID })));
    await pressButton('Open');

    await pressPedals(...actions);

    expect(liveServer.getSession()?.currentItem).toEqual(createPosition(itemIndex, sectionId));
  });

  it("moves only a follower's own view", async () => {
    const { liveServer } = await renderLiveApp({ platform: device.platform });
    await runAction(() => liveServer.startSession(createSession()));
    await pressButton('Join');

    await pressPedals('nextSection');
    expectActiveLyric('DawnVerse');
    await pressPedals('nextSong');

    expectSong('River');
    expect(liveServer.getSession()?.seq).toBe(0);
  });
});
