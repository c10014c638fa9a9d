import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import {
  AppText,
  getStepActionProps,
  SLIDER_THUMB_WIDTH,
  SliderTrack,
  useValueWhileOpen,
} from '../../components';
import { LEVEL_STEP_COUNT, type MixerChannel } from '../../platform/mixer';
import { createThemedStyles, layoutStyles, opacities, sizes, spacing } from '../../theme';
import { formatLevel } from './labels';
import { useMixerService } from './MixerContext';
import { useFaderDrag } from './useFaderDrag';

/** 1 dB in the upper half of the fader. */
const ACCESSIBILITY_STEP = 4 / LEVEL_STEP_COUNT;

export const Fader = memo(function Fader({
  number,
  name,
  level,
  isConfirmed,
}: MixerChannel): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setSend } = useMixerService();
  const [width, setWidth] = useState(0);
  const { gesture, displayedLevel } = useFaderDrag({
    level,
    isConfirmed,
    travelWidth: width - SLIDER_THUMB_WIDTH,
    onChange: nextLevel => setSend(number, nextLevel),
  });
  const isEnabled = displayedLevel !== null;
  const thumbFraction = useValueWhileOpen(isEnabled, displayedLevel) ?? 0;
  const title = name || t('mixer.channelNumber', { number });
  const levelText = isEnabled ? formatLevel(t, displayedLevel) : '–';

  function stepLevel(direction: number): void {
    if (level !== null && isConfirmed) setSend(number, level + direction * ACCESSIBILITY_STEP);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={title}
        aria-disabled={!isEnabled}
        aria-valuetext={levelText}
        {...getStepActionProps(stepLevel)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.fader}
      >
        <View style={styles.labels}>
          <AppText variant="label" color="textSecondary">
            {String(number).padStart(2, '0')}
          </AppText>
          <AppText
            variant="itemTitle"
            color={isEnabled ? 'text' : 'textTertiary'}
            numberOfLines={1}
            style={layoutStyles.fill}
          >
            {title}
          </AppText>
          <AppText variant="value">{levelText}</AppText>
        </View>
        <View style={!isEnabled && styles.disabled}>
          <SliderTrack fraction={thumbFraction} />
        </View>
      </View>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles(colors => ({
  fader: {
    marginHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.border,
  },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  disabled: { opacity: opacities.disabled },
}));
