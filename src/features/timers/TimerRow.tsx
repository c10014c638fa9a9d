import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, ErrorText, IconButton, SettingsRow } from '../../components';
import { sizes } from '../../theme';
import { useTimerReading, useTimersService } from './contexts';
import type { TimerName } from './timerState';

export function TimerRow({ name, children }: PropsWithChildren<{ name: TimerName }>): ReactElement {
  const { t } = useTranslation();
  const timers = useTimersService();
  const { text, isRunning, isExpired } = useTimerReading(name);
  const fontSize = useWindowDimensions().width <= sizes.narrowScreenWidth ? 19 : 30;

  return (
    <SettingsRow label={t(`timers.${name}.title`)}>
      <View style={styles.controls}>
        <AppText
          role="timer"
          variant="button"
          color={isRunning ? 'text' : 'textTertiary'}
          allowFontScaling={false}
          style={[styles.time, { fontSize }]}
        >
          {text}
        </AppText>
        <IconButton
          icon={RotateCcw}
          label={t(`timers.${name}.reset`)}
          onPress={() => timers.resetTimer(name)}
        />
        <IconButton
          variant="filled"
          icon={isRunning ? Pause : Play}
          label={t(`timers.${name}.${isRunning ? 'pause' : 'start'}`)}
          onPress={() => timers.toggleTimer(name)}
        />
      </View>
      <ErrorText message={isExpired ? t('timers.timeUp') : null} />
      {children}
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  time: { flexGrow: 1, lineHeight: 40, letterSpacing: 0 },
});
