import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  type Chart,
  createDisplayChart,
  type DisplayChart,
  type DisplayOptions,
} from '../../chart';
import { useColors } from '../../theme';
import { ChartSectionView } from './ChartSectionView';
import { createChartStyles, getLineHeightEm } from './chartStyles';
import type { SetRowHeight } from './scrollController';
import { isPlayableSection } from './sectionFocus';

interface ChartSectionsProps {
  chart: Chart;
  options: DisplayOptions;
  textSize: number;
  topLineIndex: number;
  setRowHeight: SetRowHeight;
  activeSectionId: string | null;
  onSectionPress?: (sectionId: string) => void;
}

/** The last line that can be visible, assuming that no line wraps. */
function getBottomLineIndex(chart: DisplayChart, topLineIndex: number, heightEm: number): number {
  let remainingEm = heightEm;
  for (const line of chart.sections.flatMap(section => section.lines)) {
    if (line.lineIndex < topLineIndex || line.type !== 'lyrics') continue;
    const hasChords = line.segments.some(segment => segment.label.length > 0);
    remainingEm -= getLineHeightEm(hasChords);
    if (remainingEm <= 0) return line.lineIndex;
  }
  return Infinity;
}

/** Updates the visible sections first, so a key tap is painted as fast in a long song. */
export function ChartSections({
  chart,
  options,
  textSize,
  topLineIndex,
  setRowHeight,
  activeSectionId,
  onSectionPress,
}: ChartSectionsProps): ReactElement[] {
  const colors = useColors();
  const windowHeight = useWindowDimensions().height;
  const styles = useMemo(() => createChartStyles(textSize, colors), [textSize, colors]);
  const activeStyles = useMemo(
    () => createChartStyles(textSize, { ...colors, background: colors.accentSurface }),
    [textSize, colors],
  );
  const displayChart = useMemo(() => createDisplayChart(chart, options), [chart, options]);
  const deferredStyles = useDeferredValue(styles);
  const deferredSections = useDeferredValue(displayChart).sections;
  const hasNewBody = useDeferredValue(chart) !== chart;

  const bottomLineIndex = getBottomLineIndex(displayChart, topLineIndex, windowHeight / textSize);

  return displayChart.sections.map((section, index) => {
    const isVisible = section.lineEnd > topLineIndex && section.lineStart <= bottomLineIndex;
    const deferredSection = isVisible || hasNewBody ? undefined : deferredSections[index];
    const isActive = section.id === activeSectionId;
    const inactiveStyles = deferredSection ? deferredStyles : styles;
    return (
      <ChartSectionView
        key={section.id}
        section={deferredSection ?? section}
        styles={isActive ? activeStyles : inactiveStyles}
        isActive={isActive}
        onPress={isPlayableSection(section) ? onSectionPress : undefined}
        notation={options.notation}
        setRowHeight={setRowHeight}
      />
    );
  });
}
