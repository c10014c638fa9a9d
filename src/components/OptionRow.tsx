import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One row of a list from which the user chooses a single option. */
export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon source={Check} />}
      {...rowProps}
    />
  );
}
