import { randomUUID } from 'node:crypto';

import { setForeground } from '../support';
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

test('reset password', async ({ openApp, t }) => {
  const page = await openApp();
  await page.getByLabel(t('auth.email')).fill(`${randomUUID().slice(0, 8)}@example.com`);
  await page.getByRole('button', { name: t('auth.forgotPassword') }).click();
  await captureScreen(page, 'reset-request');

  await page.getByRole('button', { name: t('auth.reset.sendCode') }).click();
  await expect(page.getByLabel(t('auth.reset.code'))).toBeVisible();
  await captureScreen(page, 'reset-confirm');
});

test('expired sign-in and migrated account', async ({ account, openApp, t }) => {
  const page = await openApp({ account });
  const refuseRequests = (url: string, status: number, code: string) =>
    page.route(url, route => route.fulfill({ status, json: { code, message: code } }));
  await page.getByRole('tab', { name: t('settings.title') }).waitFor();
  await refuseRequests(`${account.apiUrl}/**`, 401, 'not_authenticated');
  await setForeground(page, false);
  await setForeground(page, true);
  await expect(page.getByText(t('auth.tagline'))).toBeVisible();
  await captureScreen(page, 'sign-in-expired');

  await refuseRequests('**/auth/login', 403, 'password_reset_required');
  await page.getByLabel(t('auth.email')).fill(account.email);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(account.password);
  await page.getByRole('button', { name: t('auth.signIn') }).click();
  await expect(page.getByText(t('auth.reset.migratedIntro'))).toBeVisible();
  await captureScreen(page, 'reset-migrated');
});
