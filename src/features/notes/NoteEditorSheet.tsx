import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useValueWhileOpen } from '../../components';
import { NoteFormSheet } from './NoteFormSheet';
import type { NoteTarget } from './noteTargets';

interface NoteEditorSheetProps {
  /** Null closes the sheet. */
  target: NoteTarget | null;
  onClose: () => void;
}

export function NoteEditorSheet({ target, onClose }: NoteEditorSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const visibleTarget = useValueWhileOpen(target !== null, target);
  if (!visibleTarget) return null;

  return (
    <NoteFormSheet
      autoFocus
      title={t(visibleTarget.line ? 'notes.lineNote' : 'notes.songNote')}
      fieldLabel={t('notes.field')}
      target={visibleTarget}
      isOpen={target !== null}
      onClose={onClose}
    />
  );
}
