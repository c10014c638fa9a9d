import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Song } from '../../api';
import { IconButton, showToast, useErrorToast } from '../../components';
import { useDownloadToggle } from './contexts';

export function DownloadButton({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { isDownloaded, toggleDownload } = useDownloadToggle({
    entityType: 'song',
    entityId: song.id,
  });
  const confirmation = t(isDownloaded ? 'downloads.removed' : 'downloads.availableOffline');

  return (
    <IconButton
      icon={isDownloaded ? CircleCheck : CircleArrowDown}
      label={t(isDownloaded ? 'downloads.remove' : 'downloads.download')}
      onPress={() => toggleDownload().then(() => showToast(confirmation), showError)}
    />
  );
}
