import type { Schemas } from '../../src/api/types';
import { type Account, type Band, createSong, requestJson } from './api';
import { buildSection, createPlaylist } from './playlists';

/** Starts a live session on the first section of a song with `body`. */
export async function startSessionWithSong(
  account: Account,
  band: Band,
  body: string,
): Promise<Schemas['LiveSession'] & { projectorUrl: string }> {
  const song = await createSong(account, band, { body });
  const playlist = await createPlaylist(account, band, { sections: [buildSection('Set', [song])] });
  const itemId = playlist.sections[0]?.items[0]?.id;
  const currentItem = { sectionIdx: 0, itemIdx: 0, itemId, songSectionId: song.sections[0]?.id };
  const session = await requestJson<Schemas['LiveSession']>(account, 'POST', '/live-sessions', {
    playlistId: playlist.id,
    currentItem,
  });
  return { ...session, projectorUrl: `${account.apiUrl}/projector?id=${session.projectorId}` };
}
