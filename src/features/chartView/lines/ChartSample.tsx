import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDisplayChart, parseChart } from '../../../chart';
import { useColors } from '../../../theme';
import { useUser } from '../../auth';
import { ChartLineView } from './ChartLineView';
import { createChartStyles } from './chartStyles';

const SAMPLE_OPTIONS = {
  writtenKey: 'G',
  displayKey: 'G',
  capo: 0,
  spelling: 'byKey',
  mode: 'chords',
} as const;

/** One line of a chart in the user's text size and note names. */
export function ChartSample(): ReactElement[] {
  const { t } = useTranslation();
  const { textSize, notation } = useUser(user => user);
  const styles = createChartStyles(textSize, useColors());
  const chart = parseChart(t('chartView.sampleLine'), 'english');
  const { sections } = createDisplayChart(chart, { ...SAMPLE_OPTIONS, notation });

  return sections
    .flatMap(section => section.lines)
    .map(line => (
      <View key={line.lineIndex} accessible>
        <ChartLineView line={line} notation={notation} styles={styles} />
      </View>
    ));
}
