import type { Song } from '../../api';
import type { UserStorage } from '../../storage';
import type { SongFormValues } from './form/songForm';

export const EDITOR_TABS = ['text', 'visual'] as const;
export type EditorTab = (typeof EDITOR_TABS)[number];

export interface SongDraft {
  /** The song as it was when editing began, or null for a new song. A save is based on it. */
  baseSong: Song | null;
  values: SongFormValues;
}

/** Unsaved edits. `draftId` is the song's id, or the band's id for that band's new song. */
export interface DraftsService {
  getDraft(draftId: string): SongDraft | undefined;
  saveDraft(draftId: string, draft: SongDraft): void;
  deleteDraft(draftId: string): void;
  /** Deletes the drafts of every other band. */
  retainBands(bandIds: readonly string[]): void;
  /** The tab in which the editor opens. */
  getLastTab(): EditorTab;
  setLastTab(tab: EditorTab): void;
}

interface DraftsState {
  lastTab: EditorTab;
  drafts: Record<string, SongDraft>;
}

export async function createDraftsService(storage: UserStorage): Promise<DraftsService> {
  const store = await storage.loadPersistedStore<DraftsState>('drafts', {
    drafts: {},
    lastTab: 'text',
  });

  function deleteDraft(draftId: string): void {
    const { [draftId]: deletedDraft, ...drafts } = store.getState().drafts;
    if (deletedDraft) store.setState({ drafts });
  }

  function retainBands(bandIds: readonly string[]): void {
    for (const [draftId, { baseSong }] of Object.entries(store.getState().drafts)) {
      if (!bandIds.includes(baseSong?.bandId ?? draftId)) deleteDraft(draftId);
    }
  }

  return {
    getDraft: draftId => store.getState().drafts[draftId],
    saveDraft: (draftId, draft) =>
      store.setState(({ drafts }) => ({ drafts: { ...drafts, [draftId]: draft } })),
    deleteDraft,
    retainBands,
    getLastTab: () => store.getState().lastTab,
    setLastTab: lastTab => store.setState({ lastTab }),
  };
}
