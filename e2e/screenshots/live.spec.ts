import { createMember, listSongs, setConnected } from '../support';
import { expectText, getActiveSection, openStartSheet, submitStartSheet } from '../support/live';
import { buildSection, clickButton, createPlaylist, swipeChart } from '../support/playlists';
import { captureScreen, test } from '../support/screenshots';

const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };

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

test('landscape', async ({ account, band, openApp, language, t }) => {
  const device = { viewport: LANDSCAPE_VIEWPORT, safeAreaInsets: { top: 0, bottom: 21 } };
  const leader = await openApp({ account, ...device });
  await openStartSheet(leader, t);
  await submitStartSheet(leader, t);
  await captureScreen(leader, 'landscape-live-leader');
  const member = await createMember(account, band, 'member', { language });
  const follower = await openApp({ account: member, ...device });
  await clickButton(follower, t('live.banner.join'));
  await captureScreen(follower, 'landscape-live-follower');
});
