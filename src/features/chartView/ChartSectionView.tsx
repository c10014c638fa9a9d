import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { DisplaySection, Notation } from '../../chart';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { ChartLineView } from './ChartLineView';
import type { ChartStyles } from './chartStyles';
import { MeasuredRow } from './MeasuredRow';
import type { SetRowHeight } from './scrollController';
import { SectionHeading } from './SectionHeading';

interface ChartSectionViewProps {
  section: DisplaySection;
  notation: Notation;
  styles: ChartStyles;
  setRowHeight: SetRowHeight;
  isActive: boolean;
  onPress?: (sectionId: string) => void;
}

export const ChartSectionView = memo(function ChartSectionView({
  section,
  notation,
  styles,
  setRowHeight,
  isActive,
  onPress,
}: ChartSectionViewProps): ReactElement {
  const { highlight } = useStyles();
  // Not accessible as a whole, so that screen readers keep reading line by line.
  return (
    <Pressable
      testID={isActive ? 'activeSection' : undefined}
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress?.(section.id)}
    >
      {isActive && <View style={highlight} />}
      {section.name !== '' && (
        <MeasuredRow key={section.lineStart} rowId={section.lineStart} setRowHeight={setRowHeight}>
          <SectionHeading name={section.name} isActive={isActive} />
        </MeasuredRow>
      )}
      {section.lines.map(line => (
        <MeasuredRow key={line.lineIndex} rowId={line.lineIndex} setRowHeight={setRowHeight}>
          <ChartLineView line={line} notation={notation} styles={styles} />
        </MeasuredRow>
      ))}
    </Pressable>
  );
});

const useStyles = createThemedStyles(colors => ({
  // Positioned absolutely, so that the highlight changes no row's height.
  highlight: {
    position: 'absolute',
    top: spacing.sm,
    bottom: -spacing.sm,
    left: -sizes.screenMargin,
    right: -sizes.screenMargin,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
}));
