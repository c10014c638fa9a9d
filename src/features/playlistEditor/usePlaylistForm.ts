import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createNameSchema, type Playlist } from '../../api';
import { getCalendarDate } from '../../i18n';
import type { PlaylistContent } from '../playlists';
import { copySections, createSection } from './sectionEdits';
import { type SectionsEditor, useSectionsEditor } from './useSectionsEditor';

export type DetailsForm = UseFormReturn<Pick<PlaylistContent, 'name' | 'date'>>;

interface PlaylistForm {
  form: DetailsForm;
  editor: SectionsEditor;
  hasChanges: boolean;
  getContent: () => PlaylistContent;
}

function createNewContent(t: TFunction, template: Playlist | undefined): PlaylistContent {
  return {
    name: template?.name ?? '',
    date: getCalendarDate(new Date()),
    isTemplate: false,
    sections: template
      ? copySections(template.sections)
      : [createSection(t('playlists.editor.defaultSection'))],
  };
}

export function usePlaylistForm(
  playlist: Playlist | undefined,
  template: Playlist | undefined,
): PlaylistForm {
  const { t } = useTranslation();
  const [{ name, date, isTemplate, sections }] = useState(
    () => playlist ?? createNewContent(t, template),
  );
  const editor = useSectionsEditor(sections);
  const form = useForm({
    resolver: zodResolver(z.object({ name: createNameSchema(t), date: z.string() })),
    defaultValues: { name, date },
  });

  return {
    form,
    editor,
    hasChanges:
      form.formState.isDirty || JSON.stringify(editor.sections) !== JSON.stringify(sections),
    getContent: () => ({ ...form.getValues(), isTemplate, sections: editor.sections }),
  };
}
