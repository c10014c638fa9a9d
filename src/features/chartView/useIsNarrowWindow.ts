import { useWindowDimensions } from 'react-native';

import { sizes } from '../../theme';

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width <= sizes.narrowScreenWidth;
}
