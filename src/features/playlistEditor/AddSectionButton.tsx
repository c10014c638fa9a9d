import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createNameSchema, limits } from '../../api';
import { Button, showToast, TextPromptSheet } from '../../components';
import { createSection } from './sectionEdits';
import type { SectionsEditor } from './useSectionsEditor';

export function AddSectionButton({ editor }: { editor: SectionsEditor }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openPrompt(): void {
    const limit = limits.playlistSectionCount;
    if (editor.sections.length < limit) setIsOpen(true);
    else showToast(t('playlists.editor.tooManySections', { limit }));
  }

  return (
    <>
      <Button variant="outlined" label={t('playlists.editor.addSection')} onPress={openPrompt} />
      <TextPromptSheet
        title={t('playlists.editor.addSection')}
        field={{ label: t('playlists.editor.sectionName') }}
        schema={createNameSchema(t)}
        submitLabel={t('common.done')}
        onSubmit={name => editor.setSections([...editor.sections, createSection(name)])}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
