import CircleMinus from 'lucide-react-native/icons/circle-minus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { Folder, Song } from '../../api';
import { EmptyState, Icon, ScreenTitle, SectionLabel } from '../../components';
import { useActiveBand, useBands } from '../bands';
import { SongRow, useSongsByIds } from '../songs';
import { useChildFolders } from './contexts';
import { FolderRow } from './FolderRow';

interface FolderContentsProps {
  folder: Folder;
  isRemovingSongs: boolean;
  onFolderPress: (folderId: string) => void;
  onSongPress: (songId: string) => void;
}

export function FolderContents({
  folder,
  isRemovingSongs,
  onFolderPress,
  onSongPress,
}: FolderContentsProps): ReactElement {
  const { t } = useTranslation();
  const activeBand = useActiveBand();
  const bands = useBands();
  const childFolders = useChildFolders(folder.id);
  const songs = useSongsByIds(folder.songIds);

  function getSourceName({ bandId }: Song): string | undefined {
    if (bandId === activeBand.id) {
      return undefined;
    }
    return bands?.find(band => band.id === bandId)?.name ?? t('songs.sources.shared');
  }

  const title = <ScreenTitle title={folder.name} subtitle={t('library.privateHint')} />;

  if (childFolders.length === 0 && songs.length === 0) {
    return (
      <>
        {title}
        <EmptyState
          icon={FolderOpen}
          title={t('library.emptyFolderTitle')}
          message={t('library.emptyFolderMessage')}
        />
      </>
    );
  }
  return (
    <FlatList
      data={songs}
      keyExtractor={song => song.id}
      ListHeaderComponent={
        <>
          {title}
          {childFolders.length > 0 && <SectionLabel>{t('library.folders')}</SectionLabel>}
          {childFolders.map(child => (
            <FolderRow key={child.id} folder={child} onPress={() => onFolderPress(child.id)} />
          ))}
          {songs.length > 0 && (
            <SectionLabel>{t(isRemovingSongs ? 'library.removeHint' : 'songs.title')}</SectionLabel>
          )}
        </>
      }
      renderItem={({ item: song }) => (
        <SongRow
          song={song}
          subtitle={getSourceName(song)}
          accessibilityHint={isRemovingSongs ? t('library.removeHint') : undefined}
          trailing={isRemovingSongs && <Icon source={CircleMinus} color="accent" />}
          onPress={() => onSongPress(song.id)}
        />
      )}
    />
  );
}
