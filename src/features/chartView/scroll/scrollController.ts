import type { NativeScrollEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { findScrollAnchor, getAnchorOffset, type ScrollAnchor } from './scrollAnchor';
import type { AnimatedScroll } from './useAnimatedScroll';

export type SetRowHeight = (rowId: number, height: number) => void;

/** Keeps one row at the top of the viewport while the rows change their heights. */
export interface ScrollController {
  setRowHeight: SetRowHeight;
  /** Rows that are not measured yet move the view as their heights arrive. */
  scrollToRow: (rowId: number) => void;
  setContentHeight: (height: number) => void;
  /** Returns false if the content is already at its end in that direction. */
  scrollByPage: (direction: 1 | -1, viewportHeight: number) => boolean;
  expectReflow: () => void;
  /** Returns whether the user caused the event. */
  trackScroll: (event: NativeScrollEvent) => boolean;
  startDrag: () => void;
  reset: () => void;
}

// Scroll events this soon after a reflow or an animation come from it, not from the user.
const REFLOW_DURATION_MS = 250;
const OFFSET_TOLERANCE_PT = 2;
// The rest stays visible, so that the line being played is not lost.
const PAGE_VIEWPORT_FRACTION = 0.7;

export function createScrollController(
  { scrollViewRef, animateScroll, stopScroll }: AnimatedScroll,
  onTopRowChange: (rowId: number) => void,
): ScrollController {
  const rowHeights = new Map<number, number>();
  let anchor: ScrollAnchor | null = null;
  let offset = 0;
  let contentHeight = 0;
  let isAnimating = false;
  let reflowEndMs = 0;
  let frameId: number | null = null;

  function setAnchor(nextAnchor: ScrollAnchor | null): void {
    anchor = nextAnchor;
    onTopRowChange(anchor?.rowId ?? 0);
  }

  function getTargetOffset(): number {
    return anchor ? getAnchorOffset(rowHeights, anchor) : 0;
  }

  function expectReflow(): void {
    if (anchor) reflowEndMs = Date.now() + REFLOW_DURATION_MS;
  }

  function stopAnimation(): void {
    isAnimating = false;
    stopScroll();
  }

  function restoreAnchor(): void {
    frameId = null;
    if (!anchor) return;
    stopAnimation();
    expectReflow();
    offset = getTargetOffset();
    scrollViewRef.current?.scrollTo({ y: offset, animated: false });
  }

  function setRowHeight(rowId: number, height: number): void {
    if (rowHeights.get(rowId) === height) return;
    rowHeights.set(rowId, height);
    if (!anchor) return;
    expectReflow();
    frameId ??= requestAnimationFrame(restoreAnchor);
  }

  function scrollToAnchor(nextAnchor: ScrollAnchor | null): void {
    setAnchor(nextAnchor);
    isAnimating = true;
    animateScroll(offset, getTargetOffset(), () => {
      isAnimating = false;
      expectReflow();
    });
  }

  function scrollByPage(direction: 1 | -1, viewportHeight: number): boolean {
    const maxOffset = Math.max(0, contentHeight - viewportHeight);
    // A press during an animation continues from the animation's target.
    const startOffset = Math.min(isAnimating ? getTargetOffset() : offset, maxOffset);
    const distance = direction * viewportHeight * PAGE_VIEWPORT_FRACTION;
    const endOffset = clamp(startOffset + distance, 0, maxOffset);
    if (Math.abs(endOffset - startOffset) <= OFFSET_TOLERANCE_PT) return false;
    scrollToAnchor(findScrollAnchor(rowHeights, endOffset));
    return true;
  }

  function trackScroll(event: NativeScrollEvent): boolean {
    offset = event.contentOffset.y;
    if (isAnimating || Date.now() < reflowEndMs) return false;
    const maxOffset = Math.max(0, event.contentSize.height - event.layoutMeasurement.height);
    const expectedOffset = Math.min(getTargetOffset(), maxOffset);
    if (Math.abs(offset - expectedOffset) <= OFFSET_TOLERANCE_PT) return false;
    setAnchor(findScrollAnchor(rowHeights, offset));
    return true;
  }

  function startDrag(): void {
    stopAnimation();
    reflowEndMs = 0;
  }

  function reset(): void {
    if (frameId !== null) cancelAnimationFrame(frameId);
    frameId = null;
    anchor = null;
  }

  return {
    setRowHeight,
    scrollToRow: rowId => scrollToAnchor({ rowId, hiddenFraction: 0 }),
    setContentHeight: height => {
      contentHeight = height;
    },
    scrollByPage,
    expectReflow,
    trackScroll,
    startDrag,
    reset,
  };
}
