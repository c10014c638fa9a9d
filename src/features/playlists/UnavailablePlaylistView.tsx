import ListMusic from 'lucide-react-native/icons/list-music';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenHeader } from '../../components';

const REASON_ICONS = { missing: ListMusic, forbidden: Lock };

interface UnavailablePlaylistViewProps {
  reason: keyof typeof REASON_ICONS;
  onBack: () => void;
}

export function UnavailablePlaylistView({
  reason,
  onBack,
}: UnavailablePlaylistViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader label={t('playlists.title')} onBack={onBack} />
      <EmptyState
        icon={REASON_ICONS[reason]}
        title={t(`playlists.${reason}.title`)}
        message={t(`playlists.${reason}.message`)}
      >
        <Button label={t('playlists.missing.action')} onPress={onBack} />
      </EmptyState>
    </Screen>
  );
}
