import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { type DisplayOptions, type Notation, parseChart } from '../../chart';
import { usePlatform } from '../../platform';
import { layoutStyles, sizes, spacing } from '../../theme';
import { useUser } from '../auth';
import { ChartSections } from './ChartSections';
import { MeasuredRow } from './MeasuredRow';
import { useScrollAnchor } from './useScrollAnchor';

interface ChartViewProps {
  song: { body: string; notation: Notation };
  options: DisplayOptions;
  /** Scrolls with the chart. */
  header: ReactNode;
}

// The other rows use their line index, which starts at 0.
const HEADER_ROW_ID = -1;
const SCROLL_EVENT_INTERVAL_MS = 16;

/** The scrolling chart. Keeps the screen awake while it is mounted. */
export function ChartView({ song, options, header }: ChartViewProps): ReactElement {
  const { wakeLock } = usePlatform();
  const textSize = useUser(user => user.textSize);
  const windowWidth = useWindowDimensions().width;
  const chart = useMemo(() => parseChart(song.body, song.notation), [song.body, song.notation]);
  const layoutKey = JSON.stringify([options, textSize, windowWidth]);
  const { scrollViewRef, topRowId, setRowHeight, handleScroll, handleDragStart } =
    useScrollAnchor(layoutKey);

  useEffect(() => wakeLock.acquire(), [wakeLock]);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="chart"
      style={layoutStyles.fill}
      contentContainerStyle={styles.content}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={handleScroll}
      onScrollBeginDrag={handleDragStart}
    >
      <MeasuredRow rowId={HEADER_ROW_ID} setRowHeight={setRowHeight}>
        {header}
      </MeasuredRow>
      <ChartSections
        chart={chart}
        textSize={textSize}
        setRowHeight={setRowHeight}
        options={options}
        topLineIndex={topRowId}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xxxl },
});
