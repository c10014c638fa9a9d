import { captureScreen, expect, test } from '../support/screenshots';

test('monitor mix', async ({ account, openApp, t }) => {
  const page = await openApp({ account });
  const mixerButton = page.getByRole('button', { name: 'Main hall' });
  await page.getByRole('tab', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: t('mixer.title') }).click();
  await expect(mixerButton).toBeVisible();
  await captureScreen(page, 'mixer-search');

  await mixerButton.click();
  await expect(page.getByText(t('mixer.chooseBus'))).toBeVisible();
  await captureScreen(page, 'mixer-buses');

  await page.getByRole('radio', { name: 'Keys in-ear' }).click();
  await expect(page.getByRole('slider', { name: 'Lead vocal' })).toBeEnabled();
  await captureScreen(page, 'mixer');

  await page.evaluate(() => window.kvintaDevice.mixerClient.mixer.setResponding(false));
  await expect(page.getByText(t('mixer.reconnecting'))).toBeVisible();
  await captureScreen(page, 'mixer-timeout');

  await mixerButton.click();
  await expect(page.getByText(t('mixer.notFound'))).toBeVisible();
  await page.getByRole('button', { name: t('mixer.address.enter') }).click();
  await captureScreen(page, 'mixer-address');

  await page.getByRole('button', { name: t('mixer.address.connect') }).click();
  await expect(page.getByText(t('mixer.notResponding'))).toBeVisible();
  await captureScreen(page, 'mixer-error');
});
