import { useEffect, useLayoutEffect, useState } from 'react';

import { createScrollController, type ScrollController } from './scrollController';
import { type AnimatedScroll, useAnimatedScroll } from './useAnimatedScroll';

interface AnchoredScroll {
  scrollViewRef: AnimatedScroll['scrollViewRef'];
  topRowId: number;
  controller: ScrollController;
}

/** Keeps the top visible row in place. `layoutKey` changes with anything that reflows the rows. */
export function useScrollAnchor(layoutKey: string): AnchoredScroll {
  const scroll = useAnimatedScroll();
  const [topRowId, setTopRowId] = useState(0);
  const [controller] = useState(() => createScrollController(scroll, setTopRowId));

  useLayoutEffect(() => controller.expectReflow(), [controller, layoutKey]);
  useEffect(() => controller.reset, [controller]);

  return { scrollViewRef: scroll.scrollViewRef, topRowId, controller };
}
