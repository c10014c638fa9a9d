import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText, Icon } from '../../components';
import { createThemedStyles, fonts, layoutStyles, sizes, spacing } from '../../theme';
import { NoteQuote } from './NoteQuote';
import type { NoteTarget } from './noteTargets';

interface NoteListRowProps {
  target: NoteTarget;
  onPress: (target: NoteTarget) => void;
}

export function NoteListRow({ target, onPress }: NoteListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      testID="noteListRow"
      role="button"
      onPress={() => onPress(target)}
      style={({ pressed }) => [layoutStyles.screenPadding, pressed && styles.pressed]}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <NoteQuote target={target} />
          <AppText color="textSecondary" numberOfLines={4} style={styles.noteText}>
            {target.note?.text}
          </AppText>
        </View>
        <Icon source={ChevronRight} color="textTertiary" size={sizes.smallIcon} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  pressed: { backgroundColor: colors.surface },
  row: {
    minHeight: sizes.singleLineRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1, gap: spacing.xs },
  noteText: { fontFamily: fonts.textItalic },
}));
