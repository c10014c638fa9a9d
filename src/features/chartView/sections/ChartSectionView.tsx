import { Fragment, memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { DisplayLine, DisplaySection, Notation } from '../../../chart';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import type { ChartNotes } from '../../notes';
import { ChartLineView } from '../lines/ChartLineView';
import type { ChartStyles } from '../lines/chartStyles';
import { LinePressable } from '../lines/LinePressable';
import { MeasuredRow } from '../scroll/MeasuredRow';
import type { SetRowHeight } from '../scroll/scrollController';
import { NotesRow } from './NotesRow';
import { SectionHeading } from './SectionHeading';

interface ChartSectionViewProps {
  section: DisplaySection;
  notation: Notation;
  notes: ChartNotes;
  styles: ChartStyles;
  setRowHeight: SetRowHeight;
  isActive: boolean;
  onPress?: (sectionId: string) => void;
}

/** Includes the chord-only lines that the lyrics mode hides, whose notes stay visible. */
function listLineIndexes({ lineStart, lineEnd }: DisplaySection): number[] {
  return Array.from({ length: lineEnd - lineStart }, (_line, offset) => lineStart + offset);
}

export const ChartSectionView = memo(function ChartSectionView({
  section,
  notation,
  notes,
  styles,
  setRowHeight,
  isActive,
  onPress,
}: ChartSectionViewProps): ReactElement {
  const { container, highlight } = useStyles();
  const linesByIndex = new Map(section.lines.map(line => [line.lineIndex, line]));
  const pressSection = (): void => onPress?.(section.id);

  function renderLine(line: DisplayLine | undefined): ReactElement | null {
    if (!line) return null;
    const lineView = <ChartLineView line={line} notation={notation} styles={styles} />;
    return (
      <MeasuredRow rowId={line.lineIndex} setRowHeight={setRowHeight}>
        {notes.canAddNote(line.lineIndex) ? (
          <LinePressable onPress={pressSection} onAddNote={() => notes.openNote(line.lineIndex)}>
            {lineView}
          </LinePressable>
        ) : (
          lineView
        )}
      </MeasuredRow>
    );
  }

  // Not accessible as a whole, so that screen readers keep reading line by line.
  return (
    <Pressable
      testID={isActive ? 'activeSection' : undefined}
      accessible={false}
      tabIndex={-1}
      onPress={pressSection}
      style={container}
    >
      {isActive && <View style={highlight} />}
      {section.name !== '' && (
        <MeasuredRow key={section.lineStart} rowId={section.lineStart} setRowHeight={setRowHeight}>
          <SectionHeading name={section.name} isActive={isActive} />
        </MeasuredRow>
      )}
      {listLineIndexes(section).map(lineIndex => (
        <Fragment key={lineIndex}>
          {renderLine(linesByIndex.get(lineIndex))}
          <NotesRow notes={notes} lineIndex={lineIndex} setRowHeight={setRowHeight} />
        </Fragment>
      ))}
    </Pressable>
  );
});

const useStyles = createThemedStyles(colors => ({
  container: { width: '100%' },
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
