import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Save from 'lucide-react-native/icons/save';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Song } from '../../api';
import type { DisplayOptions } from '../../chart';
import { ActionMenu, IconButton, type MenuAction } from '../../components';
import { SaveKeyDialog } from './SaveKeyDialog';

interface SongMenuProps {
  song: Song;
  options: DisplayOptions;
  onEdit: () => void;
}

/** The header button that opens an editor's actions. */
export function SongMenu({ song, options, onEdit }: SongMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const actions: MenuAction[] = [{ label: t('chartView.edit'), icon: Pencil, onPress: onEdit }];
  if (options.displayKey !== song.key) {
    const label = t('chartView.saveKey.action');
    actions.push({ label, icon: Save, onPress: () => setIsDialogOpen(true) });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
      <ActionMenu
        title={song.title}
        actions={actions}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
      <SaveKeyDialog
        song={song}
        options={options}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
