import {
  createAccount,
  createBand,
  createMember,
  expect,
  setConnected,
  startServer,
  test,
} from './support';
import { openDevice } from './support/device';
import {
  createLivePlaylist,
  expectText,
  getActiveSection,
  openStartSheet,
  startSession,
  submitStartSheet,
  waitForSection,
} from './support/live';
import { clickButton } from './support/playlists';

test('acceptance 7: a follower shows song 2 scrolled to the chorus', async ({
  account,
  band,
  openApp,
  t,
}) => {
  await createLivePlaylist(account, band);
  const leader = await openApp({ account });
  const follower = await openApp({ account: await createMember(account, band, 'member') });
  await startSession(leader, t);
  await clickButton(follower, t('live.banner.join'));

  await clickButton(leader, t('playlists.pager.nextSong'));
  await clickButton(leader, 'Chorus');

  await waitForSection(follower, 'River Chorus');

  await test.step('scrolling by hand pauses following', async () => {
    await getActiveSection(follower).hover();
    await expect(async () => {
      await follower.mouse.wheel(0, 40);
      await expect(follower.getByText(t('live.follower.resume'))).toBeVisible({ timeout: 300 });
    }).toPass();
    await clickButton(follower, t('live.follower.resume'));
    await waitForSection(follower, 'River Chorus');
  });

  await test.step('a late joiner lands on the section that the leader tapped in the chart', async () => {
    await leader.getByRole('heading', { name: 'Bridge' }).click();
    await follower.reload();
    await clickButton(follower, t('live.banner.open'));
    await waitForSection(follower, 'River Bridge');
  });

  await test.step('the warning does not move the chart', async () => {
    const expectedBox = await getActiveSection(follower).boundingBox();
    await clickButton(leader, /End time/);
    await clickButton(leader, '30 min');
    await follower.clock.setSystemTime(Date.now() + 28 * 60_000);
    await expect(follower.getByRole('alert')).toBeVisible();
    expect(await getActiveSection(follower).boundingBox()).toEqual(expectedBox);
  });
});

test('acceptance 8: the projector shows the section without chords', async ({
  account,
  band,
  openApp,
  page: projector,
  t,
}) => {
  await createLivePlaylist(account, band);
  const leader = await openApp({ account });
  await startSession(leader, t);
  await clickButton(leader, 'Chorus');
  const projectorId = await leader.getByRole('button', { name: /projector ID/ }).innerText();

  await projector.goto(`${account.apiUrl}/projector`);
  await projector.getByLabel('Projector ID').pressSequentially(projectorId);

  const slide = projector.getByTestId('slide');
  await expect(slide).toHaveText(/^(\s*Dawn Chorus line \d){6}\s*$/);
  await leader.getByRole('switch', { name: t('live.projector.blank') }).click();
  await expect(slide).toHaveText('');
});

test('a session continues after a server restart in mid-song', async ({ openApp, t }) => {
  test.slow();
  const server = await startServer({ seed: false });
  try {
    const account = await createAccount({ apiUrl: server.url });
    const band = await createBand(account);
    await createLivePlaylist(account, band);
    const leader = await openApp({ account });
    const follower = await openApp({ account: await createMember(account, band, 'member') });
    await startSession(leader, t);
    await clickButton(follower, t('live.banner.join'));
    await clickButton(leader, 'Verse 2');
    await waitForSection(follower, 'Dawn Verse 2');

    const restart = server.restart();
    await expectText(follower, t('live.status.reconnecting'));
    await clickButton(leader, 'Chorus');
    await waitForSection(leader, 'Dawn Chorus');
    await restart;

    await waitForSection(follower, 'Dawn Chorus');
    await expectText(follower, t('live.status.live'));
  } finally {
    await server.stop();
  }
});

test('two offline devices play a session on local Wi-Fi', async ({ account, band, openApp, t }) => {
  const follower = await openApp({ account: await createMember(account, band, 'member') });
  await expectText(follower, t('songs.emptyTitle'));
  await setConnected(follower, false);
  await createLivePlaylist(account, band);
  // The fake network connects the tabs of one browser context.
  const leader = await openDevice(follower.context(), { account });
  await openStartSheet(leader, t);
  await setConnected(leader, false);
  await expect(leader.getByRole('radio', { name: t('live.modes.local') })).toBeChecked();
  await submitStartSheet(leader, t);

  await clickButton(follower, t('live.banner.join'));
  await clickButton(leader, t('playlists.pager.nextSong'));
  await clickButton(leader, 'Chorus');
  await waitForSection(follower, 'River Chorus');

  await leader.reload();
  await clickButton(leader, t('live.banner.open'));
  await clickButton(leader, 'Bridge');
  await waitForSection(follower, 'River Bridge');

  await clickButton(leader, t('live.end.action'));
  await clickButton(leader, t('live.end.confirm'));
  await expectText(follower, t('live.follower.ended'));
  await expect(follower.getByRole('heading', { name: 'Bridge' })).toBeInViewport();
});
