import { captureScreen, expect, test } from '../support/screenshots';

test('sign in and sign up', async ({ openApp, t }) => {
  const page = await openApp();
  await expect(page.getByText(t('auth.tagline'))).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('button', { name: t('auth.createAccount') }).click();
  await captureScreen(page, 'sign-up');

  await page.getByRole('button', { name: t('auth.createAccount') }).click();
  await expect(page.getByText(t('auth.displayNameRequired'))).toBeVisible();
  await captureScreen(page, 'sign-up-errors');
});
