import { randomUUID } from 'node:crypto';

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
