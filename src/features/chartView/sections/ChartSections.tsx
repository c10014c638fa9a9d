import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Chart, createDisplayChart, type DisplayOptions } from '../../../chart';
import { durationsMs, useColors } from '../../../theme';
import type { ChartNotes } from '../../notes';
import { createChartStyles } from '../lines/chartStyles';
import type { SetRowHeight } from '../scroll/scrollController';
import { useDebouncedValue } from '../useDebouncedValue';
import { ChartSectionView } from './ChartSectionView';
import { isPlayableSection } from './sectionFocus';
import { type ChartViewport, getVisibleLineRange, mergeVisibleLines } from './visibleLines';

interface ChartSectionsProps {
  chart: Chart;
  options: DisplayOptions;
  notes: ChartNotes;
  textSize: number;
  viewport: ChartViewport;
  setRowHeight: SetRowHeight;
  activeSectionId: string | null;
  onSectionPress?: (sectionId: string) => void;
}

// Leaves the frames of the song icon's rotation, and of a quick next tap, to the visible lines.
const OFFSCREEN_DELAY_MS = durationsMs.long;

/** Updates the visible lines first, so a key tap is painted as fast in a long song. */
export function ChartSections({
  chart,
  options,
  notes,
  textSize,
  viewport,
  setRowHeight,
  activeSectionId,
  onSectionPress,
}: ChartSectionsProps): ReactElement {
  const colors = useColors();
  const styles = useMemo(() => createChartStyles(textSize, colors), [textSize, colors]);
  const activeStyles = useMemo(
    () => createChartStyles(textSize, { ...colors, background: colors.accentSurface }),
    [textSize, colors],
  );
  const current = useMemo(
    () => ({ ...createDisplayChart(chart, options), chart, styles, notation: options.notation }),
    [chart, options, styles],
  );
  const delayed = useDebouncedValue(current, OFFSCREEN_DELAY_MS);
  const offscreen = delayed.chart === chart ? delayed : current;
  const range = getVisibleLineRange(current, viewport);

  const sectionViews = current.sections.map((section, index) => {
    const isVisible =
      section.lineEnd > range.firstLineIndex && section.lineStart <= range.lastLineIndex;
    const source = isVisible ? current : offscreen;
    const offscreenSection = offscreen.sections[index] ?? section;
    const isActive = section.id === activeSectionId;
    return (
      <ChartSectionView
        key={section.id}
        section={isVisible ? mergeVisibleLines(section, offscreenSection, range) : offscreenSection}
        styles={isActive ? activeStyles : source.styles}
        notation={source.notation}
        notes={notes}
        isActive={isActive}
        onPress={isPlayableSection(section) ? onSectionPress : undefined}
        setRowHeight={setRowHeight}
      />
    );
  });
  return <View style={listStyles.sections}>{sectionViews}</View>;
}

const listStyles = StyleSheet.create({
  // Full-width items of a wrapping row keep their cached layout when another section changes.
  sections: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
});
