import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, sizes, spacing, timings } from '../theme';
import { AppText } from './AppText';

interface BottomSheetHandleProps {
  title: string;
  dragOffset: SharedValue<number>;
  onDismiss: () => void;
}

const DISMISS_DISTANCE_PT = 90;
const DISMISS_VELOCITY_PT_PER_SECOND = 800;

/** The draggable top of a BottomSheet. */
export function BottomSheetHandle({
  title,
  dragOffset,
  onDismiss,
}: BottomSheetHandleProps): ReactElement {
  const styles = useStyles();
  const panGesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      const isDismissal =
        event.translationY > DISMISS_DISTANCE_PT ||
        event.velocityY > DISMISS_VELOCITY_PT_PER_SECOND;
      if (isDismissal) {
        scheduleOnRN(onDismiss);
      }
      // Also after a dismissal, because the owner may keep the sheet open to ask a question.
      dragOffset.set(withTiming(0, timings.long));
    },
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.area}>
        <View style={styles.bar} />
        <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  area: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  bar: { alignSelf: 'center', width: 36, height: 2, backgroundColor: colors.borderStrong },
  title: { marginTop: 18, marginLeft: sizes.screenMargin, marginRight: 64 },
}));
