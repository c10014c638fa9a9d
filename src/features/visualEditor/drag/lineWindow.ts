import { createStore, type StoreApi } from 'zustand';

import { type LayoutRegistry, measureViews, type RegisteredLine } from './layoutRegistry';

/** Each syllable is a view, so only the lines near the viewport mount theirs. */
export interface LineWindow {
  /** Has no entry for a line that has not been measured. */
  store: StoreApi<{ isMountedByLine: Map<RegisteredLine, boolean> }>;
  /** `top` and `bottom` bound the viewport. `keepsLines` protects the source of a drag. */
  updateWindow(top: number, bottom: number, keepsLines: boolean): Promise<void>;
}

const WINDOW_MARGIN_PT = 400;

export function createLineWindow({ lines, contentRef }: LayoutRegistry): LineWindow {
  const store = createStore(() => ({ isMountedByLine: new Map<RegisteredLine, boolean>() }));

  async function updateWindow(top: number, bottom: number, keepsLines: boolean): Promise<void> {
    const measuredLines = await measureViews(lines, contentRef.current);
    const isMountedByLine = new Map<RegisteredLine, boolean>();
    for (const { value: line, rect } of measuredLines) {
      const isNear =
        rect.y + rect.height > top - WINDOW_MARGIN_PT && rect.y < bottom + WINDOW_MARGIN_PT;
      isMountedByLine.set(line, isNear || (keepsLines && line.cells.size > 0));
    }
    store.setState({ isMountedByLine });
  }

  return { store, updateWindow };
}
