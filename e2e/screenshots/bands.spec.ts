import { createAccount, createBand, createMember } from '../support';
import { startSessionWithSong } from '../support/projector';
import { captureScreen, expect, test } from '../support/screenshots';

test('band picker without bands', async ({ language, openApp, t }) => {
  const page = await openApp({ account: await createAccount({ language }) });
  await expect(page.getByText(t('bands.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'bands-empty');

  await page.getByRole('button', { name: t('bands.createBand') }).click();
  await captureScreen(page, 'bands-create');
});

test('band picker as a screen and as a sheet', async ({ account, band, openApp, t }) => {
  await startSessionWithSong(account, band, '{section: Verse}\n[G]Hello');
  await createBand(account, 'Mládežnícky zbor pri Kostole svätého Michala');
  const page = await openApp({ account });
  await expect(page.getByText('Evening Team')).toBeVisible();
  await captureScreen(page, 'bands-picker');

  await page.getByText('Evening Team').click();
  await page.getByLabel(t('bands.switchBand', { name: 'Evening Team' })).click();
  await captureScreen(page, 'bands-sheet');

  await page.getByRole('button', { name: t('bands.joinWithCode') }).click();
  await page.getByLabel(t('bands.inviteCode')).fill('7KQM 42XD');
  await page.getByRole('button', { name: t('bands.join'), exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'bands-join');
});

test('band admin', async ({ account, band, openApp, t }) => {
  await createMember(account, band, 'leader');
  await createMember(account, band, 'member', { displayName: 'Tereza Nováková-Šťastná' });
  const page = await openApp({ account });
  await page.getByRole('tab', { name: t('settings.title') }).click();
  await page.getByLabel(`${t('settings.band')}, ${band.name}`).click();

  await page.getByRole('button', { name: t('bandAdmin.invites.new') }).click();
  await captureScreen(page, 'band-admin-invite');

  await page.getByRole('button', { name: t('bandAdmin.invites.create') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'band-admin');

  await page.getByRole('button', { name: 'Ján Polák' }).click();
  await captureScreen(page, 'band-admin-member');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: account.displayName }).click();
  await page.getByText(t('bandAdmin.roleDescriptions.member')).last().click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'band-admin-last-admin');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('bandAdmin.delete.action') }).click();
  await captureScreen(page, 'band-admin-delete');
});
