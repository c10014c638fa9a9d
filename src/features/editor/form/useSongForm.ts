import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Song } from '../../../api';
import { useUser } from '../../auth';
import { useDraftsService } from '../contexts';
import { createFormValues, hasContentChanges, type SongForm } from './songForm';
import { createSongSchema } from './songSchema';
import { useDraftAutosave } from './useDraftAutosave';

interface SongFormState {
  form: SongForm;
  baseSong: Song | null;
  hasChanges: boolean;
  /** Set when the form opened with a draft. `outdated` means that the song has a newer version. */
  draftStatus: 'restored' | 'outdated' | undefined;
  deleteDraft: () => void;
}

/** The form for `song`, or for a new song of the band, continued from its draft if it has one. */
export function useSongForm(song: Song | null, bandId: string): SongFormState {
  const { t } = useTranslation();
  const drafts = useDraftsService();
  const userNotation = useUser(user => user.notation);
  const draftId = song?.id ?? bandId;
  const [draft] = useState(() => drafts.getDraft(draftId));
  const baseSong = draft?.baseSong ?? song;
  const [baseValues] = useState(() => createFormValues(baseSong, userNotation));

  const resolver = useMemo(() => zodResolver(createSongSchema(t)), [t]);
  const form = useForm({ resolver, defaultValues: draft?.values ?? baseValues });
  const hasChanges = useWatch({
    control: form.control,
    compute: values => hasContentChanges(values, baseValues),
  });
  const deleteDraft = useDraftAutosave({ form, draftId, baseSong, baseValues });

  const draftStatus = draft && (baseSong?.versionId === song?.versionId ? 'restored' : 'outdated');
  return { form, baseSong, hasChanges, draftStatus, deleteDraft };
}
