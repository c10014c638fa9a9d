import { createMember, listSongs, setConnected } from '../support';
import {
  demoteToMember,
  expectText,
  getActiveSection,
  openStartSheet,
  startSession,
  submitStartSheet,
} from '../support/live';
import { buildSection, clickButton, createPlaylist, swipeChart } from '../support/playlists';
import { captureScreen, test } from '../support/screenshots';

const WIDE_DEVICES = {
  landscape: { viewport: { width: 844, height: 390 }, safeAreaInsets: { top: 0, bottom: 21 } },
  tablet: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
};

test.beforeEach(async ({ account, band }) => {
  test.slow();
  const songs = await listSongs(account, band);
  const sections = [
    buildSection('Worship', songs.slice(0, 3)),
    buildSection('Closing', songs.slice(3, 5)),
  ];
  await createPlaylist(account, band, { sections });
});

test('live session', async ({ account, band, openApp, language, t }) => {
  const leader = await openApp({ account });
  await openStartSheet(leader, t);
  await clickButton(leader, new RegExp(t('live.endTime.title')));
  await clickButton(leader, '30 min');
  await captureScreen(leader, 'live-end-time');
  await clickButton(leader, t('common.done'));
  await captureScreen(leader, 'live-start');
  await submitStartSheet(leader, t);
  await leader
    .getByRole('button', { name: /Chorus|Refrén/ })
    .first()
    .click();
  await captureScreen(leader, 'live-leader');
  await clickButton(leader, t('chartView.transposeUp'));
  await captureScreen(leader, 'live-leader-key');
  await clickButton(leader, t('live.saveKey.action'));

  const follower = await openApp({
    account: await createMember(account, band, 'leader', { language }),
  });
  await expectText(follower, t('live.banner.join'));
  await captureScreen(follower, 'live-banner');
  await openStartSheet(follower, t);
  await captureScreen(follower, 'live-running');
  await follower.getByRole('dialog').getByText(t('live.banner.join')).click();
  await getActiveSection(follower).waitFor();
  await captureScreen(follower, 'live-follower');
  for (const key of ['transposeUp', 'display', 'capoUp'] as const)
    await clickButton(follower, t(`chartView.${key}`));
  await clickButton(follower, t('common.close'));
  await setConnected(follower, false);
  for (const page of [leader, follower]) await page.clock.setSystemTime(Date.now() + 27.5 * 60_000);
  await follower.getByRole('alert').waitFor();
  await captureScreen(follower, 'live-follower-warning');
  await captureScreen(leader, 'live-leader-warning');
  await setConnected(follower, true);
  await swipeChart(follower, -200);
  await captureScreen(follower, 'live-follower-paused');

  await clickButton(leader, t('live.songList'));
  await captureScreen(leader, 'live-songs');
  await clickButton(leader, t('common.close'));
  await clickButton(leader, t('live.end.action'));
  await captureScreen(leader, 'live-end');
  await clickButton(leader, t('live.end.confirm'));
  await expectText(follower, t('live.follower.ended'));
  await captureScreen(follower, 'live-ended');
});

test('local Wi-Fi', async ({ account, openApp, t }) => {
  const page = await openApp({ account });
  await page.getByRole('tab', { name: t('playlists.title') }).click();
  await clickButton(page, t('live.address.joinTitle'));
  await captureScreen(page, 'live-local-join');
  await clickButton(page, t('common.close'));
  await openStartSheet(page, t);
  await setConnected(page, false);
  await expectText(page, t('live.start.offline'));
  await captureScreen(page, 'live-local-start');
  await submitStartSheet(page, t);
  await captureScreen(page, 'live-local-leader');
  await page.getByTestId('hostAddress').click();
  await captureScreen(page, 'live-local-address');
});

test('takeover', async ({ account, band, openApp, language, t }) => {
  const leaderAccount = await createMember(account, band, 'leader', { language });
  const leader = await openApp({ account: leaderAccount });
  await startSession(leader, t);
  await demoteToMember(account, band, leaderAccount);
  await expectText(leader, t('live.follower.demoted'));
  await captureScreen(leader, 'live-demoted');
  const admin = await openApp({ account });
  await clickButton(admin, t('live.banner.join'));
  await expectText(admin, t('live.follower.takeOver'));
  await captureScreen(admin, 'live-takeover');
});

for (const [name, device] of Object.entries(WIDE_DEVICES)) {
  test(name, async ({ account, band, openApp, language, t }) => {
    const leader = await openApp({ account, ...device });
    await startSession(leader, t);
    await captureScreen(leader, `${name}-live-leader`);
    const member = await createMember(account, band, 'member', { language });
    const follower = await openApp({ account: member, ...device });
    await follower.getByRole('tab', { name: t('playlists.title') }).click();
    await clickButton(follower, /Sunday evening/);
    await follower.getByTestId('playlistEntry').first().click();
    await captureScreen(follower, `${name}-playlist-song`);
    await clickButton(follower, t('live.banner.join'));
    await getActiveSection(follower).waitFor();
    await captureScreen(follower, `${name}-live-follower`);
  });
}
