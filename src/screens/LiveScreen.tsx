import type { ReactElement } from 'react';

import { LiveView } from '../features/live';
import { NoteSheetsProvider } from '../features/notes';
import type { ScreenProps } from './routes';

export function LiveScreen({ navigation }: ScreenProps<'Live'>): ReactElement {
  return (
    <NoteSheetsProvider>
      <LiveView onMinimize={navigation.goBack} />
    </NoteSheetsProvider>
  );
}
