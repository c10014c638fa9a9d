import type { WebSocketRoute } from '@playwright/test';

import { expect, requestJson, test } from './support';
import { startSessionWithSong } from './support/projector';

test('shows markup in lyrics as text', async ({ account, band, page }) => {
  const lyrics = '<b>Glory</b> & <img src=x>';
  const session = await startSessionWithSong(account, band, `{section: Verse}\n[G]${lyrics}`);

  await page.goto(session.projectorUrl);

  await expect(page.getByTestId('slide')).toHaveText(lyrics);
});

test('fits a long section to the screen', async ({ account, band, page }) => {
  const lines = `${'over the hills and far away '.repeat(6)}\n`.repeat(16);
  const session = await startSessionWithSong(account, band, `{section: Verse}\n${lines}`);
  await page.setViewportSize({ width: 1280, height: 720 });

  await page.goto(session.projectorUrl);

  await expect(page.getByText('over the hills').first()).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByText('over the hills').last()).toBeInViewport({ ratio: 0.99 });
});

test('keeps the slide while it reconnects', async ({ account, band, page }) => {
  const session = await startSessionWithSong(account, band, '{section: Verse}\nMorning light');
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/socket\.io/, socket => {
    sockets.push(socket);
    if (sockets.length === 1) socket.connectToServer();
  });
  await page.goto(session.projectorUrl);
  await page.getByText('Morning light').waitFor();

  await sockets[0]?.close();

  await expect.poll(() => sockets.length).toBe(2);
  await expect(page.getByText('Morning light')).toBeVisible();
});

test('turns black when the session ends', async ({ account, band, page }) => {
  const session = await startSessionWithSong(account, band, '{section: Verse}\nMorning light');
  await page.goto(session.projectorUrl);
  await page.getByText('Morning light').waitFor();

  await requestJson(account, 'DELETE', `/playlists/${session.playlistId}`);

  await expect(page.locator('body')).toHaveText('', { useInnerText: true });
});

test('explains a wrong ID in the chosen language', async ({ account, page }) => {
  await page.goto(`${account.apiUrl}/projector`);
  await page.getByRole('button', { name: 'Slovenčina' }).click();

  await page.getByLabel('ID projektora').fill('zzz zzz');

  await expect(page.getByRole('alert')).toContainText('S týmto ID sa práve nehrá');
});
