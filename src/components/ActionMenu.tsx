import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Icon, type IconSource } from './Icon';
import { ListRow } from './ListRow';
import { useValueWhileOpen } from './useValueWhileOpen';

export interface MenuAction {
  label: string;
  icon: IconSource;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionMenuProps extends SheetProps {
  title: string;
  actions: readonly MenuAction[];
}

/** A sheet of actions. Choosing one closes it. */
export function ActionMenu({ isOpen, onClose, ...contentProps }: ActionMenuProps): ReactElement {
  const { title, actions } = useValueWhileOpen(isOpen, contentProps);
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title} layout="rows">
      {actions.map(action => {
        const color = action.isDestructive ? 'accent' : 'text';
        return (
          <ListRow
            key={action.label}
            leading={<Icon source={action.icon} color={color} />}
            title={
              <AppText variant="itemTitle" color={color}>
                {action.label}
              </AppText>
            }
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        );
      })}
    </BottomSheet>
  );
}
