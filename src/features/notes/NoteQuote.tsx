import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components';
import { createThemedStyles, sizes, spacing } from '../../theme';
import type { NoteTarget } from './noteTargets';

/** Quotes the line of `target` under its section's name. A whole-song note has no quote. */
export function NoteQuote({ target }: { target: NoteTarget }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const quote = target.line?.quote ?? target.note?.lineText;
  const label = target.line?.sectionName ?? t('notes.removedLine');
  if (!quote) return null;

  return (
    <View testID="noteQuote" style={styles.quote}>
      {label !== '' && (
        <AppText variant="label" color="textSecondary" numberOfLines={1}>
          {label}
        </AppText>
      )}
      <AppText numberOfLines={2}>{quote}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  quote: {
    paddingLeft: spacing.md,
    borderLeftWidth: sizes.borderWidth,
    borderLeftColor: colors.borderStrong,
  },
}));
