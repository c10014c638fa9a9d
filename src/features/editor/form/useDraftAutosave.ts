import { useEffect, useRef } from 'react';

import type { Song } from '../../../api';
import { usePlatform } from '../../../platform';
import { useDraftsService } from '../contexts';
import { hasContentChanges, type SongForm, type SongFormValues } from './songForm';

interface DraftAutosaveOptions {
  form: SongForm;
  draftId: string;
  baseSong: Song | null;
  baseValues: SongFormValues;
}

const AUTOSAVE_INTERVAL_MS = 300;

/** Stores the form as a draft while it has changes. The result deletes it and stops saving. */
export function useDraftAutosave({
  form,
  draftId,
  baseSong,
  baseValues,
}: DraftAutosaveOptions): () => void {
  const drafts = useDraftsService();
  const { appLifecycle } = usePlatform();
  const isStoppedRef = useRef(false);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function flushDraft(): void {
      if (timeoutId === undefined) return;
      clearTimeout(timeoutId);
      timeoutId = undefined;
      if (isStoppedRef.current) return;

      const values = { ...form.getValues() };
      if (hasContentChanges(values, baseValues)) drafts.saveDraft(draftId, { baseSong, values });
      else drafts.deleteDraft(draftId);
    }

    const unsubscribeForm = form.subscribe({
      formState: { values: true },
      callback: () => {
        timeoutId ??= setTimeout(flushDraft, AUTOSAVE_INTERVAL_MS);
      },
    });
    // Timers do not run in the background, where the system may end the app.
    const unsubscribeLifecycle = appLifecycle.subscribe(flushDraft);
    return () => {
      unsubscribeForm();
      unsubscribeLifecycle();
      flushDraft();
    };
  }, [appLifecycle, baseSong, baseValues, draftId, drafts, form]);

  return () => {
    isStoppedRef.current = true;
    drafts.deleteDraft(draftId);
  };
}
