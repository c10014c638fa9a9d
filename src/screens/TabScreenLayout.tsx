import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, ScreenTitle } from '../components';
import { BandSwitcher } from '../features/bands';
import { LiveBanner } from '../features/live';
import { spacing } from '../theme';

interface TabScreenLayoutProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

export function TabScreenLayout({ title, action, children }: TabScreenLayoutProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen hasBottomInset={false}>
      <BandSwitcher />
      <ScreenTitle title={title}>{action}</ScreenTitle>
      <LiveBanner onOpenSession={() => navigation.navigate('Live')} style={styles.banner} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
});
