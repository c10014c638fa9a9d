import { type PropsWithChildren, type ReactElement, useLayoutEffect } from 'react';
import { View } from 'react-native';

import type { SetRowHeight } from './scrollController';

interface MeasuredRowProps extends PropsWithChildren {
  rowId: number;
  setRowHeight: SetRowHeight;
}

/** Reports its height for scroll anchoring, and a height of 0 once it is removed. */
export function MeasuredRow({ rowId, setRowHeight, children }: MeasuredRowProps): ReactElement {
  useLayoutEffect(() => () => setRowHeight(rowId, 0), [rowId, setRowHeight]);

  return (
    <View onLayout={({ nativeEvent }) => setRowHeight(rowId, nativeEvent.layout.height)}>
      {children}
    </View>
  );
}
