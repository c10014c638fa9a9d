import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, sizes } from '../theme';

export const SLIDER_THUMB_WIDTH = 14;

/** Draws a track with its thumb at `fraction`, from 0 to 1. */
export function SliderTrack({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.filled, { flexGrow: fraction }]} />
      <View style={styles.thumb} />
      <View style={[styles.unfilled, { flexGrow: 1 - fraction }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: sizes.compactTouchTarget, flexDirection: 'row', alignItems: 'center' },
  filled: { height: 2, backgroundColor: colors.text },
  unfilled: { height: 2, backgroundColor: colors.border },
  thumb: {
    width: SLIDER_THUMB_WIDTH,
    height: 26,
    borderRadius: sizes.radius,
    borderWidth: sizes.borderWidth,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
}));
