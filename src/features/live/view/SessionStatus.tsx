import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Spinner } from '../../../components';
import { type ColorName, spacing, useColors } from '../../../theme';
import { useLiveState } from '../contexts';
import { getSessionStatus } from '../service/liveState';

interface SessionStatusProps {
  detail: string | undefined;
  /** Replaces every color, for an inverted header. */
  color?: ColorName;
}

const DOT_SIZE = 6;

export function SessionStatus({ detail, color }: SessionStatusProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const status = useLiveState(getSessionStatus);
  const statusColor = color ?? (status === 'live' ? 'accent' : 'textSecondary');

  return (
    <View style={styles.row}>
      {status === 'live' && <View style={[styles.dot, { backgroundColor: colors[statusColor] }]} />}
      {status === 'reconnecting' && <Spinner color={statusColor} size={14} />}
      <AppText
        variant="label"
        color={statusColor}
        aria-live="polite"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(`live.status.${status}`)}
      </AppText>
      {status === 'live' && detail !== undefined && (
        <AppText
          variant="label"
          color={color ?? 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.detail}
        >
          · {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  detail: { flex: 1 },
});
