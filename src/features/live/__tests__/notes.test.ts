import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createPlaylist, USER_ID } from '../../../../dev/testing/factories';
import { pressButton } from '../../../../dev/testing/renderApp';
import {
  advanceTime,
  createSession,
  expectActiveLyric,
  playlist,
  pressOverlayButton,
  renderLiveApp,
  runAction,
  SESSION_ID as sessionId,
  songs,
} from './liveApp';

async function renderLeader() {
  const { liveServer } = await renderLiveApp();
  await runAction(() => liveServer.startSession(createSession({ leaderId: USER_ID })));
  await pressButton('Open');
}

it('selects the section when the leader taps one of its lines', async () => {
  await renderLeader();

  await userEvent.press(screen.getByText('DawnChorus'));
  await advanceTime(0);

  expectActiveLyric('DawnChorus');
});

it('keeps the section when the leader long-presses a line', async () => {
  await renderLeader();

  await userEvent.longPress(screen.getByText('DawnChorus'), { duration: 600 });

  expect(screen.getByTestId('noteQuote')).toHaveTextContent(/DawnChorus/);
  await pressOverlayButton('Close');
  expectActiveLyric('DawnVerse');
});

it("saves a follower's draft to its song after the leader moves two songs ahead", async () => {
  const longPlaylist = createPlaylist(songs, { id: playlist.id });
  const [firstPosition, , lastPosition] = (longPlaylist.sections[0]?.items ?? []).map(
    (item, itemIdx) => ({ sectionIdx: 0, itemIdx, itemId: item.id, songSectionId: 'verse-1' }),
  );
  if (!firstPosition || !lastPosition) throw new Error('longPlaylist has fewer than 3 items');
  const { liveServer, http } = await renderLiveApp({ playlists: [longPlaylist] });
  await runAction(() => liveServer.startSession(createSession({ currentItem: firstPosition })));
  await pressButton('Join');
  await pressButton('Notes');
  fireEvent.changeText(screen.getByLabelText('Song note'), 'Capo 2');

  await runAction(() => liveServer.emit('position', { sessionId, seq: 1, ...lastPosition }));
  await pressOverlayButton('Save');

  expectActiveLyric('EncoreVerse');
  const request = http.requests.find(({ route }) => route === 'POST /notes');
  expect(request?.body).toMatchObject({ songId: songs[0]?.id, text: 'Capo 2' });
});
