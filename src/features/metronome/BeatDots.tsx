import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../../theme';
import { useMetronome } from './contexts';
import { getAccent, getBeatsPerBar } from './timeSignature';

const CURRENT_DOT_SIZE = 18;

/** One dot for each beat of the bar. An accented beat has a heavier outline. */
export function BeatDots(): ReactElement {
  const styles = useStyles();
  const { beat, hasAccent, bpm, timeSignature } = useMetronome(state => state);
  const tempo = { bpm, timeSignature };

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: getBeatsPerBar(tempo) }, (_, index) => (
        <View key={index} style={styles.cell}>
          <View
            style={[
              styles.dot,
              hasAccent && getAccent(tempo, index) !== 'none' && styles.accentedDot,
              index === beat?.indexInBar && styles.currentDot,
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: {
    flexGrow: 1,
    flexBasis: CURRENT_DOT_SIZE,
    maxWidth: spacing.xxl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: CURRENT_DOT_SIZE / 2,
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderStrong,
  },
  accentedDot: { borderWidth: 2, borderColor: colors.text },
  currentDot: {
    width: CURRENT_DOT_SIZE,
    height: CURRENT_DOT_SIZE,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
}));
