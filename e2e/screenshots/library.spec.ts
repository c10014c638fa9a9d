import type { Schemas } from '../../src/api';
import { listSongs, requestJson } from '../support';
import { captureScreen, expect, test } from '../support/screenshots';
import { getChoice } from '../support/songView';
import { getButton } from '../support/visualEditor';

test('library', async ({ account, band, openApp, t }) => {
  const page = await openApp({ account });
  await page.getByRole('tab', { name: t('library.title') }).click();
  await expect(page.getByText(t('library.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'library-empty');

  const songs = (await listSongs(account, band)).slice(0, 3);
  const createFolder = (name: string, parentId: string | null = null) =>
    requestJson<{ id: string }>(account, 'POST', '/folders', {
      name,
      parentId,
      songIds: songs.map(song => song.id),
    });
  const parent = await createFolder('Evening hymns');
  await Promise.all([
    createFolder('Advent', parent.id),
    createFolder('To learn', parent.id),
    createFolder('Weddings'),
  ]);
  await page.reload();
  await page.getByRole('tab', { name: t('library.title') }).click();
  await expect(page.getByText('Weddings')).toBeVisible();
  await captureScreen(page, 'library');

  await page.getByText('Evening hymns').click();
  await captureScreen(page, 'library-folder');

  await page.getByRole('button', { name: t('common.more') }).click();
  await captureScreen(page, 'library-menu');

  await page.getByRole('button', { name: t('library.removeSongs') }).click();
  await captureScreen(page, 'library-remove');

  await page.getByRole('button', { name: t('common.done') }).click();
  await page.getByRole('button', { name: songs[0]?.title }).click();
  await page.getByRole('button', { name: t('common.more') }).click();
  await page.getByRole('button', { name: t('library.addToFolder') }).click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'library-add');
});

test('new folder', async ({ account, openApp, t }) => {
  const name = 'Songs for weddings, baptisms and other family occasions';
  const page = await openApp({ account });
  await page.getByRole('tab', { name: t('library.title') }).click();
  await getButton(page, t('library.newFolder')).first().click();
  await page.getByLabel(t('library.folderName')).fill(name);
  await captureScreen(page, 'library-new-folder');

  await getButton(page, t('common.create')).click();
  await page.getByRole('button', { name }).click();
  await captureScreen(page, 'library-empty-folder');

  await getButton(page, t('playlists.addSongs')).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'library-song-picker');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('common.more')).click();
  await getButton(page, t('library.delete')).click();
  await expect(page.getByText(t('library.deleteTitle'))).toBeVisible();
  await captureScreen(page, 'library-delete');
});

test('shared database', async ({ account, openApp, t }) => {
  const { items } = await requestJson<{ items: { title: string }[] }>(
    account,
    'GET',
    '/songs?shared=1',
  );
  const page = await openApp({ account });
  const songRow = page.getByRole('button', { name: items[0]?.title });
  await getChoice(page, t('songs.sources.shared')).click();
  await expect(songRow).toBeVisible();
  await captureScreen(page, 'shared');

  await songRow.click();
  await page.getByRole('button', { name: t('common.more') }).click();
  await captureScreen(page, 'shared-menu');
});

test('empty shared database', async ({ account, openApp, t }) => {
  const page = await openApp({ account });
  const { items, revision } = await requestJson<Schemas['SongPage']>(
    account,
    'GET',
    '/songs?shared=1',
  );
  const json = { items: [], deletedIds: items.map(song => song.id), revision: revision + 1 };
  const syncState = await requestJson<Schemas['SyncState']>(account, 'GET', '/sync-state');
  await page.route('**/sync-state', route =>
    route.fulfill({ json: { ...syncState, sharedRevision: json.revision } }),
  );
  await page.route('**/songs?shared=*', route => route.fulfill({ json }));
  await page.reload();

  await getChoice(page, t('songs.sources.shared')).click();
  await expect(page.getByText(t('songs.sharedEmptyTitle'))).toBeVisible();
  await captureScreen(page, 'shared-empty');
});
