import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, sizes } from '../theme';
import { AppText } from './AppText';

const AVATAR_SIZE = 40;

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [name];
  const initials = words.slice(0, 2).map(word => Array.from(word)[0]);
  return initials.join('').toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      <AppText variant="heading" allowFontScaling={false} style={styles.initials}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    marginVertical: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderStrong,
  },
  initials: { fontSize: 16 },
}));
