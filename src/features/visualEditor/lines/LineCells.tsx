import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLineCells } from '../../../chart';
import { AppText } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { useEditor } from '../contexts';
import type { RegisteredLine } from '../drag/layoutRegistry';
import { WRAP_INDENT_PT } from '../metrics';
import { CellColumnView } from './CellColumnView';
import { groupCells } from './cellGroups';
import { CellView } from './CellView';

interface LineCellsProps {
  text: string;
  line: RegisteredLine;
  /** With `activeChordIndex`, identifies the selected cell or the drop target. */
  activeOffset: number | undefined;
  activeChordIndex: number | undefined;
}

export const LineCells = memo(function LineCells({
  text,
  line,
  activeOffset,
  activeChordIndex,
}: LineCellsProps): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useEditor();
  const cells = useMemo(() => getLineCells(text, language), [text, language]);
  const activeCell = cells.find(
    cell => cell.offset === activeOffset && cell.chordIndex === activeChordIndex,
  );
  const endCell = cells[cells.length - 1];
  if (!endCell) return null;
  const endCellProps = { cell: endCell, line, isActive: endCell === activeCell };

  if (cells.length === 1) {
    const label = t(line.isNewLine ? 'visualEditor.newChordLine' : 'visualEditor.emptyLine');
    return (
      <CellView {...endCellProps} label={label} style={styles.emptyLine}>
        <AppText variant="label" color={activeCell ? 'accent' : 'textTertiary'}>
          {line.isNewLine && `+ ${label}`}
        </AppText>
      </CellView>
    );
  }

  return (
    <View style={styles.line}>
      {groupCells(cells.slice(0, -1)).map((columns, wordIndex) => (
        <View key={wordIndex} style={[styles.word, wordIndex === 0 && styles.firstWord]}>
          {columns.map((column, columnIndex) => (
            <CellColumnView
              key={columnIndex}
              column={column}
              line={line}
              activeCell={column.find(cell => cell === activeCell)}
              hasConnector={/^\p{L}/u.test(columns[columnIndex + 1]?.[0]?.text ?? '')}
            />
          ))}
        </View>
      ))}
      <CellView {...endCellProps} label={t('visualEditor.lineEnd')} style={styles.lineEnd} />
    </View>
  );
});

const styles = StyleSheet.create({
  // The padding indents every row, and `firstWord` pulls the first row back out.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    paddingLeft: WRAP_INDENT_PT,
  },
  firstWord: { marginLeft: -WRAP_INDENT_PT },
  word: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  // Extends into the screen margin, so that it never wraps to a row of its own.
  lineEnd: { width: sizes.screenMargin, marginRight: -sizes.screenMargin },
  emptyLine: {
    minHeight: sizes.compactTouchTarget,
    justifyContent: 'center',
    paddingTop: spacing.lg,
    paddingLeft: spacing.xs,
  },
});
