import type { ReactElement } from 'react';

import type { ColorName } from '../../../theme';
import { NotesButton } from '../../notes';
import { type ItemSongProps, useItemDisplay } from './useItemDisplay';

interface ItemNotesButtonProps extends ItemSongProps {
  color?: ColorName;
}

export function ItemNotesButton({ item, song, color }: ItemNotesButtonProps): ReactElement {
  const { options } = useItemDisplay({ item, song });
  return <NotesButton song={song} options={options} color={color} />;
}
