import Radio from 'lucide-react-native/icons/radio';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenHeader } from '../../../components';
import {
  countPlaylistItems,
  PlaylistsContext,
  usePlaylist,
  usePlaylistsService,
} from '../../playlists';
import { useIsLeading, useLiveService, useLiveState } from '../contexts';
import { EndSessionButton } from '../leader/EndSessionButton';
import { LivePager } from './LivePager';

export function LiveView({ onMinimize }: { onMinimize: () => void }): ReactElement {
  const { t } = useTranslation();
  const { keyShiftStore, endSession } = useLiveService();
  const joined = useLiveState(state => state.joined);
  const isLeading = useIsLeading();
  const storedPlaylist = usePlaylist(joined?.session.playlistId);
  const playlist = joined?.content?.playlist ?? storedPlaylist;
  const playlists = usePlaylistsService();
  // The session keeps its own personal keys, which outlast a minimized screen.
  const sessionPlaylists = useMemo(
    () => ({ ...playlists, keyShiftStore }),
    [keyShiftStore, playlists],
  );

  if (joined && playlist && countPlaylistItems(playlist.sections) > 0) {
    return (
      <PlaylistsContext value={sessionPlaylists}>
        <LivePager
          key={joined.session.id}
          joined={joined}
          playlist={playlist}
          onMinimize={onMinimize}
        />
      </PlaylistsContext>
    );
  }
  return (
    <Screen>
      <ScreenHeader label={t('live.title')} onBack={onMinimize} />
      <EmptyState
        icon={Radio}
        title={t('live.noPlaylist.title')}
        message={t('live.noPlaylist.message')}
      >
        <Button label={t('common.close')} onPress={onMinimize} />
        {isLeading && <EndSessionButton onConfirm={endSession} />}
      </EmptyState>
    </Screen>
  );
}
