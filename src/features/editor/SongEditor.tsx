import FileClock from 'lucide-react-native/icons/file-clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Song } from '../../api';
import {
  Banner,
  Button,
  DiscardDialog,
  Screen,
  ScreenHeader,
  useAsyncAction,
  useDiscardPrompt,
} from '../../components';
import { type SongContent, useSongsService } from '../songs';
import { DeleteSongButton } from './DeleteSongButton';
import { DetailsSheet } from './details/DetailsSheet';
import { EditorFields } from './EditorFields';
import { DETAILS_TEXT_FIELDS } from './form/songForm';
import { useConversion } from './form/useConversion';
import { useSongForm } from './form/useSongForm';

interface SongEditorProps {
  /** The song as it was when the editor opened, or null to create one in `bandId`. */
  song: Song | null;
  bandId: string;
  onClose: () => void;
  onSaved: (song: Song) => void;
  onDeleted: () => void;
}

export function SongEditor({
  song,
  bandId,
  onClose,
  onSaved,
  onDeleted,
}: SongEditorProps): ReactElement {
  const { t } = useTranslation();
  const songs = useSongsService();
  const { form, baseSong, hasChanges, draftStatus, deleteDraft } = useSongForm(song, bandId);
  const conversion = useConversion(form);
  const discardPrompt = useDiscardPrompt(hasChanges);
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);

  function finishEditing(leaveScreen: () => void): void {
    deleteDraft();
    discardPrompt.disablePrompt();
    leaveScreen();
  }

  async function writeSong(content: SongContent): Promise<Song> {
    if (!baseSong) return songs.createSong(bandId, content);
    // Writing an unchanged song could overwrite another member's newer edit.
    return hasChanges ? songs.updateSong(baseSong, content) : baseSong;
  }

  const saveAction = useAsyncAction(() => {
    conversion.prepareSave();
    return form.handleSubmit(
      content => writeSong(content).then(savedSong => finishEditing(() => onSaved(savedSong))),
      errors => setIsDetailsOpen(DETAILS_TEXT_FIELDS.some(name => name in errors)),
    )();
  });

  const draftBanner = draftStatus && hasChanges && (
    <Banner
      icon={FileClock}
      message={t(`editor.draft.${draftStatus}`)}
      action={{ label: t('common.discard'), onPress: onClose }}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        variant="close"
        label={t(song ? 'editor.editSong' : 'editor.newSong')}
        onBack={onClose}
      >
        {song && <DeleteSongButton song={song} onDeleted={() => finishEditing(onDeleted)} />}
        <Button
          isCompact
          label={t('common.save')}
          isLoading={saveAction.isPending}
          onPress={saveAction.execute}
        />
      </ScreenHeader>
      {saveAction.errorMessage !== null && (
        <Banner tone="error" message={saveAction.errorMessage} />
      )}
      <EditorFields
        form={form}
        conversion={conversion}
        draftBanner={draftBanner}
        onOpenDetails={() => setIsDetailsOpen(true)}
      />
      <DetailsSheet form={form} isOpen={isDetailsOpen} onClose={() => setIsDetailsOpen(false)} />
      <DiscardDialog
        prompt={discardPrompt}
        message={t('editor.discard.message')}
        onConfirm={() => finishEditing(discardPrompt.confirmLeaving)}
      />
    </Screen>
  );
}
