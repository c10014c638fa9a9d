import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { CHIP_HEIGHT_PT, MAX_CHORD_FONT_SCALE } from '../metrics';

export function ChordChip({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <AppText
        variant="chord"
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHORD_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    alignSelf: 'flex-start',
    minWidth: CHIP_HEIGHT_PT,
    maxWidth: '100%',
    height: CHIP_HEIGHT_PT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.radius,
    borderWidth: sizes.borderWidth,
    borderColor: colors.accent,
  },
}));
