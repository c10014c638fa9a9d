import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { type Chart, createDisplayChart, type DisplayOptions } from '../../chart';
import { useColors } from '../../theme';
import { ChartLineView } from './ChartLineView';
import { createChartStyles } from './chartStyles';
import { MeasuredRow } from './MeasuredRow';
import { SectionHeading } from './SectionHeading';
import type { SetRowHeight } from './useScrollAnchor';

interface ChartSectionsProps extends DisplayOptions {
  chart: Chart;
  textSize: number;
  setRowHeight: SetRowHeight;
}

export const ChartSections = memo(function ChartSections({
  chart,
  textSize,
  setRowHeight,
  ...options
}: ChartSectionsProps): ReactElement[] {
  const colors = useColors();
  const styles = useMemo(() => createChartStyles(textSize, colors), [textSize, colors]);

  return createDisplayChart(chart, options).sections.map(section => (
    <View key={section.id}>
      {section.name !== '' && (
        <MeasuredRow key={section.lineStart} rowId={section.lineStart} setRowHeight={setRowHeight}>
          <SectionHeading name={section.name} />
        </MeasuredRow>
      )}
      {section.lines.map(line => (
        <MeasuredRow key={line.lineIndex} rowId={line.lineIndex} setRowHeight={setRowHeight}>
          <ChartLineView line={line} notation={options.notation} styles={styles} />
        </MeasuredRow>
      ))}
    </View>
  ));
});
