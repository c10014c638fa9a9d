import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Save from 'lucide-react-native/icons/save';
import Share from 'lucide-react-native/icons/share';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Song } from '../../api';
import { type DisplayOptions, exportChart } from '../../chart';
import { ActionMenu, IconButton, showToast, useErrorToast, useShareText } from '../../components';
import { useActiveBand, useCanEdit } from '../bands';
import { AddToFolderSheet } from '../library';
import { useSongsService } from '../songs';
import { SaveKeyDialog } from './SaveKeyDialog';

interface SongMenuProps {
  song: Song;
  options: DisplayOptions;
  onEdit: () => void;
}

export function SongMenu({ song, options, onEdit }: SongMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const band = useActiveBand();
  const songs = useSongsService();
  const shareText = useShareText();
  const showError = useErrorToast();
  const canEdit = useCanEdit(song.bandId);
  const canCopy = useCanEdit(band.id) && song.bandId === null;
  const canSaveKey = canEdit && options.displayKey !== song.key;
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'saveKey' | 'folders' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);

  async function copyToBand(): Promise<void> {
    const copy = await songs.createSong(band.id, song);
    showToast(t('songs.copiedToBand', { band: band.name }));
    navigation.navigate('Song', { songId: copy.id });
  }

  const actions = [
    canCopy && {
      label: t('songs.copyToBand'),
      icon: Copy,
      onPress: () => copyToBand().catch(showError),
    },
    canEdit && { label: t('chartView.edit'), icon: Pencil, onPress: onEdit },
    canSaveKey && {
      label: t('chartView.saveKey.action'),
      icon: Save,
      onPress: () => setOpenOverlay('saveKey'),
    },
    { label: t('library.addToFolder'), icon: FolderPlus, onPress: () => setOpenOverlay('folders') },
    { label: t('songs.shareAsText'), icon: Share, onPress: () => shareText(exportChart(song)) },
    { label: t('mixer.title'), icon: SlidersVertical, onPress: () => navigation.navigate('Mixer') },
  ].filter(action => action !== false);

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setOpenOverlay('menu')} />
      <ActionMenu
        title={song.title}
        actions={actions}
        isOpen={openOverlay === 'menu'}
        onClose={closeOverlay}
      />
      <SaveKeyDialog
        song={song}
        options={options}
        isOpen={openOverlay === 'saveKey'}
        onClose={closeOverlay}
      />
      <AddToFolderSheet
        songId={song.id}
        isOpen={openOverlay === 'folders'}
        onClose={closeOverlay}
      />
    </>
  );
}
