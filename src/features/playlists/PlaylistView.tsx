import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Playlist } from '../../api';
import { Button, IconButton, Screen, ScreenHeader, ScreenTitle } from '../../components';
import { useLanguage, formatCalendarDate, isSameYear } from '../../i18n';
import { useCanEdit } from '../bands';
import { DownloadSwitchRow } from '../downloads';
import { PedalActions } from '../footController';
import { usePlaylistEntries } from './contexts';
import { FooterButtons } from './FooterButtons';
import { PlaylistEntryList } from './PlaylistEntryList';
import { PlaylistMenu } from './PlaylistMenu';
import { useToday } from './useToday';

interface PlaylistViewProps {
  playlist: Playlist;
  /** The actions below the songs. A template has its own. */
  footer: ReactNode;
  onBack: () => void;
  onEdit: () => void;
  onCopy: () => void;
  onOpenItem: (itemId: string) => void;
}

export function PlaylistView({
  playlist,
  footer,
  onBack,
  onEdit,
  onCopy,
  onOpenItem,
}: PlaylistViewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const canEdit = useCanEdit(playlist.bandId);
  const entries = usePlaylistEntries(playlist);
  const [firstEntry] = entries;
  const dateFormat = isSameYear(playlist.date, useToday()) ? 'long' : 'longWithYear';
  const details = [
    playlist.isTemplate
      ? t('playlists.template')
      : formatCalendarDate(playlist.date, language, dateFormat),
    t('songs.songCount', { count: entries.length }),
  ];
  const listHeader = (
    <>
      <ScreenTitle title={playlist.name} subtitle={details.join(' · ')} />
      <DownloadSwitchRow playlist={playlist} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader label={t('playlists.title')} onBack={onBack}>
        {canEdit && (
          <>
            <IconButton icon={Pencil} label={t('playlists.edit')} onPress={onEdit} />
            <PlaylistMenu playlist={playlist} onCopy={onCopy} onDeleted={onBack} />
          </>
        )}
      </ScreenHeader>
      {firstEntry && <PedalActions nextSong={() => onOpenItem(firstEntry.item.id)} />}
      <PlaylistEntryList
        playlist={playlist}
        entries={entries}
        header={listHeader}
        onOpenItem={onOpenItem}
      />
      {!playlist.isTemplate && footer}
      {canEdit && playlist.isTemplate && (
        <FooterButtons>
          <Button label={t('playlists.useTemplate')} onPress={onCopy} />
        </FooterButtons>
      )}
    </Screen>
  );
}
