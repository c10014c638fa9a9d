import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { formatCalendarDate, formatClockTime, getCalendarDate, useLanguage } from '../../i18n';
import { useCurrentTimeMs } from '../../utils/useCurrentTimeMs';
import { SECOND_MS } from './duration';

export function Clock(): ReactElement {
  const language = useLanguage();
  const nowMs = useCurrentTimeMs(SECOND_MS);
  return (
    <View>
      <AppText variant="display" align="center" allowFontScaling={false} style={styles.time}>
        {formatClockTime(nowMs)}
      </AppText>
      <AppText variant="label" color="textSecondary" align="center">
        {formatCalendarDate(getCalendarDate(new Date(nowMs)), language, 'long')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { fontSize: 80, lineHeight: 88 },
});
