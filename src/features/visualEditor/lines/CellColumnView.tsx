import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ChordLocation, convertNotation, type LineCell } from '../../../chart';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { useEditor } from '../contexts';
import { Draggable } from '../drag/Draggable';
import type { RegisteredLine } from '../drag/layoutRegistry';
import { CHIP_HEIGHT_PT } from '../metrics';
import type { CellColumn } from './cellGroups';
import { CellView } from './CellView';
import { ChordChip } from './ChordChip';

interface CellColumnViewProps {
  column: CellColumn;
  line: RegisteredLine;
  activeCell: LineCell | undefined;
  /** Draws a hairline to the next syllable, which is visible below a wider chord. */
  hasConnector: boolean;
}

/** Compares by value: an edit rebuilds every cell of its line, but leaves many unchanged. */
function arePropsEqual(previous: CellColumnViewProps, next: CellColumnViewProps): boolean {
  const serializeProps = ({ line, ...props }: CellColumnViewProps): string => JSON.stringify(props);
  return previous.line === next.line && serializeProps(previous) === serializeProps(next);
}

/** A chord and its syllables share one column, which aligns their left edges without measuring. */
export const CellColumnView = memo(function CellColumnView({
  column,
  line,
  activeCell,
  hasConnector,
}: CellColumnViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { songNotation, userNotation, openSheet } = useEditor();
  const chord = column[0]?.chord;
  const label = chord ? convertNotation(chord.content, songNotation, userNotation) : '';
  const getLocation = (chordIndex: number): ChordLocation => ({
    lineIndex: line.lineIndex,
    chordIndex,
  });

  return (
    <View style={styles.column}>
      {chord && (
        <Draggable
          axis="horizontal"
          label={t('visualEditor.editChord', { chord: label })}
          getItem={() => ({
            type: 'chord',
            label,
            content: chord.content,
            source: getLocation(chord.index),
          })}
          onPress={() => openSheet({ type: 'chord', location: getLocation(chord.index) })}
          style={styles.chord}
        >
          <ChordChip label={label} />
        </Draggable>
      )}
      {chord && hasConnector && <View style={styles.connector} />}
      <View style={styles.cells}>
        {chord && hasConnector && <View style={styles.connectorMask} />}
        {column.map(cell => (
          <CellView
            key={cell.offset}
            cell={cell}
            line={line}
            label={cell.text.trim() || t('visualEditor.beforeChord', { chord: label })}
            isActive={cell === activeCell}
            style={column.length === 1 && cell.text.trim() === '' && styles.emptyCell}
          />
        ))}
      </View>
    </View>
  );
}, arePropsEqual);

const CONNECTOR_GAP_PT = 3;

const useStyles = createThemedStyles(colors => ({
  column: { maxWidth: '100%' },
  // Sets the column's minimum width, but overlaps the top padding of the cells.
  chord: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    height: sizes.compactTouchTarget,
    justifyContent: 'flex-end',
    minWidth: sizes.compactTouchTarget,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: spacing.xs - sizes.compactTouchTarget,
    zIndex: 1,
  },
  cells: { alignSelf: 'flex-start', flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  emptyCell: { width: CHIP_HEIGHT_PT },
  connector: {
    position: 'absolute',
    left: 0,
    right: CONNECTOR_GAP_PT,
    bottom: spacing.md,
    height: sizes.borderWidth,
    backgroundColor: colors.borderStrong,
  },
  connectorMask: {
    position: 'absolute',
    left: 0,
    right: -CONNECTOR_GAP_PT,
    bottom: spacing.md - sizes.borderWidth,
    height: sizes.borderWidth * 3,
    backgroundColor: colors.background,
  },
}));
