import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '../../../components';
import { createThemedStyles, sizes, spacing } from '../../../theme';

/** The face of a button below the body: a chord, or a plus sign without `chord`. */
export function PaletteKey({ chord }: { chord?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.outline}>
      {chord === undefined ? (
        <Icon source={Plus} size={sizes.smallIcon} />
      ) : (
        <AppText
          variant="chord"
          color="accent"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.chord, chord.length > 3 && styles.longChord]}
        >
          {chord}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  outline: {
    height: sizes.touchTarget,
    marginHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderStrong,
  },
  chord: { fontSize: 15 },
  longChord: { paddingHorizontal: spacing.sm },
}));
