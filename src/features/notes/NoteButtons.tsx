import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Note } from '../../api';
import { Button, ButtonRow, DestructiveButton, ErrorText, useAsyncAction } from '../../components';
import { useNotesService } from './contexts';
import type { NoteDraft } from './useNoteDraft';

interface NoteButtonsProps {
  draft: NoteDraft;
  note?: Note;
  onDone: () => void;
}

export function NoteButtons({ draft, note, onDone }: NoteButtonsProps): ReactElement {
  const { t } = useTranslation();
  const notes = useNotesService();
  const saveAction = useAsyncAction(() => draft.saveDraft().then(onDone));
  return (
    <>
      <ErrorText message={saveAction.errorMessage} />
      <ButtonRow>
        {note && (
          <DestructiveButton
            label={t('common.delete')}
            title={t('notes.delete.title')}
            message={t('notes.delete.message', { text: note.text })}
            confirmLabel={t('notes.delete.action')}
            onConfirm={() => notes.deleteNote(note).then(onDone)}
          />
        )}
        <Button
          label={t('common.save')}
          isDisabled={!draft.canSave}
          isLoading={saveAction.isPending}
          onPress={saveAction.execute}
        />
      </ButtonRow>
    </>
  );
}
