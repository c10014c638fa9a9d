import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createNameSchema, type Playlist } from '../../api';
import { getCalendarDate } from '../../i18n';
import type { PlaylistContent } from '../playlists';
import { usePlaylistDraftsService } from './contexts';
import { copySections, createSection } from './sectionEdits';
import { type SectionsEditor, useSectionsEditor } from './useSectionsEditor';

export type DetailsForm = UseFormReturn<Pick<PlaylistContent, 'name' | 'date'>>;

export interface PlaylistFormOptions {
  bandId: string;
  /** The playlist as it was when the editor opened. Without it, the editor creates one. */
  playlist?: Playlist;
  /** The playlist whose name and sections a new playlist starts with. */
  template?: Playlist;
}

interface PlaylistForm {
  form: DetailsForm;
  editor: SectionsEditor;
  content: PlaylistContent;
  basePlaylist: Playlist | undefined;
  hasChanges: boolean;
  /** Set when the form opened with a draft. `outdated` means that the playlist changed since. */
  draftStatus: 'restored' | 'outdated' | undefined;
  deleteDraft: () => void;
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

function serializeContent({ name, date, sections }: PlaylistContent): string {
  return JSON.stringify([name, date, sections]);
}

/** Continues from the stored draft, if there is one, and stores each change as the draft. */
export function usePlaylistForm({ bandId, playlist, template }: PlaylistFormOptions): PlaylistForm {
  const { t } = useTranslation();
  const drafts = usePlaylistDraftsService();
  const [draftId] = useState(playlist?.id ?? `new-${template?.id ?? bandId}`);
  const [draft] = useState(() => drafts.findDraft(draftId));
  const basePlaylist = draft?.basePlaylist ?? playlist;
  const [baseContent] = useState(() => basePlaylist ?? createNewContent(t, template));
  const { isTemplate, ...initialContent } = draft?.content ?? baseContent;

  const editor = useSectionsEditor(initialContent.sections);
  const form = useForm({
    resolver: zodResolver(z.object({ name: createNameSchema(t), date: z.string() })),
    defaultValues: { name: initialContent.name, date: initialContent.date },
  });
  const [name, date] = useWatch({ control: form.control, name: ['name', 'date'] });
  const content = useMemo(
    () => ({ name, date, isTemplate, sections: editor.sections }),
    [date, editor.sections, isTemplate, name],
  );
  const hasChanges = serializeContent(content) !== serializeContent(baseContent);

  useEffect(() => {
    if (hasChanges) drafts.saveDraft({ id: draftId, bandId, basePlaylist, content });
    else drafts.deleteDraft(draftId);
  }, [bandId, basePlaylist, content, draftId, drafts, hasChanges]);

  const isOutdated = basePlaylist?.versionId !== playlist?.versionId;
  return {
    form,
    editor,
    content,
    basePlaylist,
    hasChanges,
    draftStatus: draft && (isOutdated ? 'outdated' : 'restored'),
    deleteDraft: () => drafts.deleteDraft(draftId),
  };
}
