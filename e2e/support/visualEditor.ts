import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getChoice, openSong } from './songView';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const DRAG_ACTIVATION_MS = 300;
// The caret is above the pointer, so users hold the pointer just below a syllable.
const POINTER_DISTANCE_PT = 16;

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function getBox(locator: Locator): Promise<Box> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator=${String(locator)} is not visible`);
  return box;
}

export async function openEditor(page: Page, t: TFunction, title: string): Promise<void> {
  await openSong(page, title);
  await getButton(page, t('common.more')).click();
  await getButton(page, t('chartView.edit')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function openVisualEditor(page: Page, t: TFunction, title: string): Promise<void> {
  await openEditor(page, t, title);
  await getChoice(page, t('editor.tabs.visual')).click();
}

/** Long-presses `source` and keeps the mouse button down. */
export async function startDrag(source: Locator): Promise<void> {
  await source.hover();
  await source.page().mouse.down();
  await source.page().waitForTimeout(DRAG_ACTIVATION_MS);
}

/** Moves the drag until its caret is at `cell`, and returns the pointer's y coordinate. */
export async function moveDragToCell(cell: Locator): Promise<number> {
  const { x, y, width, height } = await getBox(cell);
  const pointerY = y + height + POINTER_DISTANCE_PT;
  await cell.page().mouse.move(x + width / 2, pointerY, { steps: 2 });
  await expect(cell.getByTestId('cellCaret')).toBeVisible();
  return pointerY;
}

export async function dragChord(chord: Locator, cell: Locator): Promise<void> {
  await startDrag(chord);
  await moveDragToCell(cell);
  await cell.page().mouse.up();
}

interface Touchscreen {
  sendTouch(type: 'touchStart' | 'touchMove', x: number, y: number): Promise<unknown>;
  releaseTouch(): Promise<unknown>;
}

/** Playwright's own touchscreen only taps. */
export async function createTouchscreen(page: Page): Promise<Touchscreen> {
  const session = await page.context().newCDPSession(page);
  return {
    sendTouch: (type, x, y) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] }),
    releaseTouch: () =>
      session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}
