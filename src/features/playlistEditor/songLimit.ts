import type { TFunction } from 'i18next';

import { limits } from '../../api';
import { countPlaylistItems } from '../playlists';
import type { Sections } from './sectionEdits';

/** Returns how many songs the song picker can still add to `sections`. */
export function getSongLimit(t: TFunction, sections: Sections): { count: number; message: string } {
  return {
    count: limits.playlistItemCount - countPlaylistItems(sections),
    message: t('playlists.editor.tooManySongs', { limit: limits.playlistItemCount }),
  };
}
