import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { DisplaySection, Notation } from '../../chart';
import { ChartLineView } from './ChartLineView';
import type { ChartStyles } from './chartStyles';
import { MeasuredRow } from './MeasuredRow';
import { SectionHeading } from './SectionHeading';
import type { SetRowHeight } from './useScrollAnchor';

interface ChartSectionViewProps {
  section: DisplaySection;
  notation: Notation;
  styles: ChartStyles;
  setRowHeight: SetRowHeight;
}

export const ChartSectionView = memo(function ChartSectionView({
  section,
  notation,
  styles,
  setRowHeight,
}: ChartSectionViewProps): ReactElement {
  return (
    <View>
      {section.name !== '' && (
        <MeasuredRow key={section.lineStart} rowId={section.lineStart} setRowHeight={setRowHeight}>
          <SectionHeading name={section.name} />
        </MeasuredRow>
      )}
      {section.lines.map(line => (
        <MeasuredRow key={line.lineIndex} rowId={line.lineIndex} setRowHeight={setRowHeight}>
          <ChartLineView line={line} notation={notation} styles={styles} />
        </MeasuredRow>
      ))}
    </View>
  );
});
