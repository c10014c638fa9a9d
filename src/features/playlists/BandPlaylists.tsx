import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components';
import { layoutStyles } from '../../theme';
import { useCanEdit } from '../bands';
import { usePlaylistGroups } from './contexts';
import { FooterButtons } from './FooterButtons';
import { PlaylistList } from './PlaylistList';
import { TemplateSheet } from './TemplateSheet';
import { useToday } from './useToday';

interface BandPlaylistsProps {
  bandId: string;
  onOpenPlaylist: (playlistId: string) => void;
  onCreatePlaylist: (templateId?: string) => void;
}

export function BandPlaylists({
  bandId,
  onOpenPlaylist,
  onCreatePlaylist,
}: BandPlaylistsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const groups = usePlaylistGroups(bandId, today);
  const canEdit = useCanEdit(bandId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <View style={layoutStyles.fill}>
        <PlaylistList
          bandId={bandId}
          groups={groups}
          today={today}
          onOpenPlaylist={onOpenPlaylist}
        />
      </View>
      {canEdit && (
        <FooterButtons>
          <Button label={t('playlists.newPlaylist')} onPress={onCreatePlaylist} />
          <Button
            variant="outlined"
            label={t('playlists.newFromTemplate')}
            onPress={() => setIsSheetOpen(true)}
          />
        </FooterButtons>
      )}
      <TemplateSheet
        templates={groups.templates}
        today={today}
        onCreatePlaylist={onCreatePlaylist}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
