import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createNameSchema } from '../../../api';
import {
  deleteSection,
  duplicateSection,
  moveSection,
  renameSection,
  type SectionRange,
} from '../../../chart';
import { ActionMenu, type MenuAction, TextPromptSheet } from '../../../components';
import { useEditor } from '../contexts';
import type { EditorSheet } from '../editorController';
import { LyricsSheet } from './LyricsSheet';

interface SectionSheetsProps {
  body: string;
  sections: SectionRange[];
  sectionIndex: number;
  openType: EditorSheet['type'] | undefined;
}

const MOVES = [
  { labelKey: 'visualEditor.moveUp', icon: ArrowUp, offset: -1 },
  { labelKey: 'visualEditor.moveDown', icon: ArrowDown, offset: 1 },
] as const;

export function SectionSheets({
  body,
  sections,
  sectionIndex,
  openType,
}: SectionSheetsProps): ReactElement {
  const { t } = useTranslation();
  const { editBody, openSheet, closeSheet } = useEditor();
  const { name = '', hasTag = false } = sections[sectionIndex] ?? {};
  const title = name || t('visualEditor.unnamedSection');

  const taggedActions: MenuAction[] = [
    {
      label: t('visualEditor.duplicate'),
      icon: Copy,
      onPress: () => editBody(text => duplicateSection(text, sectionIndex)),
    },
    ...MOVES.filter(({ offset }) => sections[sectionIndex + offset]?.hasTag).map(move => ({
      label: t(move.labelKey),
      icon: move.icon,
      onPress: () => editBody(text => moveSection(text, sectionIndex, sectionIndex + move.offset)),
    })),
  ];
  const actions: MenuAction[] = [
    {
      label: t('visualEditor.editLyrics'),
      icon: Type,
      onPress: () => openSheet({ type: 'lyrics', sectionIndex }),
    },
    {
      label: t('visualEditor.rename'),
      icon: Pencil,
      onPress: () => openSheet({ type: 'sectionName', sectionIndex }),
    },
    ...(hasTag ? taggedActions : []),
    {
      label: t('visualEditor.deleteSection'),
      icon: Trash,
      isDestructive: true,
      onPress: () => editBody(text => deleteSection(text, sectionIndex)),
    },
  ];

  return (
    <>
      <ActionMenu
        title={title}
        actions={actions}
        isOpen={openType === 'sectionMenu'}
        onClose={closeSheet}
      />
      <TextPromptSheet
        title={t('visualEditor.rename')}
        field={{ label: t('visualEditor.sectionName'), selectTextOnFocus: true }}
        schema={createNameSchema(t)}
        initialText={name}
        submitLabel={t('common.done')}
        onSubmit={newName => editBody(text => renameSection(text, sectionIndex, newName))}
        isOpen={openType === 'sectionName'}
        onClose={closeSheet}
      />
      <LyricsSheet
        body={body}
        sectionIndex={sectionIndex}
        title={title}
        isOpen={openType === 'lyrics'}
      />
    </>
  );
}
