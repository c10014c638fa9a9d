import type { Playlist } from '../../api';
import type { UserStorage } from '../../storage';
import type { PlaylistContent } from '../playlists';

export interface PlaylistDraft {
  id: string;
  bandId: string;
  /** The playlist as it was when editing began, unless it is new. A save is based on it. */
  basePlaylist?: Playlist;
  content: PlaylistContent;
}

/** Keeps unsaved edits on disk, because the system may end the app while the editor is open. */
export interface PlaylistDraftsService {
  findDraft(draftId: string): PlaylistDraft | undefined;
  saveDraft(draft: PlaylistDraft): void;
  deleteDraft(draftId: string): void;
  /** Deletes the drafts of every other band. */
  retainBands(bandIds: readonly string[]): void;
}

export async function createPlaylistDraftsService(
  storage: UserStorage,
): Promise<PlaylistDraftsService> {
  const store = await storage.loadPersistedStore<{ drafts: PlaylistDraft[] }>('playlistDrafts', {
    drafts: [],
  });

  function retainDrafts(isRetained: (draft: PlaylistDraft) => boolean): void {
    const { drafts } = store.getState();
    if (!drafts.every(isRetained)) store.setState({ drafts: drafts.filter(isRetained) });
  }

  function saveDraft(draft: PlaylistDraft): void {
    const otherDrafts = store.getState().drafts.filter(({ id }) => id !== draft.id);
    store.setState({ drafts: [...otherDrafts, draft] });
  }

  return {
    findDraft: draftId => store.getState().drafts.find(({ id }) => id === draftId),
    saveDraft,
    deleteDraft: draftId => retainDrafts(({ id }) => id !== draftId),
    retainBands: bandIds => retainDrafts(({ bandId }) => bandIds.includes(bandId)),
  };
}
