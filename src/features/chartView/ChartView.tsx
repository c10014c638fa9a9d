import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Song } from '../../api';
import { type DisplayOptions, parseChart } from '../../chart';
import { usePlatform } from '../../platform';
import { layoutStyles, sizes, spacing } from '../../theme';
import { useUser } from '../auth';
import { useChartNotes } from '../notes';
import { ChartPedalActions } from './ChartPedalActions';
import { MeasuredRow } from './scroll/MeasuredRow';
import { HEADER_ROW_ID } from './scroll/scrollAnchor';
import { useScrollAnchor } from './scroll/useScrollAnchor';
import { ChartSections } from './sections/ChartSections';
import { NotesRow } from './sections/NotesRow';
import { findFocusLineIndex, type SectionFocus } from './sections/sectionFocus';

interface ChartViewProps {
  song: Song;
  options: DisplayOptions;
  /** Scrolls with the chart. */
  header: ReactNode;
  focus?: SectionFocus;
  /** False for a pager's off-screen pages, which ignore the pedal. */
  isVisible?: boolean;
}

const SCROLL_EVENT_INTERVAL_MS = 16;

/** The scrolling chart, inside a NoteSheetsProvider. Keeps the screen awake while it is mounted. */
export function ChartView({
  song,
  options,
  header,
  focus,
  isVisible = true,
}: ChartViewProps): ReactElement {
  const { wakeLock } = usePlatform();
  const textSize = useUser(user => user.textSize);
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  const [heightPt, setHeightPt] = useState(windowHeight);
  const chart = useMemo(() => parseChart(song.body, song.notation), [song.body, song.notation]);
  const notes = useChartNotes(chart, { song, options });
  const layoutKey = JSON.stringify([options, textSize, windowWidth]);
  const { scrollViewRef, topRowId, controller } = useScrollAnchor(layoutKey);
  const { setRowHeight } = controller;
  const { sectionId = null, scrollKey = null, onSectionPress, onManualScroll } = focus ?? {};
  const focusRowId = findFocusLineIndex(chart, sectionId) ?? HEADER_ROW_ID;

  useEffect(() => wakeLock.acquire(), [wakeLock]);
  useEffect(() => {
    if (scrollKey !== null) controller.scrollToRow(focusRowId);
  }, [controller, focusRowId, scrollKey]);

  function scrollByPage(direction: 1 | -1): void {
    if (controller.scrollByPage(direction, heightPt)) onManualScroll?.();
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      testID="chart"
      style={layoutStyles.fill}
      contentContainerStyle={styles.content}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => {
        // A screen reader, a keyboard and a mouse wheel scroll without a drag.
        if (controller.trackScroll(nativeEvent)) onManualScroll?.();
      }}
      onScrollBeginDrag={controller.startDrag}
      onLayout={({ nativeEvent }) => setHeightPt(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => controller.setContentHeight(height)}
    >
      {isVisible && <ChartPedalActions onScroll={scrollByPage} />}
      <MeasuredRow rowId={HEADER_ROW_ID} setRowHeight={setRowHeight}>
        {header}
      </MeasuredRow>
      <NotesRow notes={notes} lineIndex={null} setRowHeight={setRowHeight} />
      <ChartSections
        chart={chart}
        notes={notes}
        textSize={textSize}
        setRowHeight={setRowHeight}
        options={options}
        viewport={{ topLineIndex: topRowId, heightPt, fontSizePt: textSize * fontScale }}
        activeSectionId={sectionId}
        onSectionPress={onSectionPress}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xxxl },
});
