import { useCallback, useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { findScrollAnchor, getAnchorOffset, type ScrollAnchor } from './scrollAnchor';

export type SetRowHeight = (rowId: number, height: number) => void;

interface ScrollAnchorHandlers {
  scrollViewRef: RefObject<ScrollView | null>;
  topRowId: number;
  setRowHeight: SetRowHeight;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleDragStart: () => void;
}

// Scroll events this soon after a reflow come from the reflow itself, not from the user.
const REFLOW_DURATION_MS = 250;

/** Keeps the top visible row in place. `layoutKey` changes with anything that reflows the rows. */
export function useScrollAnchor(layoutKey: string): ScrollAnchorHandlers {
  const scrollViewRef = useRef<ScrollView>(null);
  const rowHeights = useRef(new Map<number, number>());
  const anchor = useRef<ScrollAnchor | null>(null);
  const [topRowId, setTopRowId] = useState(0);
  const reflowEndMs = useRef(0);
  const frameId = useRef<number | null>(null);

  useLayoutEffect(() => {
    if (anchor.current) reflowEndMs.current = Date.now() + REFLOW_DURATION_MS;
  }, [layoutKey]);

  useEffect(
    () => () => {
      if (frameId.current !== null) cancelAnimationFrame(frameId.current);
      frameId.current = null;
      anchor.current = null;
    },
    [],
  );

  const setRowHeight = useCallback<SetRowHeight>((rowId, height) => {
    if (rowHeights.current.get(rowId) === height) return;
    rowHeights.current.set(rowId, height);
    if (!anchor.current) return;

    reflowEndMs.current = Date.now() + REFLOW_DURATION_MS;
    frameId.current ??= requestAnimationFrame(() => {
      frameId.current = null;
      if (!anchor.current) return;
      const y = getAnchorOffset(rowHeights.current, anchor.current);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }, []);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (Date.now() < reflowEndMs.current) return;
    anchor.current = findScrollAnchor(rowHeights.current, nativeEvent.contentOffset.y);
    setTopRowId(anchor.current?.rowId ?? 0);
  }

  function handleDragStart(): void {
    reflowEndMs.current = 0;
  }

  return { scrollViewRef, topRowId, setRowHeight, handleScroll, handleDragStart };
}
