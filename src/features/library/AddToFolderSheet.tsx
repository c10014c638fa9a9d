import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Folder } from '../../api';
import {
  AppText,
  BottomSheet,
  Button,
  ButtonRow,
  CheckboxIcon,
  Icon,
  ListRow,
  type SheetProps,
  useErrorToast,
} from '../../components';
import { useLanguage } from '../../i18n';
import { layoutStyles, spacing } from '../../theme';
import { useFolders, useFoldersService } from './contexts';
import { getDescendantFolders, getFolderPath } from './folderTree';
import { NewFolderButton } from './NewFolderButton';

export function AddToFolderSheet({
  songId,
  isOpen,
  onClose,
}: SheetProps & { songId: string }): ReactElement {
  const { t } = useTranslation();
  const service = useFoldersService();
  const foldersById = useFolders();
  const folders = getDescendantFolders(foldersById, null, useLanguage());
  const showError = useErrorToast();

  function renderFolder(folder: Folder): ReactElement {
    const hasSong = folder.songIds.includes(songId);
    const ancestorCount = getFolderPath(foldersById, folder.parentId).length;
    const toggleSong = (): Promise<Folder> =>
      hasSong ? service.removeSong(folder, songId) : service.addSongs(folder, [songId]);
    return (
      <ListRow
        key={folder.id}
        role="checkbox"
        aria-checked={hasSong}
        leading={
          <View style={{ marginLeft: ancestorCount * spacing.xl }}>
            <Icon source={FolderIcon} />
          </View>
        }
        title={folder.name}
        trailing={<CheckboxIcon isChecked={hasSong} />}
        onPress={() => toggleSong().catch(showError)}
      />
    );
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('library.addToFolder')}
      layout="rows"
      footer={
        <ButtonRow>
          <NewFolderButton variant="labelled" songIds={[songId]} />
          <Button label={t('common.done')} onPress={onClose} />
        </ButtonRow>
      }
    >
      {folders.map(renderFolder)}
      {folders.length === 0 && (
        <AppText color="textSecondary" style={layoutStyles.screenPadding}>
          {t('library.emptyMessage')}
        </AppText>
      )}
    </BottomSheet>
  );
}
