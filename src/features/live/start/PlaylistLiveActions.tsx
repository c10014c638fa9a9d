import Radio from 'lucide-react-native/icons/radio';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Playlist } from '../../../api';
import { Button } from '../../../components';
import { useCanEdit } from '../../bands';
import { countPlaylistItems, FooterButtons } from '../../playlists';
import { LiveBanner } from '../join/LiveBanner';
import { StartSheet } from './StartSheet';

interface PlaylistLiveActionsProps {
  playlist: Playlist;
  onOpenSession: () => void;
}

/** The foot of the Playlist view: the band's running session, and a leader's start button. */
export function PlaylistLiveActions({
  playlist,
  onOpenSession,
}: PlaylistLiveActionsProps): ReactElement {
  const { t } = useTranslation();
  const canLead = useCanEdit(playlist.bandId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <LiveBanner onOpenSession={onOpenSession} />
      {canLead && (
        <FooterButtons>
          <Button
            icon={Radio}
            label={t('live.start.action')}
            isDisabled={countPlaylistItems(playlist.sections) === 0}
            onPress={() => setIsSheetOpen(true)}
          />
        </FooterButtons>
      )}
      <StartSheet
        playlist={playlist}
        onOpenSession={onOpenSession}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
