import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';

import type { LineCell } from '../../../chart';
import { createThemedStyles, opacities } from '../../../theme';
import { useEditor } from '../contexts';
import { createViewRef, getCellPosition, type RegisteredLine } from '../drag/layoutRegistry';
import { CHORD_ROW_HEIGHT_PT, LYRIC_ROW_HEIGHT_PT } from '../metrics';
import { LyricText } from './LyricText';

interface CellViewProps {
  cell: LineCell;
  line: RegisteredLine;
  label: string;
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the cell's text. */
  children?: ReactElement;
}

/** A target for a tap and for a dragged chord. It includes the chord row above its text. */
export const CellView = memo(function CellView({
  cell,
  line,
  label,
  isActive,
  style,
  children,
}: CellViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { selectCell } = useEditor();
  return (
    <Pressable
      ref={createViewRef(line.cells, cell)}
      testID="syllableCell"
      role="button"
      aria-label={label}
      accessibilityState={{ selected: isActive }}
      accessibilityHint={t('visualEditor.cellHint')}
      onPress={() => selectCell(getCellPosition(line, cell))}
      style={({ pressed }) => [styles.cell, style, pressed && styles.pressed]}
    >
      {children ?? <LyricText text={cell.text} isActive={isActive} />}
      {isActive && <View testID="cellCaret" style={styles.caret} />}
    </Pressable>
  );
});

const useStyles = createThemedStyles(colors => ({
  cell: { maxWidth: '100%', paddingTop: CHORD_ROW_HEIGHT_PT },
  pressed: { opacity: opacities.pressed },
  caret: {
    position: 'absolute',
    left: -2,
    bottom: 0,
    width: 2,
    height: LYRIC_ROW_HEIGHT_PT,
    backgroundColor: colors.accent,
  },
}));
