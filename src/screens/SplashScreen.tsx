import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Logo } from '../components';
import { createThemedStyles } from '../theme';

export function SplashScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Logo size={160} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
