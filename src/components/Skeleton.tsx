import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../theme';

const TITLE_WIDTHS = ['52%', '66%', '45%', '59%', '69%', '49%', '62%'] as const;

/** Placeholder rows for a list that is loading. */
export function Skeleton({ rowCount = TITLE_WIDTHS.length }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {TITLE_WIDTHS.slice(0, rowCount).map(width => (
        <View key={width} style={styles.row}>
          <View style={styles.icon} />
          <View style={styles.lines}>
            <View style={[styles.title, { width }]} />
            <View style={styles.subtitle} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: sizes.screenMargin },
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.border,
  },
  icon: { width: 40, height: 40, borderRadius: 20, backgroundColor: colors.surface },
  lines: { flex: 1, gap: spacing.sm },
  title: { height: 14, backgroundColor: colors.surface },
  subtitle: { width: '31%', height: 11, backgroundColor: colors.surface },
}));
