import type { TFunction } from 'i18next';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { MenuAction } from '../../components';
import type { MoveOffset } from './sectionEdits';

export const MOVES = [
  { name: 'moveUp', offset: -1, icon: ArrowUp },
  { name: 'moveDown', offset: 1, icon: ArrowDown },
] as const;

/** Returns the menu actions of the moves that keep the row `rowId` inside `rows`. */
export function createMoveActions(
  t: TFunction,
  rows: readonly { id: string }[],
  rowId: string,
  onMove: (offset: MoveOffset) => void,
): MenuAction[] {
  const index = rows.findIndex(row => row.id === rowId);
  return MOVES.filter(({ offset }) => rows[index + offset]).map(({ name, offset, icon }) => ({
    label: t(`playlists.editor.${name}`),
    icon,
    onPress: () => onMove(offset),
  }));
}
