import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? <Icon source={SquareCheck} /> : <Icon source={Square} color="borderStrong" />;
}
