import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Playlist } from '../../../api';
import { formatKey } from '../../../chart';
import { Banner, showToast, useErrorToast } from '../../../components';
import { setKeyOverride } from '../../playlistEditor';
import { type ItemSongProps, useItemDisplay, usePlaylistsService } from '../../playlists';

/** Offers to make the leader's personal key the item's key for the whole band. */
export function SaveKeyBanner({
  playlist,
  item,
  song,
}: ItemSongProps & { playlist: Playlist }): ReactElement | null {
  const { t } = useTranslation();
  const { updatePlaylist } = usePlaylistsService();
  const showError = useErrorToast();
  const { options, bandKey } = useItemDisplay({ item, song });
  const key = formatKey(options.displayKey, options.notation);
  if (options.displayKey === bandKey) return null;

  async function saveKey(): Promise<void> {
    const keyOverride = options.displayKey === song.key ? null : options.displayKey;
    await updatePlaylist(playlist, {
      sections: setKeyOverride(playlist.sections, item.id, keyOverride),
    });
    showToast(t('live.saveKey.done', { key }));
  }

  return (
    <Banner
      isSingleLine
      message={t('live.saveKey.message', { key })}
      action={{ label: t('live.saveKey.action'), onPress: () => saveKey().catch(showError) }}
    />
  );
}
