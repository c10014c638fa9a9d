import type { Page } from '@playwright/test';

import {
  createAccount,
  createMember,
  createSong,
  expect,
  listBands,
  requestJson,
  sendRequest,
  setForeground,
  test,
} from './support';
import { getChoice, openSong } from './support/songView';

async function openBandAdmin(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByLabel(/^Band, /).click();
}

test('acceptance 2: an invited member sees the songs and no edit buttons', async ({
  account,
  band,
  openApp,
}) => {
  const song = await createSong(account, band);
  const adminPage = await openApp({ account });
  await openBandAdmin(adminPage);
  await adminPage.getByRole('button', { name: 'New invite code' }).click();
  await adminPage.getByRole('button', { name: 'Create code' }).click();
  const code = await adminPage.getByTestId('inviteCode').innerText();

  const memberPage = await openApp({ account: await createAccount() });
  await memberPage.getByRole('button', { name: 'Join with code' }).click();
  await memberPage.getByLabel('Invite code').fill(code.toLowerCase());
  await memberPage.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(memberPage.getByText(song.title)).toBeVisible();
  await expect(memberPage.getByRole('button', { name: 'New song' })).toBeHidden();
  await openSong(memberPage, song.title);
  await memberPage.getByRole('button', { name: 'More' }).click();
  await expect(memberPage.getByRole('dialog')).not.toContainText('Edit');
});

test('acceptance 12: the only admin cannot demote themselves', async ({
  account,
  band,
  openApp,
}) => {
  const page = await openApp({ account });
  await openBandAdmin(page);

  await page.getByRole('button', { name: '(you)' }).click();
  await page.getByRole('radio', { name: /^Member/ }).click();

  await expect(page.getByRole('alert')).toContainText('A band needs at least one admin');
  expect(await listBands(account)).toMatchObject([{ id: band.id, role: 'admin' }]);
});

test('resets a password with the code from the e-mail', async ({ account, band, openApp }) => {
  const page = await openApp();
  await page.getByLabel('E-mail').fill(` ${account.email.toUpperCase()}`);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  const mailPath = `/dev/mail?to=${account.email}`;
  await expect.poll(async () => (await sendRequest(account, 'GET', mailPath)).ok).toBe(true);
  const { text } = await requestJson<{ text: string }>(account, 'GET', mailPath);

  await page.getByLabel('Code from the e-mail').fill(String(text.match(/\d{4} ?\d{4}/)));
  await page.getByLabel('New password').fill('a new password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByLabel(`Switch band: ${band.name}`)).toBeVisible();
});

test('removes the songs from the phone of a removed member', async ({ account, band, openApp }) => {
  const song = await createSong(account, band);
  const member = await createMember(account, band, 'member');
  const memberPage = await openApp({ account: member });
  await openSong(memberPage, song.title);
  const adminPage = await openApp({ account });
  await openBandAdmin(adminPage);

  await adminPage.getByRole('button', { name: member.displayName }).click();
  await adminPage.getByRole('button', { name: 'Remove from band' }).click();
  await adminPage.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(adminPage.getByText('Members · 1')).toBeVisible();
  await setForeground(memberPage, false);
  await setForeground(memberPage, true);

  await expect(memberPage.getByText('Create or join a band')).toBeVisible();
  await expect
    .poll(() => memberPage.evaluate(() => window.kvintaDevice.fileSystem.listFilePaths().join()))
    .not.toContain(band.id);
});

test('carries the settings to another phone', async ({ account, band, openApp }) => {
  const page = await openApp({ account });
  await page.getByRole('tab', { name: 'Settings' }).click();
  const update = page.waitForResponse(response => response.request().method() === 'PATCH');

  await getChoice(page, 'Slovenčina').click();

  await expect(page.getByRole('tab', { name: 'Nastavenia' })).toBeVisible();
  await update;
  const otherPage = await openApp({ account });
  await expect(otherPage.getByLabel(`Prepnúť kapelu: ${band.name}`)).toBeVisible();
});
