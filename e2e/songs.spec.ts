import { randomUUID } from 'node:crypto';

import { createSong, expect, getSong, listSongs, test } from './support';
import { getChoice, openSong } from './support/songView';

const HELLO_BODY = '{section: Verse}\n[G]Hello [D]world';

test('acceptance 1: a new account creates a band and is its admin', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Anna');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(`${randomUUID()}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('Create or join a band')).toBeVisible();

  await page.getByRole('button', { name: 'Create a band' }).click();
  await page.getByLabel('Band name').fill('Evening Team');
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByLabel('Switch band').click();

  await expect(
    page.getByRole('dialog').getByRole('button', { name: 'Evening Team' }),
  ).toContainText('Admin');
});

test('acceptance 3: a saved song shows each chord above its word', async ({
  account,
  band,
  openApp,
}) => {
  const page = await openApp({ account });
  await page.getByRole('button', { name: 'New song' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Greeting');
  await page.getByRole('textbox', { name: 'Lyrics and chords' }).fill(HELLO_BODY);

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('chord')).toHaveText(['G', 'D']);
  for (const [index, word] of ['Hello', 'world'].entries()) {
    const chordBox = await page.getByTestId('chord').nth(index).boundingBox();
    const wordBox = await page.getByTestId('lyric').filter({ hasText: word }).boundingBox();
    expect(chordBox?.x).toBeCloseTo(Number(wordBox?.x), 0);
    expect(chordBox?.y).toBeLessThan(Number(wordBox?.y));
  }
  await expect.poll(() => listSongs(account, band)).toMatchObject([{ body: HELLO_BODY }]);
});

test('acceptance 4: transposing changes the display and sends no write', async ({
  account,
  band,
  openApp,
}) => {
  const song = await createSong(account, band, { key: 'G', body: HELLO_BODY });
  const page = await openApp({ account });
  const requestMethods: string[] = [];
  page.on('request', request => requestMethods.push(request.method()));
  await openSong(page, song.title);

  await getChoice(page, 'A').click();

  await expect(page.getByTestId('chord')).toHaveText(['A', 'E']);
  // A sync requests /sync-state only after it has sent every queued write.
  await Promise.all([page.waitForResponse('**/sync-state'), page.reload()]);
  expect(new Set(requestMethods)).toEqual(new Set(['GET']));
  expect(await getSong(account, song.id)).toEqual(song);
});

test('acceptance 5: the Nashville toggle shows scale degrees', async ({
  account,
  band,
  openApp,
}) => {
  const song = await createSong(account, band, { key: 'G', body: HELLO_BODY });
  const page = await openApp({ account });
  await openSong(page, song.title);

  await page.getByLabel('Nashville numbers').click();

  await expect(page.getByTestId('chord')).toHaveText(['1', '5']);
});

test('acceptance 10: search ignores diacritics', async ({ account, band, openApp }) => {
  await createSong(account, band, { title: 'Ráno', body: '{section: Sloha}\nNová je mi[G]losť' });
  await createSong(account, band, { title: 'Večer' });
  const page = await openApp({ account });

  await page.getByRole('searchbox').fill('milost');

  await expect(page.getByRole('button', { name: 'Ráno' })).toContainText('Nová je milosť');
  await expect(page.getByText('Večer')).toBeHidden();
});
