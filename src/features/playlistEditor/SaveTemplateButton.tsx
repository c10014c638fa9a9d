import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createNameSchema } from '../../api';
import { Button, showToast, TextPromptSheet } from '../../components';
import { type PlaylistContent, usePlaylistsService } from '../playlists';
import { copySections } from './sectionEdits';

interface SaveTemplateButtonProps {
  bandId: string;
  content: PlaylistContent;
}

export function SaveTemplateButton({ bandId, content }: SaveTemplateButtonProps): ReactElement {
  const { t } = useTranslation();
  const playlists = usePlaylistsService();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('playlists.editor.saveAsTemplate');

  async function saveTemplate(name: string): Promise<void> {
    const { date, sections } = content;
    await playlists.createPlaylist(bandId, {
      name,
      date,
      isTemplate: true,
      sections: copySections(sections),
    });
    showToast(t('playlists.editor.templateSaved'));
  }

  return (
    <>
      <Button variant="outlined" label={label} onPress={() => setIsOpen(true)} />
      <TextPromptSheet
        title={label}
        field={{ label: t('playlists.editor.templateName'), selectTextOnFocus: true }}
        schema={createNameSchema(t)}
        initialText={content.name}
        submitLabel={t('common.create')}
        onSubmit={saveTemplate}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
