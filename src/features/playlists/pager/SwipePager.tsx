import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { timings } from '../../../theme';
import { PagerPage } from './PagerPage';

interface SwipePagerProps {
  /** Each page needs a stable key. Only the current page and its neighbors are mounted. */
  pages: ReactElement[];
  index: number;
  onIndexChange: (index: number) => void;
}

const ACTIVATION_DISTANCE_PT = 16;
const MOMENTUM_SECONDS = 0.25;
const PAGE_CHANGE_WIDTH_FRACTION = 0.3;

export function SwipePager({ pages, index, onIndexChange }: SwipePagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const scrollIndex = useSharedValue(index);
  const pageKey = pages[index]?.key;
  const previousPage = useRef({ index, pageKey });
  // Reruns the effect after each swipe, which returns to `index` if the owner did not change it.
  const [swipeCount, setSwipeCount] = useState(0);
  const firstIndex = Math.max(0, index - 1);
  const lastIndex = Math.min(pages.length - 1, index + 1);

  useLayoutEffect(() => {
    const distance = Math.abs(index - previousPage.current.index);
    const isReordered = distance > 0 && pageKey === previousPage.current.pageKey;
    scrollIndex.set(isReordered || distance > 1 ? index : withTiming(index, timings.medium));
    previousPage.current = { index, pageKey };
  }, [index, pageKey, scrollIndex, swipeCount]);

  function finishSwipe(targetIndex: number): void {
    onIndexChange(targetIndex);
    setSwipeCount(count => count + 1);
  }

  const panGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT],
    failOffsetY: [-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT],
    onUpdate: event => {
      'worklet';
      scrollIndex.set(clamp(scrollIndex.get() - event.changeX / width, firstIndex, lastIndex));
    },
    onDeactivate: event => {
      'worklet';
      const distance = event.translationX + event.velocityX * MOMENTUM_SECONDS;
      const step =
        Math.abs(distance) > width * PAGE_CHANGE_WIDTH_FRACTION ? -Math.sign(distance) : 0;
      const targetIndex = clamp(index + step, firstIndex, lastIndex);
      scrollIndex.set(withTiming(targetIndex, timings.medium));
      if (targetIndex !== index) scheduleOnRN(finishSwipe, targetIndex);
    },
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.viewport}>
        {pages.slice(firstIndex, lastIndex + 1).map((page, offset) => (
          <PagerPage
            key={page.key}
            index={firstIndex + offset}
            isCurrent={page.key === pageKey}
            scrollIndex={scrollIndex}
            firstIndex={firstIndex}
            lastIndex={lastIndex}
          >
            {page}
          </PagerPage>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
