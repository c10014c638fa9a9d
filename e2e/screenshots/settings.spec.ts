import { captureScreen, test } from '../support/screenshots';

test('settings and account', async ({ account, openApp, t }) => {
  const page = await openApp({ account });
  await page.getByRole('tab', { name: t('settings.title') }).click();
  await captureScreen(page, 'settings');

  await page.getByLabel(`${t('settings.account')}, `).click();
  await captureScreen(page, 'account');

  await page.getByRole('button', { name: t('settings.deleteAccount.action') }).click();
  await captureScreen(page, 'account-delete');
});
