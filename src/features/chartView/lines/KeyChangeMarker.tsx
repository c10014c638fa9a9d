import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type TextStyle, View } from 'react-native';

import { formatKey, type Notation } from '../../../chart';
import { AppText } from '../../../components';
import { createThemedStyles, sizes, spacing } from '../../../theme';

interface KeyChangeMarkerProps {
  newKey: string;
  notation: Notation;
  keyStyle: TextStyle;
}

export function KeyChangeMarker({
  newKey,
  notation,
  keyStyle,
}: KeyChangeMarkerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible testID="keyChange" style={styles.marker}>
      <AppText variant="label" color="accent">
        {t('chartView.keyChange')}
      </AppText>
      <Text style={keyStyle}>{formatKey(newKey, notation)}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: sizes.radius,
    backgroundColor: colors.accentSurface,
  },
}));
