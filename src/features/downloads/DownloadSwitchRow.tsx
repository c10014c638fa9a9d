import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Playlist } from '../../api';
import { Switch, useErrorToast } from '../../components';
import { createThemedStyles, sizes } from '../../theme';
import { useDownloadToggle } from './contexts';

export function DownloadSwitchRow({ playlist }: { playlist: Playlist }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const showError = useErrorToast();
  const { isDownloaded, toggleDownload } = useDownloadToggle({
    entityType: 'playlist',
    entityId: playlist.id,
  });

  return (
    <View style={styles.row}>
      <Switch
        icon={CircleArrowDown}
        label={t('downloads.availableOffline')}
        isOn={isDownloaded}
        onChange={() => toggleDownload().catch(showError)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    marginHorizontal: sizes.screenMargin,
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.border,
  },
}));
