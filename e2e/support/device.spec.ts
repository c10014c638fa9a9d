import { expect } from '@playwright/test';

import { openDevice, waitForDevice } from './device';
import { test } from './fixtures';

const FILE_PATH = '/documents/example.txt';

function requestHealthStatus() {
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    request.onload = () => resolve(request.status);
    request.onerror = () => resolve('network error');
    request.open('GET', `${window.kvintaDevice.apiUrl}/health`);
    request.send();
  });
}

test('a preview tab keeps its files across a reload', async ({ openApp }) => {
  const page = await openApp();
  await page.evaluate(path => window.kvintaDevice.fileSystem.writeFile(path, 'text'), FILE_PATH);

  await page.reload();
  await waitForDevice(page);

  const text = await page.evaluate(
    path => window.kvintaDevice.fileSystem.readFile(path),
    FILE_PATH,
  );
  expect(text).toBe('text');
});

test('a second preview tab has none of the files of the first', async ({ openApp }) => {
  const page = await openApp();
  await page.evaluate(path => window.kvintaDevice.fileSystem.writeFile(path, 'text'), FILE_PATH);

  const secondPage = await openDevice(page.context(), {});

  const paths = await secondPage.evaluate(() => window.kvintaDevice.fileSystem.listFilePaths());
  expect(paths).not.toContain(FILE_PATH);
});

test('the offline switch of the dev panel fails the requests of the app', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/');
  const appElement = page.frameLocator('iframe').getByRole('button').first();
  expect(await appElement.evaluate(requestHealthStatus)).toBe(200);

  await page.getByRole('switch', { name: 'Offline' }).check();

  await expect.poll(() => appElement.evaluate(requestHealthStatus)).toBe('network error');
});
