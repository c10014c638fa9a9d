import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText, BottomSheet, Icon } from '../../components';
import { opacities, sizes, spacing } from '../../theme';
import { Clock } from './Clock';
import { useTimerReading } from './contexts';
import { DurationPicker } from './DurationPicker';
import { TimerRow } from './TimerRow';

/** Opens the timer sheet. Running timers replace its icon, so they cover no line of the chart. */
export function TimersButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const readings = [useTimerReading('countdown'), useTimerReading('stopwatch')];
  const runningReadings = readings.filter(reading => reading.isRunning);

  return (
    <>
      <Pressable
        role="button"
        aria-label={[t('timers.button'), ...runningReadings.map(({ text }) => text)].join(', ')}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        {runningReadings.length === 0 && <Icon source={Timer} />}
        {runningReadings.map(({ text, isExpired }, index) => (
          <AppText
            key={index}
            variant="value"
            color={isExpired ? 'accent' : 'text'}
            allowFontScaling={false}
          >
            {text}
          </AppText>
        ))}
      </Pressable>
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('timers.title')}>
        <View style={styles.content}>
          <Clock />
          <TimerRow name="countdown">
            <DurationPicker />
          </TimerRow>
          <TimerRow name="stopwatch" />
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.compactTouchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: opacities.pressed },
  content: { gap: spacing.xl },
});
