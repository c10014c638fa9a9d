import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveBand } from '../features/bands';
import { DiscoveryBanner, JoinByAddressButton } from '../features/live';
import { SyncBanner } from '../features/pendingChanges';
import { BandPlaylists } from '../features/playlists';
import { TabScreenLayout } from './TabScreenLayout';

export function PlaylistsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const band = useActiveBand();
  return (
    <TabScreenLayout
      title={t('playlists.title')}
      action={<JoinByAddressButton onOpenSession={() => navigation.navigate('Live')} />}
    >
      <SyncBanner />
      <DiscoveryBanner />
      <BandPlaylists
        key={band.id}
        bandId={band.id}
        onOpenPlaylist={playlistId => navigation.navigate('Playlist', { playlistId })}
        onCreatePlaylist={templateId => navigation.navigate('PlaylistEditor', { templateId })}
      />
    </TabScreenLayout>
  );
}
