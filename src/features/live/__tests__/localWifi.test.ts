import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { createFakeLan } from '../../../../dev/fakes/fakeLan';
import { createFakeLocalNetwork } from '../../../../dev/fakes/fakeLocalNetwork';
import { createBand } from '../../../../dev/testing/factories';
import { OFFLINE_ROUTES, openTab, pressButton } from '../../../../dev/testing/renderApp';
import { hostLocalSession, joinLocalSession } from '../../../realtime';
import {
  createPosition,
  expectActiveLyric,
  openStartSheet,
  OTHER_LEADER,
  playlist,
  pressOverlayButton,
  renderLiveApp,
  runAction,
  songs,
} from './liveApp';

const LEADER_ADDRESS = '192.168.1.20';

function createPhones() {
  const lan = createFakeLan();
  const createPhone = (address: string) =>
    createFakePlatform({ localNetwork: createFakeLocalNetwork(lan, address) });
  return { leaderPhone: createPhone(LEADER_ADDRESS), followerPhone: createPhone('192.168.1.21') };
}

async function renderFollower(leaderBand = createBand()) {
  const { leaderPhone, followerPhone } = createPhones();
  const browseServices = jest.spyOn(followerPhone.localNetwork, 'browseServices');
  const app = await renderLiveApp({
    platform: followerPhone,
    role: 'member',
    songs: [],
    playlists: [],
  });
  await runAction(() =>
    hostLocalSession({
      platform: leaderPhone,
      band: leaderBand,
      leader: OTHER_LEADER,
      content: { playlist, songs },
      currentItem: createPosition(1, 'chorus-1'),
      plannedEnd: null,
    }),
  );
  await openTab('Playlists');
  return { ...app, browseServices };
}

async function joinByAddress(address: string, leaderBand = createBand()) {
  const { browseServices } = await renderFollower(leaderBand);
  // The network blocks mDNS.
  browseServices.mockReturnValue(jest.fn());
  await pressButton('Join on local Wi-Fi');
  fireEvent.changeText(screen.getByLabelText('Leader’s address'), address);
  await runAction(() => fireEvent(screen.getByLabelText('Leader’s address'), 'submitEditing'));
}

async function startLocalSession() {
  await openStartSheet();
  fireEvent.press(screen.getByRole('radio', { name: 'Local Wi-Fi' }));
  await pressOverlayButton('Start live session');
}

it('does not scan the local network on iOS before the user asks', async () => {
  const { browseServices } = await renderFollower();

  expect(browseServices).not.toHaveBeenCalled();
});

it('offers the scan while offline', async () => {
  const { http, platform } = await renderFollower();
  Object.assign(http.routes, OFFLINE_ROUTES);
  await runAction(() => [false, true].forEach(platform.appLifecycle.setForeground));

  await pressButton('Find');

  expect(await screen.findByText('Live session on this Wi-Fi')).toBeOnTheScreen();
});

it('scans on every start after the user has asked once', async () => {
  const { platform } = await renderFollower();
  await pressButton('Join on local Wi-Fi');
  screen.unmount();

  await renderLiveApp({ platform });

  expect(await screen.findByText('Live session on this Wi-Fi')).toBeOnTheScreen();
});

it('shows the songs of the leader at a typed address', async () => {
  await joinByAddress(` ${LEADER_ADDRESS} `);

  expectActiveLyric('RiverChorus');
});

it('explains an address that is not valid', async () => {
  await joinByAddress('192.168');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an address such as/);
});

it('explains a session of another band', async () => {
  await joinByAddress(LEADER_ADDRESS, createBand({ localSecret: 'other-secret' }));

  expect(screen.getByRole('alert')).toHaveTextContent(/another band’s session/);
});

it('explains a denied local network permission', async () => {
  const { platform } = await renderLiveApp();
  platform.localNetwork.setAccessGranted(false);

  await startLocalSession();

  expect(screen.getByRole('alert')).toHaveTextContent(/Allow Kvinta to use the local network/);
});

it('sends a saved key to the followers', async () => {
  const { leaderPhone, followerPhone } = createPhones();
  await renderLiveApp({ platform: leaderPhone });
  await startLocalSession();
  const onContent = jest.fn();
  await runAction(async () => {
    const { transport } = await joinLocalSession({
      platform: followerPhone,
      band: createBand(),
      address: LEADER_ADDRESS,
    });
    transport.subscribe('content', onContent);
  });

  await pressButton('Up a semitone');
  await pressButton('Save for band');

  expect(onContent.mock.lastCall[0].playlist.sections[0].items[0].keyOverride).toBe('Ab');
});
