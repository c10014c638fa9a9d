import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAsyncAction } from '../../components';
import { useColors } from '../../theme';
import { useSyncService } from './contexts';

/** Returns the `refreshControl` of a list that syncs when it is pulled down. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const { execute, isPending } = useAsyncAction(useSyncService().scheduler.requestSync);
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={execute}
      tintColor={colors.text}
      colors={[colors.text]}
      progressBackgroundColor={colors.surface}
    />
  );
}
