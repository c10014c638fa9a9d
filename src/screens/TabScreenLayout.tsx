import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Screen, ScreenTitle } from '../components';
import { BandSwitcher } from '../features/bands';

interface TabScreenLayoutProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

export function TabScreenLayout({ title, action, children }: TabScreenLayoutProps): ReactElement {
  return (
    <Screen hasBottomInset={false}>
      <BandSwitcher />
      <ScreenTitle title={title}>{action}</ScreenTitle>
      {children}
    </Screen>
  );
}
