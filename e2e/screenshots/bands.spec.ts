import { createAccount, createBand } from '../support';
import { captureScreen, expect, test } from '../support/screenshots';

test('band picker without bands', async ({ language, openApp, t }) => {
  const page = await openApp({ account: await createAccount({ language }) });
  await expect(page.getByText(t('bands.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'bands-empty');

  await page.getByRole('button', { name: t('bands.createBand') }).click();
  await captureScreen(page, 'bands-create');
});

test('band picker as a screen and as a sheet', async ({ account, openApp, t }) => {
  await createBand(account, 'Mládežnícky zbor pri Kostole svätého Michala');
  const page = await openApp({ account });
  await expect(page.getByText('Evening Team')).toBeVisible();
  await captureScreen(page, 'bands-picker');

  await page.getByText('Evening Team').click();
  await page.getByLabel(t('bands.switchBand', { name: 'Evening Team' })).click();
  await captureScreen(page, 'bands-sheet');
});
