import { createAccount, createBand } from '../support';
import { captureScreen, expect, test } from '../support/screenshots';

test('songs tab and search', async ({ account, openApp, t }) => {
  const page = await openApp({ account });
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'songs');

  await page.getByRole('searchbox').fill('milost');
  await captureScreen(page, 'songs-search');

  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText(t('songs.noResultsTitle'))).toBeVisible();
  await captureScreen(page, 'songs-no-results');
});

test('songs tab while loading, failed and empty', async ({ language, openApp, t }) => {
  const account = await createAccount({ language });
  const page = await openApp({ account });
  await expect(page.getByText(t('bands.emptyTitle'))).toBeVisible();
  await createBand(account, 'Evening Team');

  await page.route('**/songs?*', () => undefined);
  await page.reload();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'songs-loading');

  await page.route('**/songs?*', route => route.abort());
  await page.reload();
  await expect(page.getByText(t('songs.loadFailed'))).toBeVisible();
  await captureScreen(page, 'songs-error');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText(t('songs.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'songs-empty');
});
