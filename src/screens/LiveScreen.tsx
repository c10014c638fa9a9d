import type { ReactElement } from 'react';

import { LiveView } from '../features/live';
import type { ScreenProps } from './routes';

export function LiveScreen({ navigation }: ScreenProps<'Live'>): ReactElement {
  return <LiveView onMinimize={navigation.goBack} />;
}
