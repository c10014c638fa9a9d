import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createNameSchema } from '../../api';
import { ActionMenu, ConfirmDialog, type MenuAction, TextPromptSheet } from '../../components';
import { createMoveActions } from './moveActions';
import { moveValue, renameSection } from './sectionEdits';
import type { SectionsEditor } from './useSectionsEditor';

export function SectionOverlays({ editor }: { editor: SectionsEditor }): ReactElement {
  const { t } = useTranslation();
  const { sections, setSections, targetId, openOverlay, getOverlayProps } = editor;
  const index = sections.findIndex(section => section.id === targetId);
  const name = sections[index]?.name ?? '';
  const itemCount = sections[index]?.items.length ?? 0;
  const deleteSection = (): void => setSections(sections.filter(({ id }) => id !== targetId));

  const actions: MenuAction[] = [
    {
      label: t('playlists.editor.rename'),
      icon: Pencil,
      onPress: () => openOverlay('renameSection', targetId),
    },
    ...createMoveActions(t, sections, targetId, offset =>
      setSections(moveValue(sections, index, offset)),
    ),
    {
      label: t('playlists.editor.deleteSection'),
      icon: Trash,
      isDestructive: true,
      onPress: itemCount === 0 ? deleteSection : () => openOverlay('deleteSection', targetId),
    },
  ];

  return (
    <>
      <ActionMenu {...getOverlayProps('sectionMenu')} title={name} actions={actions} />
      <TextPromptSheet
        {...getOverlayProps('renameSection')}
        title={t('playlists.editor.rename')}
        field={{ label: t('playlists.editor.sectionName'), selectTextOnFocus: true }}
        schema={createNameSchema(t)}
        initialText={name}
        submitLabel={t('common.done')}
        onSubmit={newName => setSections(renameSection(sections, targetId, newName))}
      />
      <ConfirmDialog
        {...getOverlayProps('deleteSection')}
        isDestructive
        title={t('playlists.delete.title', { name })}
        message={t('playlists.editor.deleteSectionMessage', { count: itemCount })}
        confirmLabel={t('common.delete')}
        onConfirm={deleteSection}
      />
    </>
  );
}
