import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../theme';
import { AppText } from './AppText';

interface SettingsRowProps extends PropsWithChildren {
  /** Wraps at spaces. A word may have at most ten characters. */
  label: string;
}

const LABEL_WIDTH = 83;
const MAX_LABEL_SCALE = 1.3;

/** A right-aligned label, a vertical hairline, then the value. Adjacent rows share the hairline. */
export function SettingsRow({ label, children }: SettingsRowProps): ReactElement {
  const styles = useStyles();
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  return (
    <View style={styles.row}>
      <View style={[styles.label, { width: LABEL_WIDTH * labelScale }]}>
        <AppText
          variant="label"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {label}
        </AppText>
      </View>
      <View style={styles.value}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.md },
  label: { alignSelf: 'flex-start', minHeight: sizes.touchTarget, justifyContent: 'center' },
  value: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    borderLeftWidth: sizes.borderWidth,
    borderLeftColor: colors.border,
  },
}));
