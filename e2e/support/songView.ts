import { expect, type Locator, type Page } from '@playwright/test';

export const LONG_PRESS_MS = 700;

export function getChoice(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export async function openSong(page: Page, title: string): Promise<void> {
  await page.getByText(title, { exact: true }).click();
  await expect(page.getByTestId('lyric').first()).toBeVisible();
}
