import { StyleSheet } from 'react-native';

import { sizes } from './metrics';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Centers a form or a list on a wide screen. */
  contentWidth: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  screenPadding: { paddingHorizontal: sizes.screenMargin },
});
