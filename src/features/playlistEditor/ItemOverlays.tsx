import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '../../components';
import { SongPickerSheet, useBandSongs, useSong } from '../songs';
import { ItemKeySheet } from './ItemKeySheet';
import { createMoveActions } from './moveActions';
import { addSongs, findItem, removeItem } from './sectionEdits';
import { getSongLimit } from './songLimit';
import { createRows } from './sortableRows';
import type { SectionsEditor } from './useSectionsEditor';

interface ItemOverlaysProps {
  bandId: string;
  editor: SectionsEditor;
}

export function ItemOverlays({ bandId, editor }: ItemOverlaysProps): ReactElement {
  const { t } = useTranslation();
  const { sections, setSections, targetId } = editor;
  const bandSongs = useBandSongs(bandId);
  const song = useSong(findItem(sections, targetId)?.songId);
  const actions: MenuAction[] = [
    ...createMoveActions(t, createRows(sections), targetId, offset =>
      editor.moveItem(targetId, offset),
    ),
    {
      label: t('playlists.editor.remove'),
      icon: X,
      isDestructive: true,
      onPress: () => setSections(removeItem(sections, targetId)),
    },
  ];

  return (
    <>
      <SongPickerSheet
        {...editor.getOverlayProps('songPicker')}
        songs={bandSongs}
        limit={getSongLimit(t, sections)}
        onSubmit={songIds => setSections(addSongs(sections, targetId, songIds))}
      />
      <ActionMenu
        {...editor.getOverlayProps('itemMenu')}
        title={song?.title ?? t('playlists.deletedSong.title')}
        actions={actions}
      />
      <ItemKeySheet editor={editor} />
    </>
  );
}
