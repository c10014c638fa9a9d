import { Appearance } from 'react-native';

import type { SystemAppearance } from '../device';

export function createNativeSystemAppearance(): SystemAppearance {
  return {
    setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
