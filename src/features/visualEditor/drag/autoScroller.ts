import { createRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { getScrollVelocity } from './geometry';

export interface AutoScroller {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  getOffset(): number;
  getViewportHeight(): number;
  /** Scrolls while `pointerY` stays near an edge of the viewport. */
  trackPointer(pointerY: number): void;
  stopScrolling(): void;
}

// A drag from the palette crosses the bottom edge, which must not scroll.
const SCROLL_DELAY_MS = 300;
const FRAME_INTERVAL_MS = 16;

export function createAutoScroller(onScrolled: () => void, onResized: () => void): AutoScroller {
  const ref = createRef<ScrollView>();
  const layout = { offset: 0, contentHeight: 0, viewportHeight: 0 };
  let velocity = 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scrollOneFrame(): void {
    const maxOffset = layout.contentHeight - layout.viewportHeight;
    layout.offset = Math.max(0, Math.min(maxOffset, layout.offset + velocity * FRAME_INTERVAL_MS));
    ref.current?.scrollTo({ y: layout.offset, animated: false });
    timeoutId = setTimeout(scrollOneFrame, FRAME_INTERVAL_MS);
    onScrolled();
  }

  function stopScrolling(): void {
    if (timeoutId !== undefined) clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  return {
    scrollViewProps: {
      ref,
      scrollEventThrottle: FRAME_INTERVAL_MS,
      onLayout: ({ nativeEvent }) => {
        layout.viewportHeight = nativeEvent.layout.height;
        onResized();
      },
      onContentSizeChange: (_width, height) => {
        layout.contentHeight = height;
        onResized();
      },
      onScroll: ({ nativeEvent }) => {
        // The events of `scrollTo` arrive late and would move the offset back.
        if (timeoutId !== undefined) return;
        layout.offset = nativeEvent.contentOffset.y;
        onScrolled();
      },
    },
    getOffset: () => layout.offset,
    getViewportHeight: () => layout.viewportHeight,
    trackPointer(pointerY) {
      velocity = getScrollVelocity(pointerY, layout.viewportHeight);
      if (velocity === 0) stopScrolling();
      else timeoutId ??= setTimeout(scrollOneFrame, SCROLL_DELAY_MS);
    },
    stopScrolling,
  };
}
