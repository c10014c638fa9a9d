import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, TextButton } from '../../../components';
import { createThemedStyles, layoutStyles, sizes, spacing } from '../../../theme';

interface LearningRowProps {
  title: string;
  onCancel: () => void;
}

const MARKER_WIDTH_PT = 3;

export function LearningRow({ title, onCancel }: LearningRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View accessible role="alert" style={layoutStyles.fill}>
        <AppText variant="itemTitle">{title}</AppText>
        <AppText variant="caption" color="accent">
          {t('footController.pressPedal')}
        </AppText>
      </View>
      <TextButton label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: sizes.screenMargin - MARKER_WIDTH_PT,
    paddingRight: sizes.screenMargin,
    borderLeftWidth: MARKER_WIDTH_PT,
    borderLeftColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
}));
